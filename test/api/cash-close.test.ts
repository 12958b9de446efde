import { beforeEach, expect, test } from 'vitest';
import { toInstant } from '@/contract/rules/time';
import { createStaffedBranch } from '@/test/support/branch';
import { createStockedShop } from '@/test/support/shop';
import { setUpServer } from '@/test/support/suite-server';
import { TODAY, TOMORROW } from '@/test/support/test-server';
import { getTillDay, payBill, payVisit } from '@/test/support/till';

const server = setUpServer();

let spa;
beforeEach(async () => {
  spa = await createStaffedBranch(server);
});

const closeDay = (date = TODAY) =>
  spa.receptionist.send('createCashClose', {
    branchId: spa.branchId,
    date,
    openingCashVnd: 500_000,
    countedVnd: { cash: 940_000, transfer: 0, terminal: 0 },
  });

test('a close records expected against counted, and who closed', async () => {
  await payVisit(spa);
  await closeDay();
  expect(await getTillDay(spa)).toMatchObject({
    isClosed: true,
    closes: [{ expectedVnd: { cash: 950_000 }, countedVnd: { cash: 940_000 }, closedByName: 'Vũ Thanh Lan' }],
  });
});

test('a payment after the close reopens the day', async () => {
  await closeDay();
  await payVisit(spa);
  expect((await getTillDay(spa)).isClosed).toBe(false);
});

test('a future day cannot be closed', async () => {
  expect((await closeDay(TOMORROW)).body.issues).toEqual([{ field: 'date', code: 'in_future' }]);
});

test('the next day proposes the same opening cash', async () => {
  await closeDay();
  expect(await getTillDay(spa, TOMORROW)).toMatchObject({ lastOpeningCashVnd: 500_000, isClosed: false });
});

test('a cash order from the app counts once it is done', async () => {
  const shop = await createStockedShop(spa);
  await shop.placeOrder();
  await shop.advanceOrder(await shop.placeOrder());
  expect(await getTillDay(spa)).toMatchObject({ cashOrdersVnd: 200_000, netVnd: { cash: 200_000 } });
});

test('a counter sale counts only under its real tender', async () => {
  const { lines } = (await createStockedShop(spa)).buildOrder();
  await payBill(spa, { lines, payments: [{ method: 'transfer', amountVnd: 200_000 }] });
  expect((await getTillDay(spa)).netVnd).toEqual({ cash: 0, transfer: 200_000, terminal: 0 });
});

test('a visit paid after midnight in Vietnam counts on the new day', async () => {
  const visit = await spa.completeVisit();
  await server.setTime(toInstant(TOMORROW, '00:05'));
  await payBill(spa, { appointmentIds: [visit.id], cashVnd: 450_000 });
  expect((await getTillDay(spa, TOMORROW)).billsVnd).toBe(450_000);
});
