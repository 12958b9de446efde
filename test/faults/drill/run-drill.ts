import type pg from 'pg';
import { countOutcomes } from '@/test/support/api-client';
import { startTestServer, type TestServer } from '@/test/support/test-server';
import { type Cluster, startCluster } from '../support/cluster';
import { type FaultyGateways, type GatewayBehavior, startFaultyGateways } from '../support/faulty-gateways';
import { waitUntil } from '../support/timeouts';
import { createChain } from './chain';
import {
  findDoubleBookings,
  findRefundMismatches,
  findUnexpectedRefusals,
  findUnexpectedServerErrors,
  findVerifyFailures,
  findWriteMismatches,
  listAcknowledgedWrites,
  listStoredWrites,
} from './invariants';
import { type LoadOptions, runLoadWithFaults } from './load';

const OPERATIONS_PER_CUSTOMER = 40;
const QUEUE_TIMEOUT_MS = 45_000;
const SWEEP_TIMEOUT_MS = 75_000;
const GATEWAY_CYCLE: GatewayBehavior[] = [
  'hang',
  'fail',
  'accept',
  'drop_reply',
  ...Array(26).fill('accept'),
];

interface DrillOptions extends LoadOptions {
  /** Waiting for the scheduler's next sweep adds up to a minute. */
  waitsForSweep: boolean;
}

interface Deployment {
  server: TestServer;
  gateways: FaultyGateways;
  cluster: Cluster;
}

/** Skips the back-off of failed jobs. `reschedule_jobs` leaves locked jobs alone: the server must recover those. */
function waitForEmptyQueue(pool: pg.Pool) {
  return waitUntil('empty job queue', QUEUE_TIMEOUT_MS, async () => {
    await pool.query(`
      select graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs where run_at > now()), run_at => now())`);
    const { rowCount } = await pool.query(
      "select from graphile_worker.jobs where task_identifier <> 'sweep'",
    );
    return rowCount === 0;
  });
}

/** Backdates the sign-in codes past their retention, and waits for the scheduled sweep to delete them. */
async function waitForSweep(pool: pg.Pool) {
  await pool.query("update sign_in_codes set created_at = created_at - interval '2 days'");
  return waitUntil('scheduled sweep', SWEEP_TIMEOUT_MS, async () => {
    return (await pool.query('select from sign_in_codes')).rowCount === 0;
  });
}

async function readDatabaseFigures(pool: pg.Pool) {
  const { rows } = await pool.query(`
    select deadlocks::integer as "retriedDeadlockCount",
      (select count(*)::integer from outgoing_messages where status <> 'deferred') as "interruptedMessageCount"
    from pg_stat_database where datname = current_database()`);
  return rows[0];
}

async function exerciseDeployment({ server, gateways, cluster }: Deployment, chain, options: DrillOptions) {
  const { pool } = server.database;
  const initialWrites = await listStoredWrites(pool);

  const startedAt = Date.now();
  gateways.setBehaviors(GATEWAY_CYCLE);
  const { operations, ...faultCounts } = await runLoadWithFaults(cluster, chain, options);
  gateways.setBehaviors(['accept']);
  const loadMs = Date.now() - startedAt;
  const [queueDrainMs, nextSweepMs] = await Promise.all([
    waitForEmptyQueue(pool),
    options.waitsForSweep ? waitForSweep(pool) : null,
  ]);

  const acknowledgedWrites = listAcknowledgedWrites(operations);
  const violations = [
    ...findWriteMismatches([...initialWrites, ...acknowledgedWrites], await listStoredWrites(pool)),
    ...(await findDoubleBookings(pool)),
    ...(await findRefundMismatches(pool, gateways.refundedVndByReference)),
    ...(await findVerifyFailures(cluster.environment)),
    ...findUnexpectedRefusals(operations),
    ...findUnexpectedServerErrors(cluster.listLogLines()),
  ];
  const figures = {
    operationCount: operations.length,
    retriedOperationCount: operations.filter(({ attemptCount }) => attemptCount > 1).length,
    acknowledgedWriteCount: acknowledgedWrites.length,
    outcomeCounts: countOutcomes(operations),
    ...faultCounts,
    gatewayFaultCounts: gateways.faultCounts,
    refundCount: gateways.refundedVndByReference.size,
    ...(await readDatabaseFigures(pool)),
    loadMs,
    queueDrainMs,
    nextSweepMs,
  };
  return { violations, figures };
}

/** Runs the drill on a database of its own. Throws when a process crashes or a timeout passes. */
export async function runDrill(options: DrillOptions) {
  const [server, gateways] = await Promise.all([startTestServer(), startFaultyGateways()]);
  try {
    const chain = await createChain(server, Math.ceil(options.minOperationCount / OPERATIONS_PER_CUSTOMER));
    const cluster = await startCluster(server, gateways.environment);
    return await exerciseDeployment({ server, gateways, cluster }, chain, options).finally(cluster.stop);
  } finally {
    await Promise.all([server.stop(), gateways.stop()]);
  }
}
