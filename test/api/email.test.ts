import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createLogger } from '@/server/logger';
import { notifyUser } from '@/test/support/notifications';
import { startSmtpServer } from '@/test/support/smtp-server';
import { setUpServer } from '@/test/support/suite-server';

const RECEIPT_TEXTS = {
  vi: { title: 'Biên nhận', body: 'Tổng cộng 450.000 ₫' },
  en: { title: 'Your receipt', body: 'Total 450.000 ₫' },
};

const smtp = await startSmtpServer();
const server = setUpServer(() => ({ adapters: { mail: smtp.mail }, logger: createLogger('silent') }));
let user, email;

beforeEach(async () => {
  smtp.setRefusing(false);
  user = await server.createUser();
  email = `${user.id}@example.com`;
});
afterAll(() => smtp.stop());

async function requestCode() {
  await user.call('requestEmailCode', { email });
  return smtp.getLastCode(email);
}

const queueReceipt = () => notifyUser(server, user, { kind: 'order', emailTexts: RECEIPT_TEXTS });

/** Runs the jobs, and returns every receipt that the user has received. */
async function deliverReceipts() {
  await server.runJobs();
  return smtp.listMessages(email).filter((message) => message.body.includes('450.000 ₫'));
}

describe('confirming an address', () => {
  test('the mailed code sets it, in lower case', async () => {
    const code = await requestCode();
    expect((await user.call('confirmEmail', { email: email.toUpperCase(), code })).email).toBe(email);
  });

  test('a code confirms no other address', async () => {
    const reply = await user.send('confirmEmail', { email: 'other@example.com', code: await requestCode() });
    expect(reply.body.code).toBe('wrong_code');
  });

  test('a code expires after 5 minutes', async () => {
    const code = await requestCode();
    await server.advanceMinutes(5);
    expect((await user.send('confirmEmail', { email, code })).body.code).toBe('code_expired');
  });

  test('a code expires after 5 wrong attempts', async () => {
    const code = await requestCode();
    const wrongCode = code === '000000' ? '111111' : '000000';
    for (let attempt = 0; attempt < 5; attempt += 1)
      await user.send('confirmEmail', { email, code: wrongCode });
    expect((await user.send('confirmEmail', { email, code })).body.code).toBe('code_expired');
  });

  test('a second code within 30 seconds is refused, for any address', async () => {
    await requestCode();
    expect((await user.send('requestEmailCode', { email: 'other@example.com' })).status).toBe(429);
  });

  test.each(['ha', 'ha@example', 'ha@example.com, lan@example.com'])('%s is not an address', async (text) => {
    const reply = await user.send('requestEmailCode', { email: text });
    expect(reply.body.issues).toEqual([{ field: 'email', code: 'invalid_email' }]);
  });

  test('an SMTP failure is reported to the user', async () => {
    smtp.setRefusing(true);
    expect((await user.send('requestEmailCode', { email })).body.code).toBe('email_unavailable');
  });
});

test('an unconfirmed address gets no receipt', async () => {
  await requestCode();
  await queueReceipt();
  expect(await deliverReceipts()).toEqual([]);
});

describe('a confirmed address', () => {
  beforeEach(async () => void (await user.call('confirmEmail', { email, code: await requestCode() })));

  test('gets the e-mail with its title as the subject', async () => {
    await queueReceipt();
    expect(await deliverReceipts()).toMatchObject([
      { headers: expect.stringContaining('Subject: Your receipt') },
    ]);
  });

  test("gets the e-mail in the reader's language", async () => {
    await user.call('updateProfile', { language: 'vi' });
    await queueReceipt();
    expect(await deliverReceipts()).toMatchObject([{ body: expect.stringContaining('Tổng cộng') }]);
  });

  test('gets the e-mail once after a temporary SMTP failure', async () => {
    await queueReceipt();
    smtp.setRefusing(true);
    expect(await deliverReceipts()).toHaveLength(0);
    smtp.setRefusing(false);
    await deliverReceipts();
    expect(await deliverReceipts()).toHaveLength(1);
  });

  test('gets nothing once it is removed, even if queued', async () => {
    await queueReceipt();
    await user.call('removeEmail');
    expect(await deliverReceipts()).toEqual([]);
  });

  test('is absent from the job payload, which holds only an id', async () => {
    await queueReceipt();
    const { rows } = await server.database.pool.query('select payload from graphile_worker._private_jobs');
    expect(rows).toEqual([{ payload: { id: expect.stringMatching(/^[\da-f-]{36}$/) } }]);
  });
});
