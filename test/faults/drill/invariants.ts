import type pg from 'pg';
import { runEntryPoint } from '@/test/support/production-server';
import type { Operation } from './retrying-client';
import { EXPECTED_REFUSALS } from './scenarios';

const getRecordId = ({ body }) => body.id;
const getStatusKey = ({ input }) => `${input.id} ${input.status}`;

/** For each route, the key of an acknowledged write, and a query with that key once per stored write. */
const WRITES = {
  createAppointment: { getKey: getRecordId, query: 'select id from appointments' },
  rescheduleAppointment: {
    getKey: getRecordId,
    query: "select appointment_id from appointment_events where type = 'moved'",
  },
  setAppointmentStatus: {
    getKey: getStatusKey,
    query: `select appointment_id, type from appointment_events
      where type in ('in_service', 'completed', 'cancelled')`,
  },
  createOrder: {
    getKey: getRecordId,
    // A request refused with `payment_unavailable` leaves an order that the system cancelled.
    query: `select id from orders where not is_counter_sale
      except select order_id from order_events where type = 'cancelled' and by_user_id is null`,
  },
  setOrderStatus: {
    getKey: getStatusKey,
    query: `select order_id, type from order_events join orders on orders.id = order_id
      where type in ('packed', 'ready', 'done', 'cancelled') and by_user_id is not null and not is_counter_sale`,
  },
  confirmPayment: {
    getKey: ({ input }) => input.reference,
    query: `select card_payments.id from card_payments join order_events using (order_id)
      where type = 'paid' and status <> 'pending'`,
  },
  createBill: { getKey: getRecordId, query: 'select id from bills' },
  createStockMove: { getKey: getRecordId, query: 'select id from stock_moves where ref_id is null' },
  adjustPoints: {
    getKey: ({ input }) => `${input.note} ${input.delta}`,
    query: "select note, delta from point_entries where reason = 'adjust'",
  },
  createLeaveRequest: { getKey: getRecordId, query: 'select id from leave_requests' },
  setLeaveRequestStatus: {
    getKey: getStatusKey,
    query: "select id, status from leave_requests where status <> 'pending'",
  },
};

const LOST_CONNECTION_PATTERN = /57P01|ECONNRESET|EPIPE|Connection terminated|not queryable/;

export async function listStoredWrites(pool: pg.Pool): Promise<string[]> {
  const writes = [];
  for (const [name, { query }] of Object.entries(WRITES)) {
    const { rows } = await pool.query({ text: query, rowMode: 'array' });
    writes.push(...rows.map((columns) => `${name} ${columns.join(' ')}`));
  }
  return writes;
}

export function listAcknowledgedWrites(operations: Operation[]): string[] {
  return operations
    .filter(({ name, status }) => status < 400 && WRITES[name])
    .map((operation) => `${operation.name} ${WRITES[operation.name].getKey(operation)}`);
}

export function findWriteMismatches(expectedWrites: string[], storedWrites: string[]): string[] {
  const surplusCounts = new Map<string, number>();
  for (const write of storedWrites) surplusCounts.set(write, (surplusCounts.get(write) ?? 0) + 1);
  for (const write of expectedWrites) surplusCounts.set(write, (surplusCounts.get(write) ?? 0) - 1);
  return [...surplusCounts]
    .filter(([, surplusCount]) => surplusCount !== 0)
    .map(
      ([write, surplusCount]) =>
        `${surplusCount < 0 ? 'Lost' : 'Repeated or unacknowledged'} write: ${write}`,
    );
}

export async function findDoubleBookings(pool: pg.Pool): Promise<string[]> {
  const { rows } = await pool.query(`
    select a.id, b.id as other_id from appointments a join appointments b using (therapist_id)
    where a.id < b.id and a.start_at < b.end_at and b.start_at < a.end_at
      and a.status <> 'cancelled' and b.status <> 'cancelled'`);
  return rows.map((row) => `Double booking: appointments ${row.id} and ${row.other_id}`);
}

/** The gateway must have refunded exactly the paid orders that were cancelled, and each order must say so. */
export async function findRefundMismatches(pool: pg.Pool, refundedVndByReference: Map<string, number>) {
  const { rows } = await pool.query(`
    select payment.id, payment.amount_vnd, orders.pay_status
    from card_payments payment join orders on orders.id = payment.order_id
    where orders.status = 'cancelled' and payment.status <> 'pending'`);
  return findWriteMismatches(
    rows.map((row) => `refund ${row.id} ${row.amount_vnd} ${row.pay_status}`),
    [...refundedVndByReference].map(([reference, amountVnd]) => `refund ${reference} ${amountVnd} refunded`),
  );
}

export async function findVerifyFailures(environment: object): Promise<string[]> {
  const { exitCode, output } = await runEntryPoint('admin', ['verify'], environment);
  return exitCode === 0 ? [] : [`admin verify: ${output}`];
}

export function findUnexpectedRefusals(operations: Operation[]): string[] {
  return operations
    .filter(({ name, status, body }) => status >= 400 && !EXPECTED_REFUSALS[name]?.includes(body.code))
    .map(({ name, body }) => `Unexpected refusal of ${name}: ${JSON.stringify(body)}`);
}

/** Only a cut connection may cause a 500. A deadlock that reached a user shows here with its code 40P01. */
export function findUnexpectedServerErrors(logLines: string[]): string[] {
  return logLines
    .filter((line) => line.includes('"request failed"') && !LOST_CONNECTION_PATTERN.test(line))
    .map((line) => `Unexpected server error: ${line}`);
}
