import { Platform } from 'react-native';
import type { RouteInput, RouteName, RouteOutput } from '@/contract/routes';
import { callApi } from './client';

const UPLOAD_TIMEOUT_MS = 120_000;

/** A file on the device, as the image and document pickers describe it. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType?: string;
}

async function createFormData({
  uri,
  name,
  mimeType = 'application/octet-stream',
}: LocalFile): Promise<FormData> {
  const formData = new FormData();
  if (Platform.OS === 'web') {
    const response = await fetch(uri);
    formData.append('file', await response.blob(), name);
  } else {
    // React Native streams a part from its URI, which the DOM's FormData type does not describe.
    formData.append('file', { uri, name, type: mimeType } as unknown as Blob);
  }
  return formData;
}

/** Calls a route that has `maxUploadBytes`, with `file` as its multipart field and `input` as its query. */
export async function uploadFile<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  file: LocalFile,
  idempotencyKey?: string,
): Promise<RouteOutput<Name>> {
  return callApi(name, input, {
    data: await createFormData(file),
    // Without the content type, axios sends a form as URL-encoded on Android. The platform adds the boundary.
    headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': idempotencyKey },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
