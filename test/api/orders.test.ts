import { beforeEach, describe, expect, test } from 'vitest';
import { countOutcomes } from '@/test/support/api-client';
import { createStaffedBranch } from '@/test/support/branch';
import { createStockedShop, DELIVERY } from '@/test/support/shop';
import { setUpServer } from '@/test/support/suite-server';
import { TODAY } from '@/test/support/test-server';

const server = setUpServer();

let spa, shop;
beforeEach(async () => {
  spa = await createStaffedBranch(server, { therapistCount: 0 });
  shop = await createStockedShop(spa);
});

const sendOrder = (fields, options) => spa.customer.send('createOrder', shop.buildOrder(fields), options);

describe('placing', () => {
  test('reserves the stock and leaves the shelf unchanged', async () => {
    await shop.placeOrder({ qty: 3 });
    expect(await shop.getStock()).toMatchObject({ quantity: 10, reserved: 3, available: 7 });
  });

  test('adds up the lines of one product before checking the stock', async () => {
    const line = { productId: shop.product.id, qty: 6 };
    expect((await sendOrder({ lines: [line, line] })).body).toMatchObject({
      code: 'not_enough_stock',
      productId: shop.product.id,
      available: 10,
    });
  });

  test('a quote refuses a shortage', async () => {
    const reply = await spa.customer.send('quoteOrder', shop.buildOrder({ qty: 11 }));
    expect(reply.body).toMatchObject({ status: 409, code: 'not_enough_stock', available: 10 });
  });

  test('a deactivated product has none available', async () => {
    await spa.admin.call('updateProduct', { id: shop.product.id, active: false });
    expect((await sendOrder()).body).toMatchObject({ code: 'not_enough_stock', available: 0 });
  });

  test('a deactivated branch takes no order', async () => {
    await spa.admin.call('updateBranch', { id: spa.branchId, active: false });
    expect((await sendOrder()).body.code).toBe('branch_not_selling');
  });

  test('a delivery needs an address', async () => {
    expect((await sendOrder({ fulfilment: 'delivery' })).body.issues).toEqual([
      { field: 'addressText', code: 'required' },
    ]);
  });

  test('card is refused when no provider is configured', async () => {
    expect((await sendOrder({ payMethod: 'card' })).body.code).toBe('card_not_offered');
  });

  test('checkout offers only cash when no provider is configured', async () => {
    expect((await spa.customer.call('getCheckoutOptions', shop.buildOrder())).payMethods).toEqual(['cash']);
  });

  test('checkout proposes the branch that has everything', async () => {
    const options = await spa.customer.call('getCheckoutOptions', shop.buildOrder(DELIVERY));
    expect(options.proposedBranchId).toBe(spa.branchId);
  });

  test("the best of the branch's promotions sets the price", async () => {
    for (const discountPct of [10, 15]) {
      await spa.admin.call('createPromotion', {
        title: 'Ưu đãi',
        startDate: TODAY,
        endDate: TODAY,
        branchId: spa.branchId,
        productIds: [shop.product.id],
        discountPct,
      });
    }
    expect((await shop.placeOrder()).totalVnd).toBe(170_000);
  });

  test('an order keeps the price that it was placed at', async () => {
    const order = await shop.placeOrder();
    await spa.admin.call('updateProduct', { id: shop.product.id, priceVnd: 250_000 });
    expect(await shop.getOrder(order)).toMatchObject({
      totalVnd: 200_000,
      lines: [{ unitPriceVnd: 200_000 }],
    });
  });

  test('a retry after a lost reply returns the same order', async () => {
    const options = { headers: { 'Idempotency-Key': 'order-1' } };
    const firstReply = await sendOrder({}, options);
    expect((await sendOrder({}, options)).body).toEqual(firstReply.body);
    expect((await shop.getStock()).reserved).toBe(1);
  });
});

test('a 21st saved address is refused', async () => {
  const address = {
    recipientName: 'Thu Hà',
    recipientPhone: '0901234567',
    addressText: DELIVERY.addressText,
  };
  const replies = await Promise.all(
    Array.from({ length: 21 }, () => spa.customer.send('createAddress', address)),
  );
  expect(countOutcomes(replies)).toEqual({ 201: 20, too_many_addresses: 1 });
});

