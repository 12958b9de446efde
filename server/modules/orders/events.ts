import { ACCESS } from '@/contract/access';
import type { Order, OrderEvent } from '@/contract/routes/orders';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { type NotificationTexts, sendNotification } from '../notifications/send-notification';
import { listBranchUserIds } from '../people/roles';
import { describeOrder, isOrderMessage } from './messages';
import { buildReceipt } from './receipt';

export function markOrderStale(tx: Transaction, order: Pick<Order, 'customerId' | 'branchId'>): void {
  tx.markStale(['orders'], { userIds: [order.customerId], branchId: order.branchId });
}

export function notifyCustomer(
  tx: Transaction,
  order: Order,
  texts: NotificationTexts,
  emailTexts?: NotificationTexts,
): void {
  sendNotification(tx, {
    userIds: [order.customerId],
    kind: 'order',
    refId: order.id,
    texts,
    emailTexts,
  });
}

/** Announces an order that the branch can start to pack. */
export async function notifyDeskOfOrder(tx: Transaction, order: Order): Promise<void> {
  const userIds = await listBranchUserIds(tx, order.branchId, ACCESS.desk);
  sendNotification(tx, {
    userIds,
    kind: 'order',
    refId: order.id,
    texts: describeOrder('to_pack', order),
  });
}

/** Writes the timeline row, refreshes open screens and notifies the customer, except of a counter sale. */
export function recordOrderEvent(
  tx: Transaction,
  order: Order,
  type: OrderEvent['type'],
  byUserId: string | null,
): void {
  tx.send(sql`
    insert into order_events (order_id, type, by_user_id, at) values (${order.id}, ${type}, ${byUserId}, ${tx.now})`);
  markOrderStale(tx, order);
  if (order.isCounterSale || !isOrderMessage(type)) return;
  const receipt = type === 'done' ? buildReceipt(order, tx.now) : undefined;
  notifyCustomer(tx, order, describeOrder(type, order), receipt);
}
