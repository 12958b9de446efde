import type { AxiosResponseHeaders } from 'axios';
import type { RouteInput, RouteName, RouteOutput } from '@/contract/routes';
import type { BinaryOutput } from '@/contract/schemas';
import { callApi } from './client';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export type FileRouteName = {
  [Name in RouteName]: RouteOutput<Name> extends BinaryOutput ? Name : never;
}[RouteName];

/** A refusal arrives as bytes too, so it is parsed back into its problem JSON. */
function parseResponseBody(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const contentType = String(headers['content-type']);
  const bytes = new Uint8Array(body);
  return contentType.includes('json') ? JSON.parse(new TextDecoder().decode(bytes)) : { bytes, contentType };
}

/** Calls a route whose output is `binaryOutputSchema`. */
export function downloadFile<Name extends FileRouteName>(
  name: Name,
  input: RouteInput<Name>,
): Promise<RouteOutput<Name>> {
  return callApi(name, input, {
    responseType: 'arraybuffer',
    transformResponse: parseResponseBody,
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
}
