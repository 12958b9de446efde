import { beforeEach, describe, expect, test } from 'vitest';
import { createStaffedBranch, type StaffedBranch } from '@/test/support/branch';
import { buildEntry, THIS_MONTH } from '@/test/support/finance';
import { createStockedShop } from '@/test/support/shop';
import { setUpServer } from '@/test/support/suite-server';

const server = setUpServer();

let spa: StaffedBranch;
beforeEach(async () => void (spa = await createStaffedBranch(server)));

const createEntry = (branch, fields = {}) =>
  branch.partner.call('createFinanceEntry', buildEntry(branch, fields));

async function getMonthTotals(user, fields = {}) {
  return (await user.call('getFinanceSummary', { from: THIS_MONTH, to: THIS_MONTH, ...fields })).items[0];
}

describe('the summary', () => {
  test('reports a loss beyond 32 bits as a JSON number', async () => {
    await createEntry(spa, { amountVnd: 2_500_000_000 });
    await createEntry(spa, { kind: 'income', category: 'other', amountVnd: 300_000_000 });
    expect((await getMonthTotals(spa.partner)).profitVnd).toBe(-2_200_000_000);
  });

  test('has a row for a month without entries', async () => {
    await createEntry(spa, { date: '2027-01-31' });
    expect((await spa.partner.call('getFinanceSummary', { from: '2026-12', to: '2027-02' })).items).toEqual([
      { month: '2026-12', incomeVnd: 0, expenseVnd: 0, profitVnd: 0 },
      { month: '2027-01', incomeVnd: 0, expenseVnd: 30_000_000, profitVnd: -30_000_000 },
      { month: '2027-02', incomeVnd: 0, expenseVnd: 0, profitVnd: 0 },
    ]);
  });

  test('refuses a range that ends before it starts', async () => {
    expect((await spa.partner.send('getFinanceSummary', { from: '2027-03', to: '2027-02' })).status).toBe(
      400,
    );
  });
});

describe('for a partner who also invests in another branch', () => {
  let otherSpa: StaffedBranch;
  beforeEach(async () => {
    otherSpa = await createStaffedBranch(server);
    await spa.admin.call('createRoleAssignment', {
      phone: spa.partner.phone,
      role: 'investor',
      branchId: otherSpa.branchId,
    });
    await createEntry(spa, { amountVnd: 700 });
    await createEntry(otherSpa, { amountVnd: 50 });
  });

  test.each([
    [undefined, 750],
    ['manager', 700],
    ['investor', 50],
  ])('heldAs %s sums to %d', async (heldAs, expectedVnd) => {
    expect((await getMonthTotals(spa.partner, { heldAs })).expenseVnd).toBe(expectedVnd);
  });

  test('branches are compared by profit', async () => {
    expect((await spa.partner.call('listBranchTotals', { month: THIS_MONTH })).items).toMatchObject([
      { id: otherSpa.branchId, profitVnd: -50 },
      { id: spa.branchId, profitVnd: -700 },
    ]);
  });
});

describe('the split by category', () => {
  beforeEach(async () => {
    await createEntry(spa, { amountVnd: 1_000_000 });
    await createEntry(spa, { amountVnd: 2_000_000 });
    await spa.completeVisit();
  });

  test('lists income before expense', async () => {
    expect((await spa.partner.call('listCategoryTotals', { month: THIS_MONTH })).items).toEqual([
      { kind: 'income', category: 'service', amountVnd: 450_000, entryCount: 1 },
      { kind: 'expense', category: 'rent', amountVnd: 3_000_000, entryCount: 2 },
    ]);
  });

  test('gives an investor no entry counts', async () => {
    const { items } = await spa.investor.call('listCategoryTotals', { month: THIS_MONTH });
    expect(items.map((total) => total.entryCount)).toEqual([null, null]);
  });
});

describe('top sellers', () => {
  const getTopSellers = (month = THIS_MONTH) => spa.partner.call('getTopSellers', { month });

  test('rank services by sales', async () => {
    const whitening = await spa.createService({ name: 'Tắm trắng', priceVnd: 1_200_000 });
    await spa.completeVisit(spa.customer, { time: '10:00' });
    await spa.completeVisit(spa.customer, { time: '11:00' });
    await spa.completeVisit(spa.customer, { time: '12:00', serviceId: whitening.id });
    expect((await getTopSellers()).services).toMatchObject([
      { name: 'Tắm trắng', quantity: 1, amountVnd: 1_200_000 },
      { name: 'Điều trị mụn', quantity: 2, amountVnd: 900_000 },
    ]);
  });

  test('credit a therapist with completed appointments only', async () => {
    await spa.completeVisit(spa.customer, { therapistId: spa.therapist.id });
    await spa.customer.call('createAppointment', spa.buildBooking());
    expect((await getTopSellers()).therapists).toEqual([
      { id: spa.therapist.id, name: 'Lê Bảo Trâm', quantity: 1, amountVnd: 450_000 },
    ]);
  });

  test('count the products of a done order', async () => {
    const { product, placeOrder, advanceOrder } = await createStockedShop(spa);
    await advanceOrder(await placeOrder({ qty: 3 }));
    expect((await getTopSellers()).products).toMatchObject([
      { id: product.id, quantity: 3, amountVnd: 600_000 },
    ]);
  });

  test('leave out other months', async () => {
    await spa.completeVisit();
    expect(await getTopSellers('2027-02')).toEqual({ services: [], products: [], therapists: [] });
  });
});
