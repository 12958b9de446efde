import { afterAll, beforeAll, expect, test } from 'vitest';
import { addDays, toLocalDate } from '@/contract/rules/time';
import { countOutcomes, createApiClient } from '@/test/support/api-client';
import { createStaffedBranch } from '@/test/support/branch';
import { runEntryPoint, startServerProcess } from '@/test/support/production-server';
import { startRecordingGateway } from '@/test/support/recording-gateway';
import { startTestServer } from '@/test/support/test-server';

let server, smsGateway, processes, environment;

beforeAll(async () => {
  [server, smsGateway] = await Promise.all([startTestServer(), startRecordingGateway()]);
  // The production processes run on the system clock.
  await server.setTime(Date.now());
  environment = {
    DATABASE_URL: server.databaseUrl,
    SMS_GATEWAY_URL: smsGateway.url,
    SMS_GATEWAY_TOKEN: 'sms-token',
    SMS_GATEWAY_BODY: '{"phone":"{{to}}","content":"{{text}}"}',
  };
  processes = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
});

afterAll(async () => {
  await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
  await Promise.all([server.stop(), smsGateway.stop()]);
});

const getFutureDate = () => addDays(toLocalDate(Date.now()), 3);

test('an admin named by the command signs in through the SMS gateway, and the log holds none of their data', async () => {
  const phone = '+84900000001';
  await runEntryPoint('admin', ['grant', '090 000 0001', 'Lý Quốc Bảo'], environment);
  const client = createApiClient(processes[0].url);
  await client.call('requestCode', { phone });
  const [{ headers, body }] = smsGateway.requests;
  const session = await client.call('verifyCode', { phone, code: body.content.match(/\d{6}/)[0] });

  expect([headers.authorization, body.phone]).toEqual(['Bearer sms-token', phone]);
  expect(session.roles.map(({ role }) => role)).toEqual(['customer', 'admin']);
  await expect.poll(() => processes[0].logLines.join()).toContain('verifyCode');
  expect(processes[0].logLines.join()).not.toMatch(new RegExp(`900000001|Bảo|${session.token}`));
});

test('200 simultaneous requests over two processes book each of 8 therapists once', async () => {
  const spa = await createStaffedBranch(server, { therapistCount: 8 });
  const customers = await Promise.all(Array.from({ length: 200 }, () => server.createUser()));
  const booking = spa.buildBooking({ date: getFutureDate() });
  const replies = await Promise.all(
    customers.map((customer, index) =>
      createApiClient(processes[index % 2].url, customer.token).send('createAppointment', booking),
    ),
  );
  expect(countOutcomes(replies)).toEqual({ 201: 8, slot_taken: 192 });
});

test("a booking on one process ends the desk's long poll on the other", async () => {
  const spa = await createStaffedBranch(server);
  const desk = createApiClient(processes[0].url, spa.receptionist.token);
  let { cursor } = await desk.call('waitForChanges');
  await createApiClient(processes[1].url, spa.customer.token).call(
    'createAppointment',
    spa.buildBooking({ date: getFutureDate() }),
  );

  let topics = [];
  while (!topics.includes('appointments'))
    ({ topics, cursor } = await desk.call('waitForChanges', { cursor }));
  // An unknown cursor would have marked every topic stale.
  expect(topics).not.toContain('payslips');
});

test('SIGTERM stops the server with status 0', async () => {
  const serverProcess = await startServerProcess(environment);
  await createApiClient(serverProcess.url).call('getHealth');
  expect(await serverProcess.stop()).toBe(0);
});

test('a missing or bad setting stops the start with its name', async () => {
  const { exitCode, output } = await runEntryPoint('main', [], {
    ...environment,
    AUTH_SECRET: '',
    PUBLIC_URL: 'senlam',
  });
  expect(exitCode).toBe(1);
  expect(output).toMatch(/AUTH_SECRET: required\nPUBLIC_URL: /);
});

test.each(['sweep', 'verify'])('admin %s exits with status 0', async (command) => {
  expect((await runEntryPoint('admin', [command], environment)).exitCode).toBe(0);
});
