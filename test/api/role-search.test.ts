import { beforeAll, expect, test } from 'vitest';
import { setUpServer } from '@/test/support/suite-server';

const server = setUpServer();

let admin;
beforeAll(async () => {
  admin = await server.createUser({ isAdmin: true });
  await admin.call('createRoleAssignment', {
    phone: '0900000001',
    name: 'Đặng Mỹ Linh',
    role: 'investor',
    branchId: null,
  });
});

test.each(['dang linh', '090 000 0001'])('role assignments are found by "%s"', async (q) => {
  expect((await admin.call('listRoleAssignments', { q })).items).toMatchObject([{ name: 'Đặng Mỹ Linh' }]);
});
