import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';
import { countOutcomes } from '@/test/support/api-client';
import { createStaffedBranch } from '@/test/support/branch';
import { createCoursePlan } from '@/test/support/courses';
import { getPaymentReference, sendConfirmation, startPaymentGateway } from '@/test/support/payment-gateway';
import { createStockedShop } from '@/test/support/shop';
import { setUpServer } from '@/test/support/suite-server';
import { getCommission, getMonthIncome, getTillDay, payBill, payVisit } from '@/test/support/till';

const REFUND = { method: 'cash', reason: 'Khách bị kích ứng' };

const gateway = await startPaymentGateway();
const server = setUpServer(() => ({ adapters: { payments: gateway.provider } }));
afterAll(() => gateway.stop());

let spa;
beforeEach(async () => {
  spa = await createStaffedBranch(server);
});
afterEach(async () => expect(await server.findLedgerMismatches()).toEqual([]));

describe('refunding a visit', () => {
  const refundVisit = (id, amountVnd) => spa.partner.send('refundAppointment', { ...REFUND, id, amountVnd });

  test('reverses its share of the cash, income, points and commission', async () => {
    const bill = await payVisit(spa, { therapistId: spa.therapist.id });
    await refundVisit(bill.lines[0].refId, 150_000);
    expect((await getTillDay(spa)).netVnd.cash).toBe(300_000);
    expect(await getMonthIncome(spa)).toBe(300_000);
    expect((await spa.customer.call('getMyPoints')).balance).toBe(30);
    expect(await getCommission(spa, spa.therapist)).toBe(30_000);
  });

  test('shows on the receipt', async () => {
    const { id, lines } = await payVisit(spa);
    await refundVisit(lines[0].refId, 150_000);
    expect(await spa.customer.call('getBill', { id })).toMatchObject({
      refundedVnd: 150_000,
      refunds: [REFUND],
    });
  });

  test('succeeds once when it is sent twice together', async () => {
    const { lines } = await payVisit(spa);
    const replies = await Promise.all([1, 2].map(() => refundVisit(lines[0].refId, 450_000)));
    expect(countOutcomes(replies)).toEqual({ 201: 1, refund_exceeds_payment: 1 });
  });

  test('is refused while the visit is unpaid', async () => {
    const { id } = await spa.completeVisit();
    expect((await refundVisit(id, 1)).body).toMatchObject({
      code: 'refund_exceeds_payment',
      refundableVnd: 0,
    });
  });
});

describe('refunding one of two counter products', () => {
  let shop, orderId;
  beforeEach(async () => {
    shop = await createStockedShop(spa);
    const { lines } = shop.buildOrder({ qty: 2 });
    ({ orderId } = await payBill(spa, {
      lines,
      discount: { amountVnd: 40_000, reason: 'Khách quen' },
      cashVnd: 360_000,
    }));
  });

  const refundProduct = (restock) =>
    spa.partner.call('refundOrder', { ...REFUND, id: orderId, lines: shop.buildOrder().lines, restock });

  test('pays back its discounted price from the till', async () => {
    await refundProduct(true);
    expect(await getTillDay(spa)).toMatchObject({ refundsVnd: 180_000, netVnd: { cash: 180_000 } });
  });

  test.each([
    [true, 9],
    [false, 8],
  ])('with restock %s leaves %i in stock', async (restock, expectedQuantity) => {
    await refundProduct(restock);
    expect((await shop.getStock()).quantity).toBe(expectedQuantity);
  });
});

test('refunding a course pays its unused sessions from the till', async () => {
  const plan = await createCoursePlan(spa);
  const bill = await payBill(spa, { coursePlanIds: [plan.id], cashVnd: 1_000_000 });
  const courseId = bill.lines[0].refId;
  await spa.completeVisit(spa.customer, { courseId });

  await spa.partner.call('refundCourse', { ...REFUND, id: courseId, method: 'transfer' });
  expect((await getTillDay(spa)).netVnd).toEqual({ cash: 1_000_000, transfer: -666_667, terminal: 0 });
});

test('a refund through the payment gateway leaves the till unchanged', async () => {
  const shop = await createStockedShop(spa);
  const order = await shop.placeOrder({ payMethod: 'card' });
  await sendConfirmation(server, {
    reference: getPaymentReference(order),
    status: 'paid',
    amountVnd: 200_000,
  });
  await shop.advanceOrder(order);

  await spa.partner.call('refundOrder', {
    ...REFUND,
    id: order.id,
    lines: shop.buildOrder().lines,
    restock: true,
  });
  expect((await getTillDay(spa)).netVnd).toEqual({ cash: 0, transfer: 0, terminal: 0 });
});
