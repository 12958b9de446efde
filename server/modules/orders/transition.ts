import { ApiError } from '@/contract/api-error';
import type { Order } from '@/contract/routes/orders';
import { checkOrderTransition, type OrderActor, type OrderStatus } from '@/contract/rules/order-status';
import type { Transaction } from '@/server/db/database';
import { empty, sql } from '@/server/db/sql';
import { restoreRedeemedPoints } from '../points/ledger';
import { releaseStock, returnStock, sellStock } from '../stock/ledger';
import { requestOrderRefund } from './card-refunds';
import { settleOrderCharge } from './charge';
import { eraseDeliveryDetails } from './erase-delivery-details';
import { recordOrderEvent } from './events';
import { toMoveSource, toPointSource } from './ledger-sources';
import { getOrder, lockOrder } from './queries';

/** Gives back the stock, the redeemed points and the card payment. `order` is the state before cancelling. */
async function reverseOrder(tx: Transaction, order: Order, byUserId: string | null): Promise<void> {
  if (order.pointsUsed > 0) {
    await restoreRedeemedPoints(tx, { ...toPointSource(order), reason: 'redeem' }, order.pointsUsed);
  }
  if (order.canRefundToCard) requestOrderRefund(tx, order.id, order.totalVnd);
  if (order.status === 'shipped') await returnStock(tx, toMoveSource(order, byUserId), order.lines);
  else await releaseStock(tx, order.branchId, order.lines);
}

/** The one function that changes an order's status. `current` comes from `lockOrder` or `placeOrder`. */
export async function transitionOrder(
  tx: Transaction,
  current: Order,
  status: OrderStatus,
  { actor, userId }: { actor: OrderActor; userId: string | null },
): Promise<Order> {
  const refusal = checkOrderTransition(current, status, actor);
  // A repeated request succeeds and moves nothing a second time.
  if (current.status === status && refusal !== 'forbidden') return current;
  if (refusal) throw new ApiError(refusal);

  tx.send(sql`
    update orders set status = ${status} ${status === 'done' ? sql`, pay_status = 'paid', done_at = ${tx.now}` : empty}
    where id = ${current.id}`);

  const saleStatus = current.fulfilment === 'delivery' ? 'shipped' : 'done';
  if (status === saleStatus) await sellStock(tx, toMoveSource(current, userId), current.lines);
  if (status === 'done')
    await settleOrderCharge(tx, current, { previousVnd: 0, currentVnd: current.totalVnd }, userId);
  if (status === 'cancelled') await reverseOrder(tx, current, userId);

  const isCustomerDeleted = current.customerName === '';
  if (isCustomerDeleted) await eraseDeliveryDetails(tx, current.customerId);

  const order = await getOrder(tx, current.id);
  recordOrderEvent(tx, order, status, userId);
  return order;
}

/** Cancels an open order with no acting user, and requests the refund of its card payment. */
export async function cancelOrderAsSystem(tx: Transaction, id: string): Promise<Order> {
  return transitionOrder(tx, await lockOrder(tx, id), 'cancelled', { actor: 'system', userId: null });
}
