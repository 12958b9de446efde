import type { Endpoint, Route } from '@/contract/route';
import { routes } from '@/contract/routes';

/** The route table without its schemas, which the app would otherwise have to build before its first request. */
export function buildEndpointTable(): Record<string, Endpoint> {
  return Object.fromEntries(
    Object.entries<Route>(routes).map(([name, { method, path, maxUploadBytes }]) => [
      name,
      { method, path, maxUploadBytes },
    ]),
  );
}
