import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';
import { refundOrderLines } from '@/server/modules/orders/refund-lines';
import { countOutcomes } from '@/test/support/api-client';
import { createStaffedBranch } from '@/test/support/branch';
import { getPaymentReference, sendConfirmation, startPaymentGateway } from '@/test/support/payment-gateway';
import { createStockedShop } from '@/test/support/shop';
import { setUpServer } from '@/test/support/suite-server';

const gateway = await startPaymentGateway();
const server = setUpServer(() => ({ adapters: { payments: gateway.provider } }));
afterAll(() => gateway.stop());

let spa, shop;
beforeEach(async () => {
  gateway.isDown = false;
  await server.runJobs();
  gateway.payments.length = 0;
  gateway.refunds.length = 0;
  spa = await createStaffedBranch(server, { therapistCount: 0 });
  shop = await createStockedShop(spa);
});
afterEach(async () => expect(await server.findLedgerMismatches()).toEqual([]));

const placeCardOrder = (fields) => shop.placeOrder({ payMethod: 'card', ...fields });
const sendKeyedOrder = () =>
  spa.customer.send('createOrder', shop.buildOrder({ payMethod: 'card', usePoints: true }), {
    headers: { 'Idempotency-Key': 'order-1' },
  });
const buildConfirmation = (attempt, fields) => ({
  reference: getPaymentReference(attempt),
  status: 'paid',
  amountVnd: 200_000,
  ...fields,
});
const confirmAttempt = (attempt, fields) => sendConfirmation(server, buildConfirmation(attempt, fields));

async function placePaidOrder(fields) {
  const order = await placeCardOrder(fields);
  await confirmAttempt(order, { amountVnd: order.totalVnd });
  return order;
}

async function sweepAfterMinutes(minutes) {
  await server.advanceMinutes(minutes);
  await server.runSweeps();
}

describe('creating a payment', () => {
  test('the gateway receives the total and both URLs', async () => {
    const order = await placeCardOrder({ returnTo: 'app' });
    expect(gateway.payments).toEqual([
      {
        reference: getPaymentReference(order),
        amountVnd: 200_000,
        returnUrl: `senlam://orders/${order.id}`,
        callbackUrl: `${server.url}/payments/callback`,
      },
    ]);
  });

  test('a retried order reuses its payment', async () => {
    const firstReply = await sendKeyedOrder();
    expect((await sendKeyedOrder()).body).toEqual(firstReply.body);
    expect(gateway.payments).toHaveLength(1);
  });

  test('a provider that is down holds no stock or points', async () => {
    await shop.addPoints(500);
    gateway.isDown = true;
    expect((await sendKeyedOrder()).body.code).toBe('payment_unavailable');
    expect((await shop.getStock()).reserved).toBe(0);
    expect((await shop.getPoints()).balance).toBe(500);
  });

  test('the same request succeeds once the provider is back', async () => {
    gateway.isDown = true;
    await sendKeyedOrder();
    gateway.isDown = false;
    expect((await sendKeyedOrder()).body).toMatchObject({
      status: 'placed',
      checkoutUrl: expect.any(String),
    });
  });

  test('a paid order takes no further attempt', async () => {
    const { id } = await placePaidOrder();
    expect((await spa.customer.send('createOrderPayment', { id })).body.code).toBe('order_not_payable');
  });

  test('an unpaid order cannot be packed', async () => {
    const { id } = await placeCardOrder();
    expect((await spa.receptionist.send('setOrderStatus', { id, status: 'packed' })).body.code).toBe(
      'invalid_transition',
    );
  });
});

describe('confirmations', () => {
  test('a wrong signature pays nothing', async () => {
    const order = await placeCardOrder();
    expect((await sendConfirmation(server, buildConfirmation(order), 'another-secret')).status).toBe(401);
    expect((await shop.getOrder(order)).payStatus).toBe('unpaid');
  });

  test('a wrong amount pays nothing', async () => {
    const order = await placeCardOrder();
    expect((await confirmAttempt(order, { amountVnd: 1000 })).body.code).toBe('wrong_payment_amount');
    expect((await shop.getOrder(order)).payStatus).toBe('unpaid');
  });

  test('three concurrent copies are acknowledged and pay once', async () => {
    const order = await placeCardOrder();
    const replies = await Promise.all([1, 2, 3].map(() => confirmAttempt(order)));
    expect(countOutcomes(replies)).toEqual({ 200: 3 });
    expect(await shop.getOrder(order)).toMatchObject({
      payStatus: 'paid',
      pendingRefundVnd: 0,
      timeline: [{ type: 'placed' }, { type: 'paid' }],
    });
  });

  test.each([
    ['failed', 'paid'],
    ['paid', 'failed'],
  ])('%s then %s leaves the order paid', async (firstStatus, secondStatus) => {
    const order = await placeCardOrder();
    await confirmAttempt(order, { status: firstStatus });
    await confirmAttempt(order, { status: secondStatus });
    expect((await shop.getOrder(order)).payStatus).toBe('paid');
  });
});

