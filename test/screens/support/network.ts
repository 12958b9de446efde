import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { File } from 'expo-file-system';
import type { FakeServer } from '@/test/fake-server/fake-server';

let connectedServer: FakeServer;

export function connectToServer(server: FakeServer) {
  connectedServer = server;
}

/** Reads a multipart file from its `uri`, as React Native's networking does. */
function parseBody(body: string | FormData | undefined) {
  if (!(body instanceof FormData)) return { data: body && JSON.parse(body) };
  const [{ uri, name }] = body.getAll('file');
  return { file: { name, bytes: new File(uri).bytesSync() } };
}

/** An axios adapter. It replaces only the transport, so the app's interceptor and error handling run. */
export async function sendToFakeServer(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const { status, body } = await connectedServer.handleRequest({
    method: config.method.toUpperCase(),
    url: config.url,
    params: config.params,
    token: config.headers.get('Authorization', /^Bearer (.+)$/)?.[1],
    ...parseBody(config.data),
  });
  const response = { status, statusText: '', data: body, headers: {}, config };
  if (status >= 400)
    throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_REQUEST, config, null, response);
  return response;
}
