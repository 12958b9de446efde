import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { toInstant } from '@/contract/rules/time';
import { deliverMessageJob } from '@/server/modules/notifications/outgoing-messages';
import { notifyUser } from '@/test/support/notifications';
import { setUpServer } from '@/test/support/suite-server';
import { TODAY, TOMORROW } from '@/test/support/test-server';

const MOVED_SMS = 'Senlam: Appointment moved. 10:00 tomorrow';
const refId = randomUUID();

const server = setUpServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});
afterEach(() => vi.restoreAllMocks());

const notifyBySms = (fields = {}) => notifyUser(server, user, { refId, smsUserIds: [user.id], ...fields });

/** Runs the sweeps and jobs, and returns every SMS that the user has received. */
async function deliverMessages() {
  await server.runSweeps();
  await server.runJobs();
  return server.smsMessages.filter((message) => message.to === user.phone).map((message) => message.text);
}

async function deliverMessagesAt(date, time) {
  await server.setTime(toInstant(date, time));
  return deliverMessages();
}

test.each([
  ['06:59', []],
  ['07:00', [MOVED_SMS]],
  ['20:59', [MOVED_SMS]],
  ['21:00', []],
])('at %s the SMS sent at once are %j', async (time, expectedMessages) => {
  await server.setTime(toInstant(TODAY, time));
  await notifyBySms();
  expect(await deliverMessages()).toEqual(expectedMessages);
});

test("an SMS uses the reader's language", async () => {
  await user.call('updateProfile', { language: 'vi' });
  await notifyBySms();
  expect(await deliverMessages()).toEqual(['Senlam: Lịch hẹn đã đổi giờ. 10:00 ngày mai']);
});

test.each([{ smsEnabled: false }, { mutedKinds: ['appointment'] }])(
  'the setting %j stops an SMS',
  async (settings) => {
    await user.call('updateNotificationSettings', settings);
    await notifyBySms();
    expect(await deliverMessages()).toEqual([]);
  },
);

test('a job that reruns after its process died at the gateway sends nothing', async () => {
  await notifyBySms();
  const { rows } = await server.database.pool.query('select id from outgoing_messages where user_id = $1', [
    user.id,
  ]);
  const sendSms = vi.spyOn(server.services.sms, 'sendSms').mockReturnValueOnce(new Promise(() => {}));
  void deliverMessageJob.run(rows[0], server.services);
  await vi.waitFor(() => expect(sendSms).toHaveBeenCalled(), { timeout: 10_000 });

  await deliverMessageJob.run(rows[0], server.services);
  expect(sendSms).toHaveBeenCalledOnce();
});

describe('an SMS from 22:00', () => {
  beforeEach(async () => {
    await server.setTime(toInstant(TODAY, '22:00'));
    await notifyBySms();
  });

  test('is sent once, at 07:00', async () => {
    expect(await deliverMessagesAt(TOMORROW, '06:59')).toEqual([]);
    expect(await deliverMessagesAt(TOMORROW, '07:00')).toEqual([MOVED_SMS]);
    expect(await deliverMessagesAt(TOMORROW, '07:01')).toEqual([MOVED_SMS]);
  });

  test('is replaced by a newer SMS about the same record', async () => {
    const text = { title: 'Appointment cancelled', body: 'Sorry' };
    await notifyBySms({ texts: { vi: text, en: text } });
    expect(await deliverMessagesAt(TOMORROW, '07:00')).toEqual(['Senlam: Appointment cancelled. Sorry']);
  });

  test('is dropped by a newer inbox item about the same record', async () => {
    await notifyUser(server, user, { refId });
    expect(await deliverMessagesAt(TOMORROW, '07:00')).toEqual([]);
  });

  test.each([
    ['with keepsUnsentSms', { refId, keepsUnsentSms: true }],
    ['about another record', { refId: randomUUID() }],
  ])('is kept by a notification %s', async (_description, fields) => {
    await notifyUser(server, user, fields);
    expect(await deliverMessagesAt(TOMORROW, '07:00')).toEqual([MOVED_SMS]);
  });

  test('is dropped when the user turns SMS off meanwhile', async () => {
    await user.call('updateNotificationSettings', { smsEnabled: false });
    expect(await deliverMessagesAt(TOMORROW, '07:00')).toEqual([]);
  });
});

describe('an SMS that the gateway refused at 08:00', () => {
  beforeEach(async () => {
    await notifyBySms();
    const sendSms = vi.spyOn(server.services.sms, 'sendSms').mockRejectedValue(new Error('status 503'));
    await server.runJobs();
    sendSms.mockRestore();
  });

  test('is retried', async () => {
    expect(await deliverMessages()).toEqual([MOVED_SMS]);
  });

  test('waits until 07:00 when its retry falls in the quiet hours', async () => {
    expect(await deliverMessagesAt(TODAY, '21:00')).toEqual([]);
    expect(await deliverMessagesAt(TOMORROW, '07:00')).toEqual([MOVED_SMS]);
  });

  test('expires after a day', async () => {
    expect(await deliverMessagesAt(TOMORROW, '08:00')).toEqual([]);
  });
});
