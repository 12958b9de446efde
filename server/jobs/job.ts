import type { z } from 'zod';
import type { Transaction } from '../db/database';
import { sql } from '../db/sql';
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

/** Queues the job with the transaction, so it runs only if the transaction commits. */
export async function enqueueJob<Payload>(
  tx: Transaction,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await tx.execute(sql`
    select 1 from graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      max_attempts => ${job.maxAttempts ?? DEFAULT_MAX_ATTEMPTS},
      priority => ${JOB_PRIORITIES[job.priority ?? 'normal']})`);
}
