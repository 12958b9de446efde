import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Logger } from 'pino';
import { createExpressApp } from './app';
import type { Clock } from './db/database';
import { createHttpServer } from './http/create-http-server';
import { createRateLimiters } from './http/rate-limits';
import { startWorker } from './jobs/worker';
import { jobs, sweeps } from './modules';
import { ChangeFeed } from './modules/live/change-feed';
import { listenForChanges } from './modules/live/change-listener';
import { openDatabase } from './open-database';
import type { Adapters, Services } from './services';
import type { ServerSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

interface ServerOptions {
  settings: ServerSettings;
  adapters: Adapters;
  clock: Clock;
  logger: Logger;
  webAppDirectory?: string;
}

export interface RunningServer {
  services: Services;
  httpServer: Server;
  stop(): Promise<void>;
}

/** Lets requests in flight finish, for at most SHUTDOWN_TIMEOUT_MS. */
async function closeHttpServer(httpServer: Server): Promise<void> {
  const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

/** Migrates and serves the API, without running jobs. */
export async function startApi({
  settings,
  adapters,
  clock,
  logger,
  webAppDirectory,
}: ServerOptions): Promise<RunningServer> {
  const connection = await openDatabase(settings, clock, logger);
  const { database } = connection;
  const changeFeed = new ChangeFeed();
  const stopListening = await listenForChanges(settings.DATABASE_URL, changeFeed, logger);
  const rateLimiters = createRateLimiters(database.pool, settings);
  const services: Services = { ...adapters, settings, logger, database, changeFeed, rateLimiters };

  const httpServer = createHttpServer(createExpressApp(services, webAppDirectory));
  await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');

  return {
    services,
    httpServer,
    async stop() {
      changeFeed.close();
      await closeHttpServer(httpServer);
      await stopListening();
      await connection.close();
    },
  };
}

/** Migrates, serves the API, and runs queued jobs and the minutely sweep. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const api = await startApi(options);
  const stopWorker = await startWorker(api.services, jobs, sweeps);
  return {
    ...api,
    async stop() {
      await stopWorker();
      await api.stop();
    },
  };
}
