import { ApiError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { Order } from '@/contract/routes/orders';
import type { ReturnTarget } from '@/contract/routes/payments';
import { getPaymentDeadline, hasReceivedPayment, isAwaitingCardPayment } from '@/contract/rules/order-status';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import type { Services } from '@/server/services';
import { lockUser } from '../people/users';
import { requestSurplusRefund } from './card-refunds';
import { markOrderStale, notifyDeskOfOrder, recordOrderEvent } from './events';
import { callProvider } from './provider';
import { lockOrder } from './queries';

// The `scheme` of app.json.
const APP_LINK_PREFIX = 'senlam://';

interface CardPayment {
  orderId: string;
  amountVnd: number;
  status: 'pending' | 'failed' | 'paid' | 'refunding' | 'refunded';
  checkoutUrl: string | null;
}

const SELECT_PAYMENTS = sql`select order_id, amount_vnd, status, checkout_url from card_payments`;

/** Returns the reference of a new attempt to pay `order`, which comes from `lockOrder`. */
export async function createPaymentAttempt(tx: Transaction, order: Order): Promise<string> {
  if (!isAwaitingCardPayment(order) || tx.now >= getPaymentDeadline(order)) {
    throw new ApiError('order_not_payable');
  }
  const { id } = await tx.queryRow<{ id: string }>(sql`
    insert into card_payments (order_id, amount_vnd, created_at) values (${order.id}, ${order.totalVnd}, ${tx.now})
    returning id`);
  return id;
}

/** Registers a committed attempt with the provider, once, and returns the URL of its payment page. */
export async function requestCheckoutUrl(
  services: Services,
  reference: string,
  returnTo: ReturnTarget,
): Promise<string> {
  const { database, settings } = services;
  const payment = await database.getReader().queryRow<
    CardPayment & Pick<Order, 'customerId' | 'branchId'>
  >(sql`
    select payment.*, o.customer_id, o.branch_id
    from (${SELECT_PAYMENTS} where id = ${reference}) payment join orders o on o.id = payment.order_id`);
  if (payment.checkoutUrl) return payment.checkoutUrl;

  const linkPrefix = returnTo === 'app' ? APP_LINK_PREFIX : `${settings.PUBLIC_URL}/app/`;
  const { checkoutUrl } = await callProvider(services, (provider) =>
    provider.createPayment({
      reference,
      amountVnd: payment.amountVnd,
      returnUrl: `${linkPrefix}orders/${payment.orderId}`,
      callbackUrl: `${settings.PUBLIC_URL}/payments/callback`,
    }),
  );
  await database.runTransaction(async (tx) => {
    lockUser(tx, payment.customerId);
    tx.send(sql`update card_payments set checkout_url = ${checkoutUrl} where id = ${reference}`);
    tx.send(
      sql`update orders set pay_status = 'unpaid' where id = ${payment.orderId} and pay_status = 'failed'`,
    );
    markOrderStale(tx, payment);
  });
  return checkoutUrl;
}

function recordPaymentFailure(tx: Transaction, order: Order, reference: string): void {
  tx.send(sql`update card_payments set status = 'failed' where id = ${reference}`);
  if (!isAwaitingCardPayment(order)) return;
  tx.send(sql`update orders set pay_status = 'failed' where id = ${order.id}`);
  recordOrderEvent(tx, order, 'payment_failed', null);
}

async function recordPaymentSuccess(tx: Transaction, order: Order, reference: string): Promise<void> {
  if (!hasReceivedPayment(order.payStatus)) {
    tx.send(sql`update orders set pay_status = 'paid' where id = ${order.id}`);
    recordOrderEvent(tx, order, 'paid', null);
  }
  if (isAwaitingCardPayment(order)) {
    tx.send(sql`update card_payments set status = 'paid' where id = ${reference}`);
    await notifyDeskOfOrder(tx, order);
  } else {
    requestSurplusRefund(tx, order.id, reference);
    markOrderStale(tx, order);
  }
}

/** Confirmations can arrive twice, late and out of order. Success wins over failure. */
export async function applyPaymentConfirmation(
  tx: Transaction,
  { reference, status, amountVnd }: ParsedInput<'confirmPayment'>,
): Promise<void> {
  const selectPayment = sql`${SELECT_PAYMENTS} where id = ${reference}`;
  const { orderId } = await tx.queryRow<CardPayment>(selectPayment);
  const order = await lockOrder(tx, orderId);
  // Read again under the lock, since a concurrent confirmation may have changed the status.
  const payment = await tx.queryRow<CardPayment>(selectPayment);
  if (status === 'failed') {
    if (payment.status === 'pending') recordPaymentFailure(tx, order, reference);
    return;
  }
  if (amountVnd !== payment.amountVnd) throw new ApiError('wrong_payment_amount');
  if (payment.status === 'pending' || payment.status === 'failed')
    await recordPaymentSuccess(tx, order, reference);
}
