import { ApiError } from '@/contract/api-error';
import { toFieldIssue } from '@/contract/problem';
import { hasJsonBody, type Route } from '@/contract/route';
import { type RouteName, routes } from '@/contract/routes';
import { authorizeCaller, type Scope } from '@/server/http/scope';
import { ChangeSignal } from './change-signal';
import type { UploadedFile } from './handler';
import { handlers } from './handlers';
import { getRecord } from './records';
import type { Store } from './store';

/** These POST routes change nothing. Signalling them would make the checkout screen refetch endlessly. */
const READ_ONLY_POST_ROUTES: RouteName[] = ['quoteOrder', 'getCheckoutOptions'];

interface FakeRequest {
  method: string;
  /** The path, without the query. */
  url: string;
  params?: Record<string, unknown>;
  data?: Record<string, unknown>;
  file?: UploadedFile;
  token?: string;
}

interface FakeResponse {
  status: number;
  body: unknown;
}

function matchRoute({ method, url }: FakeRequest) {
  for (const [name, route] of Object.entries<Route>(routes)) {
    if (route.method !== method) continue;
    const match = url.match(new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`));
    if (match) return { name: name as RouteName, route, pathParameters: match.groups };
  }
  throw new ApiError('not_found');
}

function authorizeRequest(store: Store, route: Route, token = ''): Scope | undefined {
  if (route.access === 'public') return undefined;
  const userId = store.userIdsByToken.get(token);
  if (!userId) throw new ApiError('unauthenticated');
  const grants = getRecord(store.users, userId).roles;
  return authorizeCaller({ userId, sessionId: token, grants }, route.access);
}

function parseInput(route: Route, request: FakeRequest, pathParameters?: object): unknown {
  const fields = hasJsonBody(route) ? request.data : request.params;
  const { data, error } = route.input.safeParse({ ...fields, ...pathParameters });
  if (error) throw new ApiError('invalid_input', { issues: error.issues.map(toFieldIssue) });
  return data;
}

/** A refusal becomes a problem response. A route without a handler rejects, which fails the test. */
export function createRouter(store: Store): (request: FakeRequest) => Promise<FakeResponse> {
  const changeSignal = new ChangeSignal();

  return async function handleRequest(request) {
    try {
      const { name, route, pathParameters } = matchRoute(request);
      const scope = authorizeRequest(store, route, request.token);
      const input = parseInput(route, request, pathParameters);
      const handler = handlers[name] as ((context: object) => unknown) | undefined;
      if (!handler) throw new Error(`the fake server has no handler for route ${name}`);

      const output = await handler({ store, changeSignal, scope, input, file: request.file });
      if (route.method !== 'GET' && !READ_ONLY_POST_ROUTES.includes(name)) changeSignal.notifyChange();
      // Parsing copies the stored record and drops the fields that this route does not return.
      return { status: route.status ?? 200, body: route.output.parse(output) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const problem = error.toProblem();
      return { status: problem.status, body: problem };
    }
  };
}
