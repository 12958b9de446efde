import cors from 'cors';
import express, { type Express, type NextFunction, type Request, type Response } from 'express';
import helmet from 'helmet';
import { ApiError } from '@/contract/api-error';
import { mountRoutes } from './http/mount-routes';
import { sendProblem } from './http/problems';
import { createWebAppRouter } from './http/web-app';
import type { Services } from './services';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function createExpressApp(services: Services, webAppDirectory?: string): Express {
  const app = express();
  app.set('trust proxy', services.settings.TRUST_PROXY);
  app.set('etag', false);
  app.disable('x-powered-by');

  app.use(
    helmet({
      contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
      crossOriginResourcePolicy: { policy: 'cross-origin' },
    }),
    // Any origin is safe: the API takes a bearer token and no cookie.
    cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS }),
  );

  mountRoutes(app, services);
  if (webAppDirectory) app.use('/app', createWebAppRouter(webAppDirectory));

  app.use((_request, _response, next) => next(new ApiError('not_found')));
  app.use((error: unknown, _request: Request, response: Response, _next: NextFunction) =>
    sendProblem(response, error, services.logger),
  );
  return app;
}
