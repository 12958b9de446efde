import type { RouteOutput } from '@/contract/routes';
import type { Order, OrderEvent, ordersRoutes } from '@/contract/routes/orders';
import { isOrderOpen } from '@/contract/rules/order-status';
import { queryPage } from '@/server/db/pagination';
import { empty, matchOptional, sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { getVisibleOrder, IS_REFUND_STUCK, lockVisibleOrder, SELECT_ORDERS } from './queries';
import { transitionOrder } from './transition';

type OrderRoutes = Pick<
  typeof ordersRoutes,
  'listOrders' | 'getOrderCounts' | 'getOrder' | 'listMyOrders' | 'setOrderStatus'
>;

const HAS_STUCK_REFUND = sql`o.id in (select order_id from card_payments payment where ${IS_REFUND_STUCK})`;

export const orderHandlers: Handlers<OrderRoutes> = {
  listOrders({ db, scope, input }) {
    const query = sql`
      ${SELECT_ORDERS}
      where ${scope.matchBranch(sql`o.branch_id`, input.branchId)}
        and ${matchOptional(sql`o.customer_id`, input.customerId)} and ${matchOptional(sql`o.status`, input.status)}
        ${input.isRefundStuck ? sql`and ${HAS_STUCK_REFUND}` : empty}`;
    const isQueue = input.status && isOrderOpen(input.status);
    return queryPage<Order>(db, query, { ...input, sortBy: 'createdAt', order: isQueue ? 'asc' : 'desc' });
  },

  getOrderCounts({ db, scope, input }) {
    const isInScope = scope.matchBranch(sql`o.branch_id`, input.branchId);
    return db.queryRow<RouteOutput<'getOrderCounts'>>(sql`
      select coalesce(json_object_agg(status, order_count), '{}') as by_status,
        (select count(*) from orders o where ${isInScope} and ${HAS_STUCK_REFUND}) as stuck_refund_count
      from (
        select o.status, count(*) as order_count from orders o
        where ${isInScope} and o.status in ('placed', 'packed', 'shipped', 'ready') group by o.status) open_orders`);
  },

  async getOrder({ db, scope, input }) {
    const order = await getVisibleOrder(db, scope, input.id);
    const timeline = await db.queryRows<OrderEvent>(
      sql`select type, at from order_events where order_id = ${order.id} order by id`,
    );
    return { ...order, timeline };
  },

  listMyOrders: ({ db, scope, input }) =>
    queryPage<Order>(db, sql`${SELECT_ORDERS} where o.customer_id = ${scope.userId}`, {
      ...input,
      sortBy: 'createdAt',
      order: 'desc',
    }),

  async setOrderStatus({ tx, scope, input }) {
    const order = await lockVisibleOrder(tx, scope, input.id);
    const actor = scope.hasBranch(order.branchId) ? 'desk' : 'customer';
    return transitionOrder(tx, order, input.status, { actor, userId: scope.userId });
  },
};
