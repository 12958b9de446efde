import { EventEmitter } from 'node:events';
import {
  Logger as WorkerLogger,
  run,
  runMigrations,
  type RunnerOptions,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import { redactText } from '@/contract/rules/privacy';
import { createPool } from '../db/pool';
import type { Services } from '../services';
import { type Job, JOB_PRIORITIES } from './job';
import { maintainJobLeases } from './job-leases';
import { runSweeps, type Sweep } from './sweep';

const CONCURRENCY = 4;

// Each minute's job replaces a waiting one through `jobKey`, so sweeps do not pile up.
const CRONTAB = `* * * * * sweep ?max=2&jobKey=sweep&priority=${JOB_PRIORITIES.high}`;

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

/** graphile-worker caches a failure of its first poll and then never runs a job, so that must fail the start. */
function waitForFirstPoll(events: WorkerEvents): Promise<unknown> {
  return new Promise((resolve, reject) => {
    events.once('job:start', resolve);
    events.once('worker:getJob:empty', resolve);
    events.once('worker:getJob:error', ({ error }) => reject(error));
  });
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
  const events: WorkerEvents = new EventEmitter();
  const stopMaintainingLeases = maintainJobLeases(pool, events, logger);
  const options: RunnerOptions = {
    ...createWorkerOptions(pool, logger),
    events,
    concurrency: CONCURRENCY,
    crontab: CRONTAB,
    taskList: { ...createTaskList(services, jobs), sweep: () => runSweeps(database, sweeps, logger) },
  };

  // graphile-worker does not await the query that records a job's result, so a connection lost at that
  // moment would end the process. The job stays locked until its lease expires, and then runs again.
  process.on('unhandledRejection', (error) => logger.error({ error }, 'unhandled rejection'));

  const [, runner] = await Promise.all([waitForFirstPoll(events), run(options)]);
  return async () => {
    await runner.stop();
    await stopMaintainingLeases();
    await pool.end();
  };
}
