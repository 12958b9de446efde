import { beforeEach, describe, expect, test } from 'vitest';
import { createStaffedBranch } from '@/test/support/branch';
import { THIS_MONTH } from '@/test/support/finance';
import { createStockedShop } from '@/test/support/shop';
import { setUpServer } from '@/test/support/suite-server';
import { TODAY, TOMORROW } from '@/test/support/test-server';
import { payVisit } from '@/test/support/till';

const REFUND = { method: 'cash', reason: 'Khách đổi ý' };

describe('report totals', () => {
  const server = setUpServer();

  let spa, shop;
  beforeEach(async () => {
    spa = await createStaffedBranch(server);
    shop = await createStockedShop(spa);
  });

  const getTopSellers = () => spa.partner.call('getTopSellers', { month: THIS_MONTH });
  const getBranchStock = async () => (await spa.partner.call('listBranchStock')).items[0];
  const updateProduct = (fields) => spa.admin.call('updateProduct', { id: shop.product.id, ...fields });

  describe.each(['partner', 'admin'])('as the %s reads them', (role) => {
    test.each(['getDashboard', 'getTopSellers', 'listBranchStock'])(
      'stay the same in %s through a sweep',
      async (route) => {
        await spa.completeVisit();
        await shop.advanceOrder(await shop.placeOrder());
        const expected = await spa[role].call(route, { month: THIS_MONTH });
        await Promise.all([server.runSweeps(), server.runSweeps()]);
        expect(await spa[role].call(route, { month: THIS_MONTH })).toEqual(expected);
      },
    );
  });

  test('add a new sale to those already swept', async () => {
    await spa.completeVisit();
    await server.runSweeps();
    await spa.completeVisit(spa.customer, { time: '14:00' });
    expect((await getTopSellers()).services).toMatchObject([{ quantity: 2, amountVnd: 900_000 }]);
  });

  test('follow an appointment that moves to another day', async () => {
    const { id } = await spa.customer.call(
      'createAppointment',
      spa.buildBooking({ date: TODAY, time: '14:00' }),
    );
    await spa.customer.call('rescheduleAppointment', {
      id,
      startAt: spa.buildBooking({ date: TOMORROW }).startAt,
    });
    expect((await spa.partner.call('getDashboard')).bookingsToday).toBe(0);
  });

  test('count a visit at what remains after a refund', async () => {
    const { lines } = await payVisit(spa);
    await spa.partner.call('refundAppointment', { ...REFUND, id: lines[0].refId, amountVnd: 50_000 });
    expect((await getTopSellers()).services).toMatchObject([{ quantity: 1, amountVnd: 400_000 }]);
  });

  test('drop a product whose only sale is returned', async () => {
    const { id, lines } = await shop.advanceOrder(await shop.placeOrder());
    await spa.partner.call('refundOrder', { ...REFUND, id, lines, restock: true });
    expect((await getTopSellers()).products).toEqual([]);
  });

  test('value the stock at the current price', async () => {
    await updateProduct({ priceVnd: 250_000 });
    expect((await getBranchStock()).retailValueVnd).toBe(2_500_000);
  });

  test('count a product as low once its threshold rises', async () => {
    const previous = await getBranchStock();
    await spa.partner.call('updateStockLevel', {
      branchId: spa.branchId,
      productId: shop.product.id,
      lowThreshold: 10,
    });
    expect((await getBranchStock()).lowStockCount).toBe(previous.lowStockCount + 1);
  });

  test('keep the low count when a stocked product is deactivated', async () => {
    const previous = await getBranchStock();
    await updateProduct({ active: false });
    expect((await getBranchStock()).lowStockCount).toBe(previous.lowStockCount);
  });

  test('stay exact when stock moves race price changes', async () => {
    const prices = Array.from({ length: 30 }, (_, index) => 200_000 + index * 1000);
    await Promise.all(prices.flatMap((priceVnd) => [updateProduct({ priceVnd }), shop.moveStock('in', 1)]));
    const { priceVnd } = await shop.getStock();
    expect((await getBranchStock()).retailValueVnd).toBe(40 * priceVnd);
  });
});

describe('verification', () => {
  const server = setUpServer();

  test('finds a report total that differs from the records', async () => {
    await (await createStaffedBranch(server)).completeVisit();
    await server.runSweeps();
    await server.database.pool.query(
      "update report_totals set amount_vnd = 1 where metric = 'income' and branch_id is null",
    );
    expect(await server.findLedgerMismatches()).toEqual([expect.stringContaining('report totals')]);
  });
});
