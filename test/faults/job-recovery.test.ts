import { afterEach, beforeEach, expect, test } from 'vitest';
import { createApiClient } from '@/test/support/api-client';
import { createStaffedBranch } from '@/test/support/branch';
import { startServerProcess } from '@/test/support/production-server';
import { createStockedShop } from '@/test/support/shop';
import { startTestServer } from '@/test/support/test-server';
import { buildPaymentCallback, startFaultyGateways } from './support/faulty-gateways';

const POLL_OPTIONS = { timeout: 30_000, interval: 100 };
const BLOCKED_CONNECTIONS =
  "pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

let server, gateways, environment, serverProcess, shop, order;

beforeEach(async () => {
  [server, gateways] = await Promise.all([startTestServer(), startFaultyGateways()]);
  await server.setTime(Date.now());
  environment = { ...gateways.environment, DATABASE_URL: server.databaseUrl };
  serverProcess = await startServerProcess(environment);

  const spa = await createStaffedBranch(server);
  shop = await createStockedShop(spa);
  const customer = createApiClient(serverProcess.url, spa.customer.token);
  order = await customer.call('createOrder', shop.buildOrder({ payMethod: 'card' }));
});

afterEach(async () => {
  await serverProcess.stop('SIGKILL');
  await Promise.all([server.stop(), gateways.stop()]);
});

const runQuery = (text: string) => server.database.pool.query(text);
const countRows = async (source: string) => (await runQuery(`select from ${source}`)).rowCount;
const queueSweep = () => runQuery("select graphile_worker.add_job('sweep')");

async function payAndCancelOrder() {
  const { input, headers } = buildPaymentCallback(order);
  await createApiClient(serverProcess.url).call('confirmPayment', input, { headers });
  await shop.cancelOrder(order);
}

async function killAndRestartProcess() {
  await serverProcess.stop('SIGKILL');
  serverProcess = await startServerProcess(environment);
}

/** Locks every row of `table` and returns the function that releases the locks. */
async function lockRows(table: string) {
  const client = await server.database.pool.connect();
  await client.query('begin');
  await client.query(`select from ${table} for update`);
  return () => client.release(true);
}

/** Starts a sweep that blocks on the overdue order. Returns the function that lets it continue. */
async function startBlockedSweep() {
  await runQuery("update orders set created_at = now() - interval '1 hour'");
  const unlockOrders = await lockRows('orders');
  await queueSweep();
  await expect.poll(() => countRows(BLOCKED_CONNECTIONS), POLL_OPTIONS).toBeGreaterThan(0);
  return unlockOrders;
}

test('a refund whose process is killed during the gateway call is sent within 30 seconds', async () => {
  gateways.setBehaviors(['hang', 'accept']);
  await payAndCancelOrder();
  await expect.poll(() => gateways.faultCounts.refunds, POLL_OPTIONS).toBe(1);

  await killAndRestartProcess();

  await expect.poll(() => shop.getOrder(order), POLL_OPTIONS).toMatchObject({ payStatus: 'refunded' });
});

test('a sweep whose process is killed finishes within 30 seconds', async () => {
  const unblockSweep = await startBlockedSweep();

  await killAndRestartProcess();
  unblockSweep();

  await expect.poll(() => shop.getOrder(order), POLL_OPTIONS).toMatchObject({ status: 'cancelled' });
});

test("a connection cut while a job's completion is recorded leaves the process running", async () => {
  const unblockSweep = await startBlockedSweep();
  const unlockJobs = await lockRows('graphile_worker._private_jobs');
  unblockSweep();
  const blockedCompletions = `${BLOCKED_CONNECTIONS} and query like 'delete%jobs%'`;
  await expect.poll(() => countRows(blockedCompletions), POLL_OPTIONS).toBeGreaterThan(0);

  await runQuery(`select pg_terminate_backend(pid, 5000) from ${blockedCompletions}`);
  unlockJobs();

  expect(await serverProcess.stop()).toBe(0);
});