describe('the 30-minute timeout', () => {
  test('cancels an unpaid order at minute 30 and not before', async () => {
    const order = await placeCardOrder();
    await sweepAfterMinutes(29);
    expect((await shop.getOrder(order)).status).toBe('placed');
    await sweepAfterMinutes(1);
    expect((await shop.getOrder(order)).status).toBe('cancelled');
  });

  test('leaves paid and cash orders open', async () => {
    await placePaidOrder();
    await shop.placeOrder();
    await sweepAfterMinutes(30);
    expect((await spa.receptionist.call('getOrderCounts')).byStatus).toEqual({ placed: 2 });
  });

  test('returns stock and points once when the desk cancels concurrently', async () => {
    await shop.addPoints(500);
    await shop.placeOrder({ qty: 3 });
    const order = await placeCardOrder({ usePoints: true });
    await server.advanceMinutes(30);
    await Promise.all([server.runSweeps(), shop.cancelOrder(order, spa.receptionist)]);
    expect((await shop.getStock()).reserved).toBe(3);
    expect((await shop.getPoints()).balance).toBe(500);
  });
});

describe('refunds', () => {
  test('a payment at minute 31 is refunded and the order stays cancelled', async () => {
    const order = await placeCardOrder();
    await sweepAfterMinutes(30);
    await server.advanceMinutes(1);
    await confirmAttempt(order);
    await server.runJobs();
    expect(gateway.refunds).toEqual([{ reference: getPaymentReference(order), amountVnd: 200_000 }]);
    expect(await shop.getOrder(order)).toMatchObject({ status: 'cancelled', payStatus: 'refunded' });
    expect(await shop.getStock()).toMatchObject({ quantity: 10, reserved: 0 });
  });

  test('a second paid attempt is refunded and the order stays paid', async () => {
    const order = await placeCardOrder();
    const secondAttempt = await spa.customer.call('createOrderPayment', { id: order.id });
    await confirmAttempt(order);
    await confirmAttempt(secondAttempt);
    await server.runJobs();
    expect(gateway.refunds).toEqual([{ reference: getPaymentReference(secondAttempt), amountVnd: 200_000 }]);
    expect((await shop.getOrder(order)).payStatus).toBe('paid');
  });

  test('a failed refund is listed as stuck until a retry succeeds', async () => {
    const order = await placePaidOrder();
    const listStuckOrders = async () =>
      (await spa.receptionist.call('listOrders', { isRefundStuck: true })).items;
    gateway.isDown = true;
    await shop.cancelOrder(order);
    await server.runJobs();
    expect(await listStuckOrders()).toMatchObject([
      { id: order.id, payStatus: 'paid', pendingRefundVnd: 200_000 },
    ]);

    gateway.isDown = false;
    await server.runJobs();
    expect(await listStuckOrders()).toEqual([]);
    expect((await shop.getOrder(order)).payStatus).toBe('refunded');
  });

  test('only the first partial refund goes to the card', async () => {
    const order = await placePaidOrder({ qty: 2 });
    await shop.advanceOrder(order);
    const refund = {
      orderId: order.id,
      lines: shop.buildOrder().lines,
      restock: true,
      byUserId: spa.partner.id,
    };
    const refundOneUnit = () => server.database.runTransaction((tx) => refundOrderLines(tx, refund));

    expect(await refundOneUnit()).toEqual({ amountVnd: 200_000, isRefundedToCard: true });
    expect(await refundOneUnit()).toEqual({ amountVnd: 200_000, isRefundedToCard: false });
    await server.runJobs();
    expect(gateway.refunds).toEqual([{ reference: getPaymentReference(order), amountVnd: 200_000 }]);
  });
});
