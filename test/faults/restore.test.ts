import { execFileSync } from 'node:child_process';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createApiClient } from '@/test/support/api-client';
import { createStaffedBranch } from '@/test/support/branch';
import { THIS_MONTH } from '@/test/support/finance';
import { uploadImage } from '@/test/support/images';
import { runEntryPoint, startServerProcess } from '@/test/support/production-server';
import { startRecordingGateway } from '@/test/support/recording-gateway';
import { createStockedShop } from '@/test/support/shop';
import { startTestServer } from '@/test/support/test-server';
import { payVisit } from '@/test/support/till';
import { createEmptyDatabase } from './support/empty-database';

let server, smsGateway, spa, shop, imageId, environment, restoredProcess;

/** Uses the commands of docs/operations.md, and returns the URL of the restored database. */
async function dumpAndRestore(sourceUrl: string) {
  const targetUrl = await createEmptyDatabase();
  const dump = execFileSync('pg_dump', ['--format=custom', sourceUrl], { maxBuffer: Infinity });
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', '--dbname', targetUrl], { input: dump });
  return targetUrl;
}

beforeAll(async () => {
  [server, smsGateway] = await Promise.all([startTestServer(), startRecordingGateway()]);
  spa = await createStaffedBranch(server);
  shop = await createStockedShop(spa);
  await payVisit(spa);
  await shop.advanceOrder(await shop.placeOrder());
  const imageUrl = await uploadImage(spa.admin);
  imageId = imageUrl.split('/').at(-1);
  await spa.admin.call('updateProduct', { id: shop.product.id, imageUrl });
  // The restored server runs on the system clock, on which the sessions must not have expired.
  await server.setTime(Date.now());

  environment = { DATABASE_URL: await dumpAndRestore(server.databaseUrl), SMS_GATEWAY_URL: smsGateway.url };
  restoredProcess = await startServerProcess(environment);
});

afterAll(async () => {
  await restoredProcess.stop();
  await Promise.all([server.stop(), smsGateway.stop()]);
});

const createRestoredClient = (user) => createApiClient(restoredProcess.url, user.token);

test.each([
  'listProducts',
  'listEmployees',
  'listAppointments',
  'listOrders',
  'listStock',
  'listFinanceEntries',
])('%s gives the same answer after a restore', async (name) => {
  const input = { branchId: spa.branchId, month: THIS_MONTH };
  const expected = await spa.partner.call(name, input);
  expect(expected.items).not.toEqual([]);
  expect(await createRestoredClient(spa.partner).call(name, input)).toEqual(expected);
});

test('an uploaded image has the same bytes after a restore', async () => {
  const expected = await server.anonymous.call('getMedia', { id: imageId });
  expect(await createApiClient(restoredProcess.url).call('getMedia', { id: imageId })).toEqual(expected);
});

test('admin verify finds no mismatch after a restore', async () => {
  expect((await runEntryPoint('admin', ['verify'], environment)).exitCode).toBe(0);
});

test('order numbers continue after a restore', async () => {
  const order = await createRestoredClient(spa.customer).call('createOrder', shop.buildOrder());
  expect(order.code).toBe('SL-10002');
});
