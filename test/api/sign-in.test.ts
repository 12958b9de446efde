import { describe, expect, test } from 'vitest';
import { countOutcomes, createApiClient } from '@/test/support/api-client';
import { setUpServer } from '@/test/support/suite-server';
import { createPhone } from '@/test/support/test-server';

const server = setUpServer();

async function requestCode(phone = createPhone()) {
  await server.anonymous.call('requestCode', { phone });
  const code = server.getLastCode(phone);
  return { phone, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

const verifyCode = (phone, code) =>
  server.anonymous.send('verifyCode', { phone, code, name: 'Nguyễn Thu Hà' });

describe('verifying a code', () => {
  test('creates a customer for a new phone', async () => {
    const { phone, code } = await requestCode();
    const { body } = await verifyCode(phone, code);
    const profile = await createApiClient(server.url, body.token).call('getProfile');
    expect(profile).toMatchObject({ phone, name: 'Nguyễn Thu Hà', roles: [{ role: 'customer' }] });
  });

  test('keeps the code valid when a new phone gives no name', async () => {
    const { phone, code } = await requestCode();
    expect((await server.anonymous.send('verifyCode', { phone, code })).body).toMatchObject({
      status: 409,
      code: 'name_required',
    });
    expect((await verifyCode(phone, code)).status).toBe(200);
  });

  test('issues one token when the right code is sent twice together', async () => {
    const { phone, code } = await requestCode();
    const replies = await Promise.all([verifyCode(phone, code), verifyCode(phone, code)]);
    expect(countOutcomes(replies)).toEqual({ 200: 1, code_expired: 1 });
  });

  test('tells how many attempts are left after a wrong code', async () => {
    const { phone, wrongCode } = await requestCode();
    expect((await verifyCode(phone, wrongCode)).body).toMatchObject({
      status: 401,
      code: 'wrong_code',
      attemptsLeft: 4,
    });
  });

  test('refuses the right code after 6 wrong ones sent together', async () => {
    const { phone, code, wrongCode } = await requestCode();
    const replies = await Promise.all(Array.from({ length: 6 }, () => verifyCode(phone, wrongCode)));
    expect(countOutcomes(replies)).toEqual({ wrong_code: 5, code_expired: 1 });
    expect((await verifyCode(phone, code)).status).toBe(401);
  });

  test("takes the device's language at the first sign-in of someone whom staff added", async () => {
    const { phone, code } = await requestCode();
    const admin = await server.createUser({ isAdmin: true });
    await admin.call('createRoleAssignment', { phone, name: 'Lý Quốc Bảo', role: 'admin' });
    const { user } = await server.anonymous.call('verifyCode', { phone, code, language: 'en' });
    expect(user.language).toBe('en');
  });

  test('refuses a code after 5 minutes', async () => {
    const { phone, code } = await requestCode();
    await server.advanceMinutes(5);
    expect((await verifyCode(phone, code)).body.code).toBe('code_expired');
  });
});

describe('requesting a code', () => {
  async function requestRepeatedly(phone, requestCount, intervalMinutes) {
    for (let index = 0; index < requestCount; index += 1) {
      await requestCode(phone);
      await server.advanceMinutes(intervalMinutes);
    }
    return server.anonymous.send('requestCode', { phone });
  }

  test.each([
    ['once in 30 seconds', 1, 0.25, 15],
    ['5 times an hour', 5, 1, 55 * 60],
    ['10 times a day', 10, 60, 14 * 60 * 60],
  ])('is limited to %s', async (_limit, requestCount, intervalMinutes, retryAfterSeconds) => {
    const reply = await requestRepeatedly(createPhone(), requestCount, intervalMinutes);
    expect(reply.body).toMatchObject({ status: 429, retryAfterSeconds });
  });

  test('answers the same for a known and an unknown phone', async () => {
    const { phone } = await server.createUser();
    const knownReply = await server.anonymous.call('requestCode', { phone });
    expect(await server.anonymous.call('requestCode', { phone: createPhone() })).toEqual(knownReply);
  });

  test.each([
    ['a landline', '028 3822 0001', 'invalid_input'],
    ['a foreign mobile', '+82 10 2000 0000', 'country_not_supported'],
  ])('refuses %s', async (_description, phone, code) => {
    expect((await server.anonymous.send('requestCode', { phone })).body).toMatchObject({ status: 400, code });
  });
});

describe('a session', () => {
  test('ends at sign-out', async () => {
    const user = await server.createUser();
    await user.call('signOut');
    expect((await user.send('getProfile')).status).toBe(401);
  });

  test.each([
    [59, 200],
    [60, 401],
  ])('idle for %i days answers %i', async (idleDays, expectedStatus) => {
    const user = await server.createUser();
    await server.database.pool.query(
      'update sessions set last_used_at = last_used_at - make_interval(hours => $1)',
      [idleDays * 24],
    );
    expect((await user.send('getProfile')).status).toBe(expectedStatus);
  });
});

describe('with a limit of 2 codes per address', () => {
  const limitedServer = setUpServer(() => ({ environment: { OTP_PER_IP_PER_HOUR: '2' } }));

  test('a third phone is refused', async () => {
    const replies = await Promise.all(
      [1, 2, 3].map(() => limitedServer.anonymous.send('requestCode', { phone: createPhone() })),
    );
    expect(countOutcomes(replies)).toEqual({ 200: 2, too_many_requests: 1 });
  });
});
