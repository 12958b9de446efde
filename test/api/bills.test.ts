import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { countOutcomes } from '@/test/support/api-client';
import { createStaffedBranch } from '@/test/support/branch';
import { createCourse, createCoursePlan } from '@/test/support/courses';
import { createStockedShop } from '@/test/support/shop';
import { setUpServer } from '@/test/support/suite-server';
import { buildBill, getCommission, getMonthIncome, payBill, payVisit } from '@/test/support/till';

const server = setUpServer();

let spa;
beforeEach(async () => {
  spa = await createStaffedBranch(server);
});
afterEach(async () => expect(await server.findLedgerMismatches()).toEqual([]));

const sendBill = (fields, options) => spa.receptionist.send('createBill', buildBill(spa, fields), options);
const buildDiscount = (amountVnd) => ({ amountVnd, reason: 'Khách quen' });

async function listUnpaidVisitIds() {
  const { items } = await spa.receptionist.call('listUnpaidVisits', { branchId: spa.branchId });
  return items.map(({ id }) => id);
}

describe('a completed visit of 450,000', () => {
  let appointmentIds;
  beforeEach(async () => {
    appointmentIds = [(await spa.completeVisit(spa.customer, { therapistId: spa.therapist.id })).id];
  });

  test('is unpaid until it is on a bill', async () => {
    expect(await listUnpaidVisitIds()).toEqual(appointmentIds);
    await payBill(spa, { appointmentIds, cashVnd: 450_000 });
    expect(await listUnpaidVisitIds()).toEqual([]);
  });

  test('posts no second income when it is paid', async () => {
    await payBill(spa, { appointmentIds, cashVnd: 450_000 });
    expect(await getMonthIncome(spa)).toBe(450_000);
  });

  test.each([449_999, 450_001])('cannot be paid with %i', async (cashVnd) => {
    const { body } = await sendBill({ appointmentIds, cashVnd });
    expect(body).toMatchObject({ status: 409, code: 'payment_mismatch', totalVnd: 450_000 });
  });

  test('is paid once when three desks send it together', async () => {
    const replies = await Promise.all([1, 2, 3].map(() => sendBill({ appointmentIds, cashVnd: 450_000 })));
    expect(countOutcomes(replies)).toEqual({ 201: 1, already_paid: 2 });
  });

  test('gives the first bill to a retry', async () => {
    const options = { headers: { 'Idempotency-Key': 'bill-retry' } };
    const first = await sendBill({ appointmentIds, cashVnd: 450_000 }, options);
    const retry = await sendBill({ appointmentIds, cashVnd: 450_000 }, options);
    expect(retry).toMatchObject({ status: 201, body: first.body });
  });

  test('is charged once when its id is sent twice', async () => {
    const bill = await payBill(spa, {
      appointmentIds: [...appointmentIds, ...appointmentIds],
      cashVnd: 450_000,
    });
    expect(bill.lines).toHaveLength(1);
  });

  test('keeps each tender of a split on the receipt', async () => {
    const payments = [
      { method: 'transfer', amountVnd: 300_000 },
      { method: 'cash', amountVnd: 150_000 },
    ];
    const { id } = await payBill(spa, { appointmentIds, payments });
    expect((await spa.customer.call('getBill', { id })).payments).toEqual(payments);
  });

  test("cannot go on another customer's bill", async () => {
    expect((await sendBill({ appointmentIds, customerId: spa.investor.id, cashVnd: 450_000 })).status).toBe(
      404,
    );
  });

  test('earns income, points and commission on its discounted price', async () => {
    await payBill(spa, { appointmentIds, discount: buildDiscount(50_000), cashVnd: 400_000 });
    expect(await getMonthIncome(spa)).toBe(400_000);
    expect((await spa.customer.call('getMyPoints')).balance).toBe(40);
    expect(await getCommission(spa, spa.therapist)).toBe(40_000);
  });

  test('cannot be discounted without a reason', async () => {
    const { body } = await sendBill({
      appointmentIds,
      discount: { amountVnd: 50_000, reason: ' ' },
      cashVnd: 400_000,
    });
    expect(body.issues).toEqual([{ field: 'discount.reason', code: 'required' }]);
  });

  test('cannot be discounted below zero', async () => {
    const { body } = await sendBill({ appointmentIds, discount: buildDiscount(450_001) });
    expect(body.code).toBe('discount_exceeds_subtotal');
  });

  test('needs no tender when it is fully discounted', async () => {
    const bill = await payBill(spa, { appointmentIds, discount: buildDiscount(450_000), payments: [] });
    expect(bill.totalVnd).toBe(0);
  });
});

