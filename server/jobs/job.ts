import type { z } from 'zod';
import type { Transaction } from '../db/database';
import { type Sql, sql } from '../db/sql';
import type { Services } from '../services';

// graphile-worker's default: about three days of exponential back-off.
const DEFAULT_MAX_ATTEMPTS = 25;

/** A lower number runs first. */
export const JOB_PRIORITIES = { high: -1, normal: 0 } as const;

/**
 * Work with an outside call, retried until `run` resolves. A payload holds ids and no personal data.
 * `run` must be safe to repeat, also concurrently, since a crash or a lost connection starts it again.
 */
export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  maxAttempts?: number;
  /** `high` runs ahead of a backlog of `normal` jobs, which is the default. */
  priority?: keyof typeof JOB_PRIORITIES;
  run(payload: Payload, services: Services): Promise<void>;
}

function callAddJob<Payload>(job: Job<Payload>, payload: Sql): Sql {
  return sql`graphile_worker.add_job(
    ${job.name}, ${payload},
    max_attempts => ${job.maxAttempts ?? DEFAULT_MAX_ATTEMPTS},
    priority => ${JOB_PRIORITIES[job.priority ?? 'normal']})`;
}

/** Queues the job with the transaction, so it runs only if the transaction commits. */
export function enqueueJob<Payload>(tx: Transaction, job: Job<Payload>, payload: Payload): void {
  tx.send(sql`select from ${callAddJob(job, sql`${JSON.stringify(payload)}::json`)}`);
}

/** As `enqueueJob`, once for each row that `statement` returns, with the row as the payload. */
export function enqueueJobs<Payload>(tx: Transaction, job: Job<Payload>, statement: Sql): void {
  tx.send(
    sql`with payload as (${statement}) select from payload, ${callAddJob(job, sql`to_json(payload.*)`)}`,
  );
}
