import type { Order } from '@/contract/routes/orders';
import type { Db, Transaction } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { lockUser } from '../people/users';

/** The SQL form of `isAwaitingCardPayment`, on the alias `o`. */
export const IS_AWAITING_PAYMENT = sql`
  o.status = 'placed' and o.pay_method = 'card' and o.pay_status in ('unpaid', 'failed')`;

/** On the alias `payment`: the provider has refused or missed the refund at least once. */
export const IS_REFUND_STUCK = sql`payment.status = 'refunding' and payment.refund_failure_count > 0`;

/** Selects from the alias `o`. */
export const SELECT_ORDERS = sql`
  select o.id, o.code, o.customer_id, o.branch_id, o.fulfilment, o.address_text, o.subtotal_vnd, o.discount_vnd,
    o.points_used, o.total_vnd, o.refunded_vnd, o.pay_method, o.pay_status, o.status, o.is_counter_sale,
    o.created_at, u.name as customer_name,
    coalesce(o.recipient_name, u.name) as recipient_name, coalesce(o.recipient_phone, u.phone) as recipient_phone,
    b.name as branch_name, b.address_text as branch_address, b.phone as branch_phone,
    (select json_agg(json_build_object(
        'productId', p.id, 'productName', p.name, 'imageUrl', p.image_url,
        'qty', line.qty, 'unitPriceVnd', line.unit_price_vnd, 'refundedQty', line.refunded_qty
      ) order by line.line_number)
      from order_lines line join products p on p.id = line.product_id where line.order_id = o.id) as lines,
    card.*
  from orders o
  join users u on u.id = o.customer_id
  join branches b on b.id = o.branch_id
  cross join lateral (
    select coalesce(bool_or(payment.status = 'paid'), false) as can_refund_to_card,
      coalesce(bool_or(${IS_REFUND_STUCK}), false) as is_refund_stuck,
      coalesce(sum(payment.refund_vnd) filter (where payment.status = 'refunding'), 0) as pending_refund_vnd,
      (array_agg(payment.checkout_url order by payment.id desc)
        filter (where payment.status = 'pending' and payment.checkout_url is not null and ${IS_AWAITING_PAYMENT})
      )[1] as checkout_url
    from card_payments payment where payment.order_id = o.id) card`;

/** An order is visible to its customer and to the branches of `scope`. */
function matchVisibleOrder(scope: Scope, id: string): Sql {
  return sql`o.id = ${id} and (o.customer_id = ${scope.userId} or ${scope.matchBranch(sql`o.branch_id`)})`;
}

export function getVisibleOrder(db: Db, scope: Scope, id: string): Promise<Order> {
  return db.queryRow(sql`${SELECT_ORDERS} where ${matchVisibleOrder(scope, id)}`);
}

/** Applies no scope: for a record that the caller was already allowed to change. */
export function getOrder(db: Db, id: string): Promise<Order> {
  return db.queryRow(sql`${SELECT_ORDERS} where o.id = ${id}`);
}

/** Takes the customer's lock, which every writer of an order or its payments holds. Applies no scope. */
export function lockOrder(tx: Transaction, id: string): Promise<Order> {
  lockUser(tx, sql`(select customer_id from orders where id = ${id})`);
  return getOrder(tx, id);
}

/** As `lockOrder`, within `scope`. */
export function lockVisibleOrder(tx: Transaction, scope: Scope, id: string): Promise<Order> {
  lockUser(tx, sql`(select customer_id from orders o where ${matchVisibleOrder(scope, id)})`);
  return getVisibleOrder(tx, scope, id);
}
