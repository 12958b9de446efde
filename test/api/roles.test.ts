import { describe, expect, test } from 'vitest';
import { countOutcomes } from '@/test/support/api-client';
import { createStaffedBranch } from '@/test/support/branch';
import { setUpServer } from '@/test/support/suite-server';

const server = setUpServer();

const getStaffRole = async (user) => (await user.call('getProfile')).roles[1];

test('a removed role stops at once', async () => {
  const { admin, partner } = await createStaffedBranch(server);
  await admin.call('deleteRoleAssignment', { id: (await getStaffRole(partner)).id });
  expect((await partner.send('listEmployees')).status).toBe(403);
});

test.each(['partner', 'investor'])('a partner cannot grant %s', async (role) => {
  const { partner, customer, branchId } = await createStaffedBranch(server);
  expect((await partner.send('createRoleAssignment', { phone: customer.phone, role, branchId })).status).toBe(
    403,
  );
});

test('a grant without branchId is refused instead of covering the chain', async () => {
  const { admin, customer } = await createStaffedBranch(server);
  const { body } = await admin.send('createRoleAssignment', { phone: customer.phone, role: 'partner' });
  expect(body.issues).toEqual([{ field: 'branchId', code: 'required' }]);
});

test("a partner cannot take over another branch's employee", async () => {
  const [spa, otherSpa] = [await createStaffedBranch(server), await createStaffedBranch(server)];
  const grant = { phone: otherSpa.therapist.phone, role: 'employee', branchId: spa.branchId };
  expect((await spa.partner.send('createRoleAssignment', grant)).body.code).toBe('employed_elsewhere');
});

test('a partner cannot write to a branch in which they only invest', async () => {
  const [spa, { branchId, customer }] = [
    await createStaffedBranch(server),
    await createStaffedBranch(server),
  ];
  await spa.admin.call('createRoleAssignment', { phone: spa.partner.phone, role: 'investor', branchId });
  expect(
    (await spa.partner.send('adjustPoints', { id: customer.id, delta: 1, note: 'Quà', branchId })).status,
  ).toBe(403);
});

describe('in a chain with two admins', () => {
  const emptyServer = setUpServer();

  test('one stays when both resign together', async () => {
    const admins = [
      await emptyServer.createUser({ isAdmin: true }),
      await emptyServer.createUser({ isAdmin: true }),
    ];
    const roles = await Promise.all(admins.map(getStaffRole));
    const replies = await Promise.all(
      admins.map((admin, index) => admin.send('deleteRoleAssignment', { id: roles[index].id })),
    );
    expect(countOutcomes(replies)).toEqual({ 200: 1, last_admin: 1 });
  });
});
