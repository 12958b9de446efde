import { randomUUID } from 'node:crypto';
import { listRemainingSteps } from '@/contract/rules/order-status';
import { addDays, addMinutes, toLocalDate } from '@/contract/rules/time';
import { buildLeaveRequest } from '@/test/support/leave';
import { createPhone } from '@/test/support/test-server';
import { buildPaymentCallback } from '../support/faulty-gateways';

const ANONYMOUS = {};

const pickFutureDate = (random, maxDays) => addDays(toLocalDate(Date.now()), random.nextInteger(2, maxDays));

/** Every product, in either order, since opposite lock orders are what deadlocks. */
function pickLines({ random, products }) {
  const lines = products.map(({ id }) => ({ productId: id, qty: random.nextInteger(1, 2) }));
  return random.pickItem([lines, lines.toReversed()]);
}

function placeOrder(context, payMethod: string) {
  const { sendRequest, random, spa, customer } = context;
  return sendRequest(customer, 'createOrder', {
    branchId: spa.branchId,
    fulfilment: 'pickup',
    payMethod,
    lines: pickLines(context),
    usePoints: random.pickItem([true, false]),
  });
}

/** The customer cancels the order, or the desk takes it to `done`. */
async function finishOrder({ sendRequest, random, spa, customer }, order) {
  if (random.pickItem([true, false])) {
    await sendRequest(customer, 'setOrderStatus', { id: order.id, status: 'cancelled' });
    return;
  }
  for (const status of listRemainingSteps(order)) {
    await sendRequest(spa.receptionist, 'setOrderStatus', { id: order.id, status });
  }
}

async function bookAndMoveAppointment({ sendRequest, random, spa, customer }) {
  const booking = spa.buildBooking({
    customerId: customer.id,
    date: pickFutureDate(random, 8),
    time: `${random.nextInteger(10, 18)}:${random.pickItem(['00', '30'])}`,
    therapistId: random.pickItem([null, ...spa.therapists.map(({ id }) => id)]),
  });
  const appointment = await sendRequest(spa.receptionist, 'createAppointment', booking);
  if (!appointment) return;

  const { id } = appointment;
  const startAt = addMinutes(appointment.startAt, random.pickItem([-60, -30, 30, 60])).toISOString();
  await sendRequest(customer, 'rescheduleAppointment', { id, startAt });
  if (random.pickItem([true, true, false])) {
    await sendRequest(customer, 'setAppointmentStatus', { id, status: 'cancelled' });
  }
}

/** Completes a visit, while any is left, and bills it together with counter products. */
async function completeAndBillVisit(context) {
  const { sendRequest, spa, customer } = context;
  const visit = spa.checkedInVisits.pop();
  if (visit) {
    await sendRequest(spa.receptionist, 'setAppointmentStatus', { id: visit.id, status: 'in_service' });
    await sendRequest(spa.receptionist, 'setAppointmentStatus', { id: visit.id, status: 'completed' });
  }
  const contents = {
    branchId: spa.branchId,
    customerId: visit?.customerId ?? customer.id,
    appointmentIds: visit ? [visit.id] : [],
    lines: pickLines(context),
  };
  const quote = await sendRequest(spa.receptionist, 'quoteBill', contents);
  if (!quote) return;
  const payments = [{ method: 'cash', amountVnd: quote.totalVnd }];
  await sendRequest(spa.receptionist, 'createBill', { ...contents, payments });
}

async function orderWithCash(context) {
  const order = await placeOrder(context, 'cash');
  if (order) await finishOrder(context, order);
}

async function orderWithCard(context) {
  const order = await placeOrder(context, 'card');
  if (!order?.checkoutUrl) return;
  const { input, headers } = buildPaymentCallback(order);
  await context.sendRequest(ANONYMOUS, 'confirmPayment', input, headers);
  await finishOrder(context, order);
}

async function moveStock({ sendRequest, random, spa, branches, products }) {
  const { branchId, admin } = spa;
  const stockKey = { branchId, productId: random.pickItem(products).id };
  const toBranchId = branches.find((branch) => branch !== spa).branchId;
  await sendRequest(admin, 'createStockMove', { ...stockKey, type: 'in', qty: 12, unitCostVnd: 90_000 });
  await sendRequest(admin, 'createStockMove', { ...stockKey, type: 'transfer', qty: 3, toBranchId });
  await sendRequest(admin, 'createStockMove', { ...stockKey, type: 'out', qty: 1 });
}

async function adjustPoints({ sendRequest, random, spa, customer }) {
  await sendRequest(spa.partner, 'adjustPoints', {
    id: customer.id,
    branchId: spa.branchId,
    delta: random.pickItem([50, 20, -30]),
    note: randomUUID(),
  });
}

async function requestAndDecideLeave({ sendRequest, random, spa }) {
  const input = buildLeaveRequest({ type: 'unpaid', startDate: pickFutureDate(random, 200) });
  const leave = await sendRequest(random.pickItem(spa.therapists), 'createLeaveRequest', input);
  if (!leave) return;
  const status = random.pickItem(['approved', 'rejected']);
  await sendRequest(spa.partner, 'setLeaveRequestStatus', { id: leave.id, status });
}

async function requestSignInCode({ sendRequest }) {
  await sendRequest(ANONYMOUS, 'requestCode', { phone: createPhone() });
}

export const SCENARIOS = [
  bookAndMoveAppointment,
  completeAndBillVisit,
  orderWithCash,
  orderWithCard,
  moveStock,
  adjustPoints,
  requestAndDecideLeave,
  requestSignInCode,
];

/** The refusals that the scenarios can meet, by route. Any other one means that a fault changed an answer. */
export const EXPECTED_REFUSALS = {
  createAppointment: ['slot_taken', 'too_many_appointments'],
  rescheduleAppointment: ['slot_taken'],
  createOrder: ['not_enough_stock', 'payment_unavailable'],
  quoteBill: ['not_enough_stock'],
  createBill: ['not_enough_stock'],
  createStockMove: ['not_enough_stock'],
  adjustPoints: ['not_enough_points'],
  createLeaveRequest: ['leave_overlaps', 'no_working_days'],
  requestCode: ['sms_unavailable', 'too_many_requests'],
};
