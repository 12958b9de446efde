import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createStaffedBranch } from '@/test/support/branch';
import { setUpServer } from '@/test/support/suite-server';

const server = setUpServer();

let spa;
beforeEach(async () => {
  spa = await createStaffedBranch(server);
});

describe('an idempotency key', () => {
  const bookWithKey = (user, fields) =>
    user.send('createAppointment', spa.buildBooking(fields), { headers: { 'Idempotency-Key': 'key-1' } });

  test('gives simultaneous retries the first result', async () => {
    const [first, second] = await Promise.all([bookWithKey(spa.customer), bookWithKey(spa.customer)]);
    expect(second).toMatchObject({ status: 201, body: first.body });
    expect((await spa.customer.call('listMyAppointments')).items).toHaveLength(1);
  });

  test('is refused with a different request', async () => {
    await bookWithKey(spa.customer);
    expect((await bookWithKey(spa.customer, { time: '15:00' })).body.code).toBe('idempotency_key_reused');
  });

  test('belongs to one user', async () => {
    await bookWithKey(spa.customer);
    expect((await bookWithKey(spa.investor)).body.customerId).toBe(spa.investor.id);
  });
});

describe('a refusal', () => {
  test('is problem JSON that names the field and its limit', async () => {
    const { headers, body } = await spa.customer.send('updateProfile', { name: 'a'.repeat(121) });
    expect(headers.get('Content-Type')).toContain('application/problem+json');
    expect(body).toMatchObject({ status: 400, issues: [{ field: 'name', code: 'too_long', limit: 120 }] });
  });

  test('of a body past 100 kB names the limit', async () => {
    const { body } = await spa.customer.send('updateProfile', { name: 'a'.repeat(100_001) });
    expect(body).toMatchObject({ status: 413, limitBytes: 100_000 });
  });

  test('of an unknown branch is 404', async () => {
    const grant = { phone: spa.customer.phone, role: 'partner', branchId: randomUUID() };
    expect((await spa.admin.send('createRoleAssignment', grant)).status).toBe(404);
  });
});

test('text is stored as NFC', async () => {
  const profile = await spa.customer.call('updateProfile', { name: 'Đặng Mỹ Linh'.normalize('NFD') });
  expect(profile.name).toBe('Đặng Mỹ Linh'.normalize('NFC'));
});

test('an update leaves omitted fields unchanged', async () => {
  const service = await spa.admin.call('updateService', { id: spa.service.id, priceVnd: 500_000 });
  expect(service).toEqual({ ...spa.service, priceVnd: 500_000 });
});
