import {
  Logger as WorkerLogger,
  run,
  runMigrations,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import { redactText } from '@/contract/rules/privacy';
import { createPool } from '../db/pool';
import type { Services } from '../services';
import type { Job } from './job';
import { runSweeps, type Sweep } from './sweep';

const CONCURRENCY = 4;

// One attempt is enough, since the next minute sweeps again.
const CRONTAB = '* * * * * sweep ?max=1&jobKey=sweep&priority=-1';

export function createWorkerOptions(pgPool: pg.Pool, logger: Logger): RunnerOptions {
  const workerLogger = new WorkerLogger(() => (level, message) => {
    if (String(level) === 'error') logger.error(redactText(message));
  });
  return { pgPool, logger: workerLogger, noHandleSignals: true };
}

export function migrateJobQueue(pool: pg.Pool, logger: Logger): Promise<void> {
  return runMigrations(createWorkerOptions(pool, logger));
}

export function createTaskList(services: Services, jobs: readonly Job[]): TaskList {
  return Object.fromEntries(
    jobs.map((job) => [job.name, (payload: unknown) => job.run(job.payloadSchema.parse(payload), services)]),
  );
}

/** Returns the function that stops the worker after its running jobs. */
export async function startWorker(
  services: Services,
  jobs: readonly Job[],
  sweeps: readonly Sweep[],
): Promise<() => Promise<void>> {
  const { database, logger, settings } = services;
  // The worker holds one connection to listen, so it does not borrow from the pool of the requests.
  const pool = createPool(settings.DATABASE_URL, CONCURRENCY, logger);
  const runner = await run({
    ...createWorkerOptions(pool, logger),
    concurrency: CONCURRENCY,
    crontab: CRONTAB,
    taskList: { ...createTaskList(services, jobs), sweep: () => runSweeps(database, sweeps, logger) },
  });
  return async () => {
    await runner.stop();
    await pool.end();
  };
}
