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

/** Queues a job for each row that `statement` returns, from its JSON column `payload`. They run only after a commit. */
export function enqueueJobs<Payload>(tx: Transaction, job: Job<Payload>, statement: Sql): void {
  const { name, maxAttempts = DEFAULT_MAX_ATTEMPTS, priority = 'normal' } = job;
  // HAVING skips the call for no rows: it would still send a NOTIFY, which serialises commits.
  tx.send(sql`
    with job as (${statement})
    select from (
      select array_agg(
        (${name}, payload, null, null, ${maxAttempts}, null, ${JOB_PRIORITIES[priority]}, null)::graphile_worker.job_spec
      ) as specs
      from job having count(*) > 0) batch,
      graphile_worker.add_jobs(specs)`);
}

export function enqueueJob<Payload>(tx: Transaction, job: Job<Payload>, payload: Payload): void {
  enqueueJobs(tx, job, sql`select ${JSON.stringify(payload)}::json as payload`);
}
