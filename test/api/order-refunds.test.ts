import { afterEach, beforeEach, expect, test } from 'vitest';
import { sellAtCounter } from '@/server/modules/orders/counter-sale';
import { refundOrderLines } from '@/server/modules/orders/refund-lines';
import { createStaffedBranch } from '@/test/support/branch';
import { createStockedShop } from '@/test/support/shop';
import { setUpServer } from '@/test/support/suite-server';

const server = setUpServer();

// 2 × 200,000, less a discount of 40,000 and 600 points, is 300,000. The seller earns 5%.
let spa, shop, order;
beforeEach(async () => {
  spa = await createStaffedBranch(server, { therapistCount: 0 });
  shop = await createStockedShop(spa);
  const seller = await spa.hireEmployee({ productCommissionPct: 5 });
  await shop.addPoints(600);
  const sale = {
    ...shop.buildOrder({ qty: 2 }),
    customerId: spa.customer.id,
    discountVnd: 40_000,
    usePoints: true,
    sellerId: seller.id,
    byUserId: seller.id,
  };
  order = await server.database.runTransaction((tx) => sellAtCounter(tx, sale));
});
afterEach(async () => expect(await server.findLedgerMismatches()).toEqual([]));

function refundUnits(qty, { restock = false } = {}) {
  const refund = {
    orderId: order.id,
    lines: shop.buildOrder({ qty }).lines,
    restock,
    byUserId: spa.partner.id,
  };
  return server.database.runTransaction((tx) => refundOrderLines(tx, refund));
}

test('a counter sale is done and paid at its discounted total', () => {
  expect(order).toMatchObject({ status: 'done', payStatus: 'paid', pointsUsed: 600, totalVnd: 300_000 });
});

test('one of two units is refunded at half of the total', async () => {
  expect(await refundUnits(1)).toEqual({ amountVnd: 150_000, isRefundedToCard: false });
});

test('a refund restores redeemed points and takes back earned ones in proportion', async () => {
  await refundUnits(1);
  expect(await shop.getPoints()).toMatchObject({ balance: 315, lifetime: 15 });
});

test('a refund reverses its share of the commission', async () => {
  await refundUnits(1);
  const { rows } = await server.database.pool.query(
    'select amount_vnd::integer from commission_entries where source_id = $1 order by id',
    [order.id],
  );
  expect(rows.map((row) => row.amount_vnd)).toEqual([15_000, -7500]);
});

test.each([
  [true, 9],
  [false, 8],
])('with restock %s the shelf holds %i', async (restock, expectedQuantity) => {
  await refundUnits(1, { restock });
  expect((await shop.getStock()).quantity).toBe(expectedQuantity);
});

test('refunding every unit marks the order refunded', async () => {
  await refundUnits(2);
  expect(await shop.getOrder(order)).toMatchObject({ payStatus: 'refunded', refundedVnd: 300_000 });
});

test('a unit cannot be refunded twice', async () => {
  await refundUnits(1);
  await expect(refundUnits(2)).rejects.toThrow('refund_exceeds_order');
});
