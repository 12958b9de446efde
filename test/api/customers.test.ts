import { beforeEach, describe, expect, test } from 'vitest';
import { createApiClient } from '@/test/support/api-client';
import { createStaffedBranch } from '@/test/support/branch';
import { setUpServer } from '@/test/support/suite-server';
import { createPhone } from '@/test/support/test-server';

const server = setUpServer();

let spa, otherSpa;
beforeEach(async () => {
  [spa, otherSpa] = await Promise.all([createStaffedBranch(server), createStaffedBranch(server)]);
});

const addWalkIn = ({ partner, branchId }, phone = createPhone(), name = 'Đặng Mỹ Linh') =>
  partner.call('createCustomer', { phone, name, branchId });

const searchNames = async (caller, q) =>
  (await caller.call('listCustomers', { q })).items.map((customer) => customer.name);

test('a walk-in who signs in with another spelling keeps their points', async () => {
  const walkIn = await addWalkIn(spa, '090 000 0001');
  await spa.completeVisit(spa.receptionist, { customerId: walkIn.id });

  await server.anonymous.call('requestCode', { phone: '+84 0900000001' });
  const session = await server.anonymous.call('verifyCode', {
    phone: '+84 0900000001',
    code: server.getLastCode(walkIn.phone),
  });
  expect(session.user.id).toBe(walkIn.id);
  expect((await createApiClient(server.url, session.token).call('getMyPoints')).balance).toBe(45);
});

test('adding a known phone leaves its name unchanged', async () => {
  expect(await addWalkIn(spa, otherSpa.customer.phone)).toMatchObject({
    id: otherSpa.customer.id,
    name: 'Nguyễn Thu Hà',
  });
});

test("a profile shows only the caller's own visits, notes and points entries", async () => {
  const { customer } = spa;
  for (const { completeVisit, partner, branchId } of [spa, otherSpa]) {
    await completeVisit(customer);
    await partner.call('createCustomerNote', { id: customer.id, branchId, text: 'Da nhạy cảm' });
  }
  const ownBranch = [{ branchId: spa.branchId }];
  expect(await spa.partner.call('getCustomer', { id: customer.id })).toMatchObject({
    visitCount: 1,
    pointsBalance: 90,
    notes: ownBranch,
  });
  expect((await spa.partner.call('listAppointments', { customerId: customer.id })).items).toMatchObject(
    ownBranch,
  );
  expect((await spa.partner.call('listCustomerPointEntries', { id: customer.id })).items).toHaveLength(1);
});

describe('search', () => {
  test.each([
    ['dang', 1],
    ['LINH Ðặng', 1],
    ['5678', 1],
    ['093.234.5678', 1],
    ['%', 0],
    ['d_ng', 0],
  ])('for "%s" finds %i', async (q, expectedCount) => {
    await addWalkIn(spa, '0932345678');
    await addWalkIn(spa, '0932340000', 'Võ Khánh Chi');
    expect(await searchNames(spa.partner, q)).toEqual(Array(expectedCount).fill('Đặng Mỹ Linh'));
  });

  test("finds another branch's customer only by whole phone or member code", async () => {
    const { phone, memberCode } = await addWalkIn(otherSpa);
    const results = await Promise.all(
      ['dang', phone.slice(-4), phone, memberCode.toLowerCase()].map((q) => searchNames(spa.receptionist, q)),
    );
    expect(results).toEqual([[], [], ['Đặng Mỹ Linh'], ['Đặng Mỹ Linh']]);
  });

  test('covers the chain for head office', async () => {
    await addWalkIn(otherSpa, createPhone(), 'Tôn Nữ Diệu Huyền');
    expect(await searchNames(spa.admin, 'dieu huyen')).toEqual(['Tôn Nữ Diệu Huyền']);
  });
});

describe('correcting a phone', () => {
  const changePhone = (caller, { id }, phone = createPhone()) =>
    caller.send('changeCustomerPhone', { id, phone });

  test.each([
    ['has signed in', (walkIn) => server.createUser({ phone: walkIn.phone })],
    ['is known at another branch', (walkIn) => addWalkIn(otherSpa, walkIn.phone)],
    [
      'holds a role',
      (walkIn) => spa.admin.call('createRoleAssignment', { phone: walkIn.phone, role: 'admin' }),
    ],
  ])('of a walk-in who %s is left to an admin', async (_description, addHistory) => {
    const walkIn = await addWalkIn(spa);
    await addHistory(walkIn);
    expect((await changePhone(spa.partner, walkIn)).status).toBe(403);
    expect((await changePhone(spa.admin, walkIn)).status).toBe(200);
  });

  test('never takes a number in use', async () => {
    expect((await changePhone(spa.admin, await addWalkIn(spa), spa.customer.phone)).body.code).toBe(
      'phone_in_use',
    );
  });

  test('ends the sessions of the old number', async () => {
    await changePhone(spa.admin, spa.customer);
    expect((await spa.customer.send('getProfile')).status).toBe(401);
  });
});
