import { ApiError } from '@/contract/api-error';
import type { Order } from '@/contract/routes/orders';
import { calculateRefund } from '@/contract/rules/order-totals';
import { mergeStockLines, type StockLine } from '@/contract/rules/stock';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { restoreRedeemedPoints } from '../points/ledger';
import { returnStock } from '../stock/ledger';
import { markRefundedIfSettled, requestOrderRefund } from './card-refunds';
import { settleOrderCharge } from './charge';
import { recordOrderEvent } from './events';
import { toMoveSource, toPointSource } from './ledger-sources';
import { lockOrder } from './queries';
import { toRequestedLinesTable } from './quote';

interface LineRefund {
  orderId: string;
  lines: readonly StockLine[];
  /** True when the goods can be sold again. */
  restock: boolean;
  byUserId: string;
}

function assertRefundable(order: Order, lines: readonly StockLine[]): void {
  if (order.status !== 'done') throw new ApiError('invalid_transition');
  for (const { productId, qty } of lines) {
    const orderLine = order.lines.find((line) => line.productId === productId);
    const refundableQty = orderLine ? orderLine.qty - orderLine.refundedQty : 0;
    if (qty > refundableQty) throw new ApiError('refund_exceeds_order', { productId, refundableQty });
  }
}

/**
 * Reverses the income, points and commission of returned lines. The caller checks the scope and writes the
 * audit entry. The provider ignores a second refund of one payment, so only a card order's first refund goes
 * to the card; when `isRefundedToCard` is false, the branch pays `amountVnd` out itself.
 */
export async function refundOrderLines(
  tx: Transaction,
  { orderId, restock, byUserId, ...refund }: LineRefund,
): Promise<{ amountVnd: number; isRefundedToCard: boolean }> {
  const order = await lockOrder(tx, orderId);
  const lines = mergeStockLines(refund.lines);
  assertRefundable(order, lines);

  const { amountVnd, points } = calculateRefund(order, lines);
  tx.send(sql`
    with refunded_line as (
      update order_lines line set refunded_qty = line.refunded_qty + requested.qty
      from ${toRequestedLinesTable(lines)}
      where line.order_id = ${orderId} and line.product_id = requested.product_id)
    update orders set refunded_vnd = refunded_vnd + ${amountVnd}, restored_points = restored_points + ${points}
    where id = ${orderId}`);

  if (points > 0) await restoreRedeemedPoints(tx, { ...toPointSource(order), reason: 'redeem' }, points);
  const previousVnd = order.totalVnd - order.refundedVnd;
  await Promise.all([
    settleOrderCharge(tx, order, { previousVnd, currentVnd: previousVnd - amountVnd }, byUserId),
    restock && returnStock(tx, toMoveSource(order, byUserId), lines),
  ]);

  const isRefundedToCard = order.canRefundToCard && amountVnd > 0;
  if (isRefundedToCard) requestOrderRefund(tx, orderId, amountVnd);
  markRefundedIfSettled(tx, orderId);
  recordOrderEvent(tx, order, 'returned', byUserId);
  return { amountVnd, isRefundedToCard };
}
