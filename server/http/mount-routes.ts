import { type Express, type Request, type Response, Router } from 'express';
import { ApiError, createFieldError } from '@/contract/api-error';
import type { Route } from '@/contract/route';
import { type RouteName, routes } from '@/contract/routes';
import { type BinaryOutput, binaryOutputSchema } from '@/contract/schemas';
import type { Transaction } from '../db/database';
import { handlers } from '../modules';
import { createCallerLoader } from '../modules/people/sessions';
import type { Services } from '../services';
import { runOncePerKey } from './idempotency';
import { sendProblem } from './problems';
import { consumeRateLimit } from './rate-limits';
import { getRawBody, hashRequest, readInput } from './request-input';
import { authorizeCaller, type Scope } from './scope';

const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

// `Handlers` ties each handler to its route where it is declared; the dispatcher treats them alike.
type HandlerFunction = (context: object) => Promise<unknown>;
type UntypedHandler = HandlerFunction | { handleManually: HandlerFunction };

function sendOutput(route: Route, response: Response, output: unknown): void {
  if (route.output !== binaryOutputSchema) {
    response.status(route.status ?? 200).json(output);
    return;
  }
  const { bytes, contentType, fileName, cacheControl } = output as BinaryOutput;
  if (fileName) response.attachment(fileName);
  if (cacheControl) response.set('Cache-Control', cacheControl);
  response.type(contentType).send(bytes);
}

/** The first segment of `path`, in lower case as Express matches it. */
function getResourceName(path: string): string | undefined {
  return path.split('/', 2)[1]?.toLowerCase();
}

export function mountRoutes(app: Express, services: Services): void {
  const { database, logger } = services;
  const loadCaller = createCallerLoader(database);

  async function authorizeRequest(route: Route, request: Request): Promise<Scope | undefined> {
    if (route.access === 'public') return undefined;
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const caller = token && (await loadCaller(token));
    if (!caller) throw new ApiError('unauthenticated');
    await consumeRateLimit(services.rateLimiters.requestsPerUser, caller.userId);
    return authorizeCaller(caller, route.access);
  }

  /** The one path of every request: authenticate, authorise, validate, apply idempotency, open the transaction. */
  async function runRoute(
    route: Route,
    handler: UntypedHandler,
    request: Request,
    response: Response,
  ): Promise<unknown> {
    const scope = await authorizeRequest(route, request);
    const input = await readInput(route, request, response);

    function runTransaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
      const key = request.get('Idempotency-Key');
      if (!key || !scope || route.method !== 'POST') return database.runTransaction(work);
      if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH) throw createFieldError('Idempotency-Key', 'invalid');
      const idempotentRequest = {
        userId: scope.userId,
        key,
        requestHash: hashRequest(route, input, request),
      };
      return runOncePerKey(database, idempotentRequest, work);
    }

    if (typeof handler === 'function') {
      return route.method === 'GET'
        ? handler({ input, scope, services, db: database.getReader() })
        : runTransaction((tx) => handler({ input, scope, services, tx }));
    }
    return handler.handleManually({
      input,
      scope,
      services,
      runTransaction,
      db: database.getReader(),
      file: request.file && { name: request.file.originalname, bytes: request.file.buffer },
      request: {
        ip: request.ip ?? '',
        headers: request.headers,
        rawBody: getRawBody(request),
        onClose: (listener: () => void) => response.once('close', listener),
      },
    });
  }

  // A router tries its routes one by one, so each resource has its own.
  const routers = new Map<string | undefined, Router>();
  app.use((request, response, next) => {
    const router = routers.get(getResourceName(request.path));
    if (router) router(request, response, next);
    else next();
  });

  for (const [name, route] of Object.entries<Route>(routes)) {
    const resourceName = getResourceName(route.path);
    const router = routers.get(resourceName) ?? Router();
    routers.set(resourceName, router);
    const handler = handlers[name as RouteName] as UntypedHandler;
    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    router[method](route.path, async (request, response) => {
      const startedAt = performance.now();
      response.setHeader('Cache-Control', 'no-store');
      try {
        sendOutput(route, response, await runRoute(route, handler, request, response));
      } catch (error) {
        sendProblem(response, error, logger);
      }
      // The route's name is logged instead of the URL, whose query can hold a name or a phone.
      const durationMs = Math.round(performance.now() - startedAt);
      logger.info({ route: name, status: response.statusCode, durationMs }, 'request');
    });
  }
}
