import type { Order } from '@/contract/routes/orders';
import type { PayMethod } from '@/contract/rules/order-status';
import type { Transaction } from '@/server/db/database';
import { sql, toInsertValues } from '@/server/db/sql';
import { linkCustomerToBranch } from '../people/branch-customers';
import { lockActiveUser } from '../people/users';
import { changePoints } from '../points/ledger';
import { reserveStock } from '../stock/ledger';
import { notifyDeskOfOrder, recordOrderEvent } from './events';
import { toPointSource } from './ledger-sources';
import { getOrder } from './queries';
import { assertExpectedTotal, assertInStock, quoteOrder, type QuoteRequest } from './quote';

interface NewOrder extends QuoteRequest {
  payMethod: PayMethod;
  /** Omitted for pickup. */
  delivery?: { addressText: string; recipientName?: string; recipientPhone?: string };
  /** Set for a sale at the till. `sellerId` earns the commission. */
  counterSale?: { sellerId: string | null };
  expectedTotalVnd?: number;
  byUserId: string;
}

/** Creates a `placed` order, spends its points and reserves its stock. */
export async function placeOrder(tx: Transaction, newOrder: NewOrder): Promise<Order> {
  const { customerId, branchId, delivery, counterSale, byUserId } = newOrder;
  await lockActiveUser(tx, customerId);
  const quote = await quoteOrder(tx, newOrder);
  assertInStock(quote);
  assertExpectedTotal(quote, newOrder.expectedTotalVnd);

  const { lines, subtotalVnd, discountVnd, pointsUsed, totalVnd } = quote;
  const values = toInsertValues({
    customerId,
    branchId,
    fulfilment: delivery ? 'delivery' : 'pickup',
    ...delivery,
    subtotalVnd,
    discountVnd,
    pointsUsed,
    totalVnd,
    // A provider cannot charge 0, so a free order does not wait for a card payment.
    payMethod: totalVnd === 0 ? 'cash' : newOrder.payMethod,
    isCounterSale: counterSale !== undefined,
    ...counterSale,
    createdAt: tx.now,
  });
  const { orderId } = await tx.queryRow<{ orderId: string }>(sql`
    with new_order as (insert into orders ${values} returning id)
    insert into order_lines (order_id, product_id, qty, unit_price_vnd, line_number)
    select new_order.id, line.*
    from new_order, unnest(
      ${lines.map((line) => line.productId)}::uuid[],
      ${lines.map((line) => line.qty)}::integer[],
      ${lines.map((line) => line.unitPriceVnd)}::bigint[]) with ordinality line
    returning order_id`);

  const order = await getOrder(tx, orderId);
  if (pointsUsed > 0) await changePoints(tx, { ...toPointSource(order), reason: 'redeem' }, -pointsUsed);
  await linkCustomerToBranch(tx, customerId, branchId);
  recordOrderEvent(tx, order, 'placed', byUserId);
  if (order.payMethod === 'cash' && !counterSale) await notifyDeskOfOrder(tx, order);
  // Last, so that the locks on the contended stock rows are held briefly.
  await reserveStock(tx, branchId, lines);
  return order;
}
