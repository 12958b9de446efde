import assert from 'node:assert/strict';
import { type Route, toHttpRequest } from '@/contract/route';
import { type RouteName, type RouteOutput, routes } from '@/contract/routes';

export interface SendOptions {
  headers?: Record<string, string>;
  file?: { name: string; bytes: Uint8Array };
}

function createBody(data, file: SendOptions['file']) {
  if (!file) return data && new Blob([JSON.stringify(data)], { type: 'application/json' });
  const form = new FormData();
  form.append('file', new Blob([file.bytes]), file.name);
  return form;
}

export function createApiClient(baseUrl: string, token?: string) {
  /** Returns any reply. A success must match the route's output schema, with no extra field. */
  async function send(name: RouteName, input: object = {}, { headers, file }: SendOptions = {}) {
    const route: Route = routes[name];
    const { method, url, params = {}, data } = toHttpRequest(route, input);
    const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value !== undefined));
    const response = await fetch(`${baseUrl}${url}?${query}`, {
      method,
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
      body: createBody(data, file),
      redirect: 'manual',
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    if (response.ok && isJson) assert.deepEqual(body, route.output.parse(body));
    return { status: response.status, headers: response.headers, body };
  }

  /** Returns the body of a request that must succeed. */
  async function call<Name extends RouteName>(
    name: Name,
    input?: object,
    options?: SendOptions,
  ): Promise<RouteOutput<Name>> {
    const { status, body } = await send(name, input, options);
    assert.ok(status < 400, `${name} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return { send, call };
}

/** Counts replies by error code, or by status for a success: `{ 201: 1, slot_taken: 7 }`. */
export function countOutcomes(replies) {
  const counts = {};
  for (const { status, body } of replies) {
    const outcome = status < 400 ? status : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
