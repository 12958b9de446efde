import { setTimeout as delay } from 'node:timers/promises';
import type { WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import { sql } from '../db/sql';

const RENEWAL_INTERVAL_MS = 2_000;
const LEASE_SECONDS = 10;

// graphile-worker stamps its locks with PostgreSQL's clock, so leases use it too.
const EXPIRY_CUTOFF = sql`now() - make_interval(secs => ${LEASE_SECONDS})`;

async function renewLeases(pool: pg.Pool, jobIds: string[]): Promise<void> {
  if (jobIds.length === 0) return;
  await pool.query(sql`
    insert into job_leases (job_id, renewed_at) select unnest(${jobIds}::bigint[]), now()
    on conflict (job_id) do update set renewed_at = excluded.renewed_at`);
}

/** graphile-worker unlocks per process, so a job that still runs in that process may start a second time. */
async function unlockAbandonedJobs(pool: pg.Pool, logger: Logger): Promise<void> {
  const { rows: abandonedJobs } = await pool.query<{ task: string; workerId: string }>(sql`
    with expired_lease as (delete from job_leases where renewed_at < ${EXPIRY_CUTOFF})
    select task_identifier as task, locked_by as "workerId" from graphile_worker.jobs
    where locked_at < ${EXPIRY_CUTOFF}
      and id not in (select job_id from job_leases where renewed_at >= ${EXPIRY_CUTOFF})`);
  if (abandonedJobs.length === 0) return;

  const workerIds = abandonedJobs.map((job) => job.workerId);
  await pool.query(sql`select graphile_worker.force_unlock_workers(${workerIds})`);
  logger.warn({ tasks: abandonedJobs.map((job) => job.task) }, 'unlocked abandoned jobs');
}

/**
 * Renews a lease for each job that this process runs, and unlocks the jobs of any process that have none.
 * Without it, a job stays locked for four hours after a crash or a lost connection.
 * Returns the function that stops it.
 */
export function maintainJobLeases(pool: pg.Pool, events: WorkerEvents, logger: Logger): () => Promise<void> {
  const runningJobIds = new Set<string>();
  events.on('job:start', ({ job }) => runningJobIds.add(job.id));
  events.on('job:complete', ({ job }) => runningJobIds.delete(job.id));
  const stopController = new AbortController();

  async function runRenewalLoop({ signal }: AbortController): Promise<void> {
    while (!signal.aborted) {
      try {
        await renewLeases(pool, [...runningJobIds]);
        await unlockAbandonedJobs(pool, logger);
      } catch (error) {
        logger.warn({ error }, 'maintaining job leases failed');
      }
      // The delay rejects only when `signal` aborts, which ends the loop.
      await delay(RENEWAL_INTERVAL_MS, undefined, { signal }).catch(() => {});
    }
  }

  const renewalLoop = runRenewalLoop(stopController);
  return () => {
    stopController.abort();
    return renewalLoop;
  };
}
