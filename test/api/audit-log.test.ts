import { beforeEach, expect, test } from 'vitest';
import { createStaffedBranch, type StaffedBranch } from '@/test/support/branch';
import { buildEntry } from '@/test/support/finance';
import { setUpServer } from '@/test/support/suite-server';

const server = setUpServer();

let spa: StaffedBranch;
beforeEach(async () => void (spa = await createStaffedBranch(server)));

const listEntries = async (user, group) => (await user.call('listAuditEntries', { group })).items;

test('a price change names its author and both prices', async () => {
  await spa.admin.call('updateService', { id: spa.service.id, priceVnd: 500_000 });
  const [latestEntry] = await listEntries(spa.admin, 'prices');
  expect(latestEntry).toMatchObject({
    byUserName: 'Lý Quốc Bảo',
    subjectName: 'Điều trị mụn',
    before: 450_000,
    after: 500_000,
  });
});

test('a role grant names the person concerned', async () => {
  const [latestEntry] = await listEntries(spa.partner, 'roles');
  expect(latestEntry).toMatchObject({
    action: 'role_granted',
    subjectUserName: 'Hoàng Gia Huy',
    after: 'investor',
  });
});

test('a manual expense is recorded as a negative amount', async () => {
  await spa.partner.call('createFinanceEntry', buildEntry(spa));
  expect(await listEntries(spa.partner, 'money')).toMatchObject([
    { action: 'finance_entry_added', after: -30_000_000 },
  ]);
});

test('a partner of every branch reads no chain-wide change', async () => {
  await spa.admin.call('createRoleAssignment', { phone: spa.partner.phone, role: 'partner', branchId: null });
  expect(await listEntries(spa.partner, 'prices')).toEqual([]);
});
