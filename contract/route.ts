import type { z } from 'zod';
import type { AccessRule } from './access';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: AccessRule;
  /** Path parameters together with the query (GET, DELETE, uploads) or the JSON body. */
  input: z.ZodObject;
  output: z.ZodType;
  /** 201 for a create; 200 when omitted. */
  status?: 201;
  /** Makes the route take a multipart `file` field of at most this size. */
  maxUploadBytes?: number;
}

export type RouteTable = Record<string, Route>;

/** As much of a route as a client needs to call it. */
export type Endpoint = Pick<Route, 'method' | 'path' | 'maxUploadBytes'>;

export function hasJsonBody(route: Endpoint): boolean {
  return route.method !== 'GET' && route.method !== 'DELETE' && !route.maxUploadBytes;
}

interface HttpRequest {
  method: Route['method'];
  url: string;
  params?: Record<string, unknown>;
  data?: Record<string, unknown>;
}

/** Splits a route's input into its path and its query or body, in the shape that axios takes. */
export function toHttpRequest(route: Endpoint, input: object = {}): HttpRequest {
  const fields: Record<string, unknown> = { ...input };
  const url = route.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = encodeURIComponent(String(fields[name]));
    delete fields[name];
    return value;
  });
  return { method: route.method, url, ...(hasJsonBody(route) ? { data: fields } : { params: fields }) };
}
