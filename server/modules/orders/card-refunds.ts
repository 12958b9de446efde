import { z } from 'zod';
import { idSchema } from '@/contract/schemas';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { enqueueJob, type Job } from '@/server/jobs/job';
import type { Services } from '@/server/services';
import { markOrderStale, notifyCustomer, recordOrderEvent } from './events';
import { describeCardRefund } from './messages';
import { callProvider } from './provider';
import { lockOrder } from './queries';

// The back-off levels out at about six hours, so this count keeps a refund retrying for years.
const MAX_REFUND_ATTEMPTS = 30_000;

interface PendingRefund {
  reference: string;
  orderId: string;
  amountVnd: number;
}

/** Sets `refunded` on a cancelled or fully returned order once the provider owes nothing more. */
export function markRefundedIfSettled(tx: Transaction, orderId: string): void {
  tx.send(sql`
    update orders o set pay_status = 'refunded'
    where o.id = ${orderId} and o.pay_status = 'paid'
      and (o.status = 'cancelled' or not exists (select 1 from order_lines where order_id = o.id and refunded_qty < qty))
      and not exists (select 1 from card_payments where order_id = o.id and status = 'refunding')`);
}

async function recordRefundSuccess(tx: Transaction, refund: PendingRefund): Promise<void> {
  const order = await lockOrder(tx, refund.orderId);
  const updatedCount = await tx.execute(sql`
    update card_payments set status = 'refunded' where id = ${refund.reference} and status = 'refunding'`);
  if (updatedCount === 0) return;

  markRefundedIfSettled(tx, order.id);
  recordOrderEvent(tx, order, 'refunded', null);
  notifyCustomer(tx, order, describeCardRefund(order, refund.amountVnd));
}

async function recordRefundFailure(tx: Transaction, refund: PendingRefund): Promise<void> {
  const order = await lockOrder(tx, refund.orderId);
  tx.send(sql`
    update card_payments set refund_failure_count = refund_failure_count + 1 where id = ${refund.reference}`);
  markOrderStale(tx, order);
}

/** Safe to run concurrently. Throws `payment_unavailable` when the provider does not accept a refund. */
export async function sendPendingRefunds(services: Services, orderId: string): Promise<void> {
  const { database } = services;
  const refunds = await database.getReader().queryRows<PendingRefund>(sql`
    select id as reference, order_id, refund_vnd as amount_vnd from card_payments
    where order_id = ${orderId} and status = 'refunding' order by refund_failure_count`);

  for (const refund of refunds) {
    const { reference, amountVnd } = refund;
    try {
      await callProvider(services, (provider) => provider.refundPayment({ reference, amountVnd }));
    } catch (error) {
      await database.runTransaction((tx) => recordRefundFailure(tx, refund));
      throw error;
    }
    await database.runTransaction((tx) => recordRefundSuccess(tx, refund));
  }
}

export const sendRefundsJob: Job<{ orderId: string }> = {
  name: 'send_card_refunds',
  payloadSchema: z.object({ orderId: idSchema }),
  maxAttempts: MAX_REFUND_ATTEMPTS,
  priority: 'high',
  run: ({ orderId }, services) => sendPendingRefunds(services, orderId),
};

/** Queues a refund of the payment that paid the order. Requires `order.canRefundToCard`. */
export function requestOrderRefund(tx: Transaction, orderId: string, amountVnd: number): void {
  tx.send(sql`
    update card_payments set status = 'refunding', refund_vnd = ${amountVnd}
    where order_id = ${orderId} and status = 'paid'`);
  enqueueJob(tx, sendRefundsJob, { orderId });
}

/** Queues the full refund of a payment that arrived after a cancellation or after another payment. */
export function requestSurplusRefund(tx: Transaction, orderId: string, reference: string): void {
  tx.send(
    sql`update card_payments set status = 'refunding', refund_vnd = amount_vnd where id = ${reference}`,
  );
  enqueueJob(tx, sendRefundsJob, { orderId });
}
