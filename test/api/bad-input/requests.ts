import { z } from 'zod';
import { LIMITS } from '@/contract/limits';
import { hasJsonBody, type Route, toHttpRequest } from '@/contract/route';
import type { SendOptions } from '@/test/support/api-client';
import { listBadObjects } from './field-values';

// Far above a normal reply on a busy machine: it detects unbounded work and is no benchmark.
export const MAX_DURATION_MS = 10_000;

const NESTING_DEPTH = 20_000;
const BOUNDARY = 'test-boundary';
const ZIP_SIGNATURE = 'PK\x03\x04';

export interface RawRequest {
  path: string;
  headers: Record<string, string>;
  body?: string | Buffer;
}

function encodeMultipart(...files: SendOptions['file'][]) {
  const chunks = files.flatMap(({ name, bytes }) => [
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n\r\n`,
    bytes,
    '\r\n',
  ]);
  return Buffer.concat([...chunks, `--${BOUNDARY}--`].map((chunk) => Buffer.from(chunk)));
}

function buildRequest(route: Route, input: object, { headers = {}, file }: SendOptions): RawRequest {
  const { url, params = {}, data } = toHttpRequest(route, input);
  // An array becomes a repeated query parameter.
  const query = Object.entries(params).flatMap(([name, value = []]) =>
    [value].flat().map((item) => [name, String(item)]),
  );
  const path = `${url}?${new URLSearchParams(query)}`;
  const contentType = file ? `multipart/form-data; boundary=${BOUNDARY}` : 'application/json';
  const body = file ? encodeMultipart(file) : JSON.stringify(data);
  return { path, headers: { ...headers, 'Content-Type': contentType }, body };
}

const addHeaders = (request: RawRequest, headers: object) => ({
  ...request,
  headers: { ...request.headers, ...headers },
});

function listBadJsonRequests(route: Route, validRequest: RawRequest): RawRequest[] {
  const nestedArray = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
  const bodies = [
    ...['', '{"a":', 'null', '[]', '\0'],
    ...[...Object.keys(route.input.shape), 'unknownField'].map((name) => `{"${name}":${nestedArray}}`),
    JSON.stringify({ padding: 'a'.repeat(LIMITS.jsonBytes) }),
  ];
  const headerSets = [
    { 'Content-Type': 'text/plain' },
    { 'Content-Type': 'application/json; charset=unknown' },
    { 'Content-Encoding': 'gzip' },
    { 'Idempotency-Key': 'a'.repeat(5_000) },
  ];
  return [
    ...bodies.map((body) => ({ ...validRequest, body })),
    ...headerSets.map((headers) => addHeaders(validRequest, headers)),
  ];
}

function listBadUploads(route: Route, validRequest: RawRequest, file: SendOptions['file']): RawRequest[] {
  const bodies = [
    undefined,
    encodeMultipart(file, file),
    encodeMultipart({ ...file, bytes: Buffer.alloc(0) }),
    encodeMultipart({ ...file, bytes: Buffer.alloc(1_000) }),
    encodeMultipart({ ...file, bytes: file.bytes.subarray(0, file.bytes.length / 2) }),
    encodeMultipart({ ...file, bytes: Buffer.alloc(route.maxUploadBytes + 1) }),
    encodeMultipart({ ...file, name: 'a\0b' }),
    encodeMultipart({ name: 'data.xlsx', bytes: Buffer.from(`${ZIP_SIGNATURE}truncated`) }),
    encodeMultipart(file).subarray(0, -BOUNDARY.length),
  ];
  return bodies.map((body) => ({ ...validRequest, body }));
}

/** Every bad variant of the valid request `input` with `options`. The order depends only on the route's schema. */
export function listBadRequests(route: Route, input: object, options: SendOptions, wrongKindId: string) {
  const schema = z.toJSONSchema(route.input, { io: 'input' });
  const validRequest = buildRequest(route, input, options);
  return [
    ...listBadObjects(schema, input, wrongKindId).map((badInput) => buildRequest(route, badInput, options)),
    // Broken percent-encoding in each path parameter and in the query.
    { ...validRequest, path: `${route.path.replace(/:\w+/g, '%E0%A')}?%E0%A=%` },
    ...(hasJsonBody(route) ? listBadJsonRequests(route, validRequest) : []),
    ...(route.maxUploadBytes ? listBadUploads(route, validRequest, options.file) : []),
  ];
}
