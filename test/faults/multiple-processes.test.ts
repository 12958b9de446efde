import { readdirSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createPool } from '@/server/db/pool';
import { createLogger } from '@/server/logger';
import { countOutcomes, createApiClient } from '@/test/support/api-client';
import { startServerProcess } from '@/test/support/production-server';
import { startRecordingGateway } from '@/test/support/recording-gateway';
import { createPhone } from '@/test/support/test-server';
import { createEmptyDatabase } from './support/empty-database';

let pool, smsGateway, processes;

beforeAll(async () => {
  smsGateway = await startRecordingGateway();
  const environment = {
    DATABASE_URL: await createEmptyDatabase(),
    SMS_GATEWAY_URL: smsGateway.url,
    TRUST_PROXY: '1',
    OTP_PER_IP_PER_HOUR: '10',
  };
  pool = createPool(environment.DATABASE_URL, 1, createLogger('silent'));
  processes = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
});

afterAll(async () => {
  await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
  await Promise.all([pool.end(), smsGateway.stop()]);
});

/** Sends all `inputs` at once, alternating between the processes, as a proxy would for `clientAddress`. */
function sendToBothProcesses(name, inputs: object[], clientAddress: string) {
  const headers = { 'X-Forwarded-For': clientAddress };
  return Promise.all(
    inputs.map((input, index) => createApiClient(processes[index % 2].url).send(name, input, { headers })),
  );
}

test('two processes that start at once on an empty database apply each migration once', async () => {
  const { rows } = await pool.query('select name from migrations order by name');
  expect(rows.map(({ name }) => `${name}.sql`)).toEqual(readdirSync('server/migrations'));
});

test('simultaneous code requests for one phone over two processes send one code', async () => {
  const inputs = Array(8).fill({ phone: createPhone() });
  const replies = await sendToBothProcesses('requestCode', inputs, '192.0.2.1');
  expect(countOutcomes(replies)).toEqual({ 200: 1, too_many_requests: 7 });
});

test("two processes share one client address's hourly code limit", async () => {
  const inputs = Array.from({ length: 16 }, () => ({ phone: createPhone() }));
  const replies = await sendToBothProcesses('requestCode', inputs, '192.0.2.2');
  expect(countOutcomes(replies)).toEqual({ 200: 10, too_many_requests: 6 });
});

test("two processes share one code's five attempts", async () => {
  const phone = createPhone();
  await sendToBothProcesses('requestCode', [{ phone }], '192.0.2.3');
  const wrongCode = smsGateway.requests.at(-1).body.text.includes('000000') ? '111111' : '000000';

  const inputs = Array(12).fill({ phone, code: wrongCode });
  const replies = await sendToBothProcesses('verifyCode', inputs, '192.0.2.3');
  expect(countOutcomes(replies)).toEqual({ wrong_code: 5, code_expired: 7 });
});