describe('points', () => {
  test('a 200,000 order that uses 1,000 points earns 10', async () => {
    await shop.addPoints(5000);
    const order = await shop.advanceOrder(await shop.placeOrder({ usePoints: true }));
    expect(order).toMatchObject({ pointsUsed: 1000, totalVnd: 100_000 });
    expect(await shop.getPoints()).toMatchObject({ balance: 4010, lifetime: 10 });
  });

  test('cancelling restores the balance with its expiry date and lifetime', async () => {
    const product = await shop.createStockedProduct(1, { priceVnd: 60_000 });
    await shop.addPoints(500);
    const expectedPoints = await shop.getPoints();
    await server.advanceMinutes(30 * 24 * 60);

    const order = await shop.placeOrder({ usePoints: true, lines: [{ productId: product.id, qty: 1 }] });
    expect(order.pointsUsed).toBe(300);
    await shop.cancelOrder(order);
    expect(await shop.getPoints()).toEqual(expectedPoints);
  });

  test('two concurrent orders at two branches cannot spend the same points', async () => {
    const otherShop = await createStockedShop(await createStaffedBranch(server, { therapistCount: 0 }));
    await shop.addPoints(1000);
    const replies = await Promise.all(
      [shop, otherShop].map(({ buildOrder }) =>
        spa.customer.send('createOrder', buildOrder({ usePoints: true, expectedTotalVnd: 100_000 })),
      ),
    );
    expect(countOutcomes(replies)).toEqual({ 201: 1, total_changed: 1 });
    expect((await shop.getPoints()).balance).toBe(0);
  });
});

describe('status', () => {
  test('a pickup leaves the shelf at done', async () => {
    const order = await shop.advanceOrder(await shop.placeOrder({ qty: 2 }), 'ready');
    expect(await shop.getStock()).toMatchObject({ quantity: 10, reserved: 2 });
    await shop.advanceOrder(order);
    expect(await shop.getStock()).toMatchObject({ quantity: 8, reserved: 0 });
  });

  test('a delivery leaves the shelf at shipped', async () => {
    await shop.advanceOrder(await shop.placeOrder({ ...DELIVERY, qty: 2 }), 'shipped');
    expect(await shop.getStock()).toMatchObject({ quantity: 8, reserved: 0 });
  });

  test('cash becomes paid at done', async () => {
    expect((await shop.advanceOrder(await shop.placeOrder())).payStatus).toBe('paid');
  });

  test('repeating done moves no points, stock or money', async () => {
    const { id } = await shop.advanceOrder(await shop.placeOrder());
    await spa.receptionist.call('setOrderStatus', { id, status: 'done' });
    expect((await shop.getPoints()).balance).toBe(20);
    expect(await server.findLedgerMismatches()).toEqual([]);
  });

  test.each(['shipped', 'done', 'placed'])('a packed pickup cannot become %s', async (status) => {
    const { id } = await shop.advanceOrder(await shop.placeOrder(), 'packed');
    expect((await spa.receptionist.send('setOrderStatus', { id, status })).body.code).toBe(
      'invalid_transition',
    );
  });

  test('a customer cannot pack their order', async () => {
    const { id } = await shop.placeOrder();
    expect((await spa.customer.send('setOrderStatus', { id, status: 'packed' })).status).toBe(403);
  });

  test('a customer cannot cancel a packed order', async () => {
    const order = await shop.advanceOrder(await shop.placeOrder(), 'packed');
    expect((await shop.cancelOrder(order)).body.code).toBe('invalid_transition');
  });

  test('cancelling a shipped order puts its products back on the shelf', async () => {
    const order = await shop.advanceOrder(await shop.placeOrder({ ...DELIVERY, qty: 2 }), 'shipped');
    await shop.cancelOrder(order, spa.receptionist);
    expect(await shop.getStock()).toMatchObject({ quantity: 10, reserved: 0 });
  });

  test('the queue lists open orders oldest first', async () => {
    const firstOrder = await shop.placeOrder();
    const secondOrder = await shop.placeOrder();
    const { items } = await spa.receptionist.call('listOrders', { status: 'placed' });
    expect(items.map((order) => order.id)).toEqual([firstOrder.id, secondOrder.id]);
  });
});

describe('stock moves beside open orders', () => {
  test('a count of 8 with 3 reserved leaves 5 available, and 8 after the cancellation', async () => {
    const order = await shop.placeOrder({ qty: 3 });
    await shop.moveStock('stocktake', 8);
    expect((await shop.getStock()).available).toBe(5);
    await shop.cancelOrder(order);
    expect((await shop.getStock()).available).toBe(8);
  });

  test('stock in keeps a reservation made while its form was open', async () => {
    await shop.moveStock('stocktake', 5);
    await shop.placeOrder();
    await shop.moveStock('in', 2);
    expect((await shop.getStock()).available).toBe(6);
  });
});