describe('two products of 200,000 at the counter', () => {
  let shop, lines;
  beforeEach(async () => {
    shop = await createStockedShop(spa);
    lines = [{ productId: shop.product.id, qty: 2 }];
  });

  test('are a done cash order, whatever the tender', async () => {
    const { orderId } = await payBill(spa, { lines, payments: [{ method: 'terminal', amountVnd: 400_000 }] });
    expect(await shop.getOrder({ id: orderId })).toMatchObject({
      status: 'done',
      payMethod: 'cash',
      payStatus: 'paid',
    });
  });

  test('leave the stock', async () => {
    await payBill(spa, { lines, cashVnd: 400_000 });
    expect(await shop.getStock()).toMatchObject({ quantity: 8, reserved: 0 });
  });

  test('are refused when only one is left', async () => {
    await shop.moveStock('out', 9);
    expect((await sendBill({ lines, cashVnd: 400_000 })).body).toMatchObject({
      code: 'not_enough_stock',
      available: 1,
    });
  });

  test('take points for half of their own price, and none for a visit on the same bill', async () => {
    await shop.addPoints(5_000);
    const appointmentIds = [(await spa.completeVisit()).id];
    const bill = await payBill(spa, { appointmentIds, lines, usePoints: true, cashVnd: 650_000 });
    expect(bill.pointsUsed).toBe(2_000);
  });

  test('earn the named seller a commission', async () => {
    const seller = await spa.hireEmployee({ productCommissionPct: 5 });
    await payBill(spa, { lines, sellerId: seller.id, cashVnd: 400_000 });
    expect(await getCommission(spa, seller)).toBe(20_000);
  });

  test('cannot be credited to someone who does not work at the branch', async () => {
    const { body } = await sendBill({ lines, sellerId: spa.investor.id, cashVnd: 400_000 });
    expect(body.issues).toEqual([{ field: 'sellerId', code: 'invalid' }]);
  });
});

describe('a course', () => {
  test('is sold at its discounted price', async () => {
    const plan = await createCoursePlan(spa);
    await payBill(spa, { coursePlanIds: [plan.id], discount: buildDiscount(100_000), cashVnd: 900_000 });
    expect((await spa.customer.call('listMyCourses')).items).toMatchObject([
      { sessionsLeft: 3, priceVnd: 900_000 },
    ]);
  });

  test('leaves no unpaid visit', async () => {
    await spa.completeVisit(spa.customer, { courseId: await createCourse(spa) });
    expect(await listUnpaidVisitIds()).toEqual([]);
  });

  test('cannot have a session paid again', async () => {
    const visit = await spa.completeVisit(spa.customer, { courseId: await createCourse(spa) });
    expect((await sendBill({ appointmentIds: [visit.id], cashVnd: 333_333 })).body.code).toBe('already_paid');
  });
});

test('a visit cannot be paid before it is completed', async () => {
  const { id } = await spa.customer.call('createAppointment', spa.buildBooking());
  expect((await sendBill({ appointmentIds: [id], cashVnd: 450_000 })).body.code).toBe('visit_not_completed');
});

test('an empty bill is refused', async () => {
  expect((await sendBill({})).status).toBe(400);
});

test('the customer is told of their receipt', async () => {
  const bill = await payVisit(spa);
  const { items } = await spa.customer.call('listNotifications');
  expect(items).toContainEqual(expect.objectContaining({ kind: 'bill', refId: bill.id }));
});

test.each([
  ['bill payments', 'update till_entries set amount_vnd = amount_vnd + $1 where bill_id = $2'],
  ['bill lines', 'update bill_lines set unit_price_vnd = unit_price_vnd + $1 where bill_id = $2'],
  ['bill charges', 'update appointments set price_vnd = price_vnd + $1 where bill_id = $2'],
])('verification finds a mismatch in %s', async (checkName, addToAmount) => {
  const { id } = await payVisit(spa);
  await server.database.pool.query(addToAmount, [1, id]);
  const mismatches = await server.findLedgerMismatches();
  await server.database.pool.query(addToAmount, [-1, id]);
  expect(mismatches).toContainEqual(expect.stringContaining(`Mismatch in ${checkName}`));
});

test('a deactivated branch sells no course', async () => {
  const plan = await createCoursePlan(spa);
  await spa.admin.call('updateBranch', { id: spa.branchId, active: false });
  const { body } = await sendBill({ coursePlanIds: [plan.id], cashVnd: 1_000_000 });
  expect(body.code).toBe('branch_not_selling');
});
