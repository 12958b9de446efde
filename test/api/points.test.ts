import { beforeEach, expect, test } from 'vitest';
import { toInstant } from '@/contract/rules/time';
import { createStaffedBranch } from '@/test/support/branch';
import { setUpServer } from '@/test/support/suite-server';

const server = setUpServer();

let spa;
beforeEach(async () => {
  spa = await createStaffedBranch(server);
});

async function adjustPoints(date, delta) {
  await server.setTime(toInstant(date, '12:00'));
  return spa.partner.send('adjustPoints', {
    id: spa.customer.id,
    delta,
    note: 'Điều chỉnh',
    branchId: spa.branchId,
  });
}

test('only the unspent part of an earning expires, once', async () => {
  await adjustPoints('2027-01-10', 100);
  await adjustPoints('2027-06-01', 50);
  await adjustPoints('2027-07-01', -80);
  await server.setTime(toInstant('2028-01-11'));
  await Promise.all([server.runSweeps(), server.runSweeps()]);

  const { items } = await spa.customer.call('listMyPointEntries');
  expect(items.map((entry) => entry.delta)).toEqual([-20, -80, 50, 100]);
  expect(await spa.customer.call('getMyPoints')).toMatchObject({
    balance: 50,
    nextExpiry: { points: 50, date: '2028-06-01' },
  });
});

test('expired points cannot be spent before the sweep has run', async () => {
  await adjustPoints('2027-01-10', 100);
  expect((await adjustPoints('2028-01-10', -1)).body).toMatchObject({
    code: 'not_enough_points',
    balance: 0,
  });
});

test('an adjustment leaves the tier alone', async () => {
  await adjustPoints('2027-03-01', 6000);
  expect(await spa.customer.call('getMyPoints')).toMatchObject({
    balance: 6000,
    lifetime: 0,
    tier: 'member',
  });
});

test('a Gold customer who spends 4,500 points stays Gold', async () => {
  const service = await spa.createService({ priceVnd: 50_000_000 });
  await spa.completeVisit(spa.customer, { serviceId: service.id });
  await adjustPoints('2027-03-02', -4500);
  expect(await spa.customer.call('getMyPoints')).toMatchObject({
    balance: 500,
    lifetime: 5000,
    tier: 'gold',
  });
});

test('the ledger pages through entries of one instant without gaps', async () => {
  for (const delta of [1, 2, 3]) await adjustPoints('2027-03-01', delta);
  const firstPage = await spa.customer.call('listMyPointEntries', { limit: 2 });
  const secondPage = await spa.customer.call('listMyPointEntries', {
    limit: 2,
    cursor: firstPage.nextCursor,
  });
  expect([...firstPage.items, ...secondPage.items].map((entry) => entry.delta)).toEqual([3, 2, 1]);
  expect(secondPage.nextCursor).toBeNull();
});
