import { ApiError } from '@/contract/api-error';
import type { RouteOutput } from '@/contract/routes';
import type { ordersRoutes } from '@/contract/routes/orders';
import { proposeDeliveryBranch, proposePickupBranch } from '@/contract/rules/branch-proposal';
import { isAwaitingCardPayment } from '@/contract/rules/order-status';
import { toSinglePage } from '@/server/db/pagination';
import { sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { releaseIdempotencyKey } from '@/server/http/idempotency';
import { createPaymentAttempt, requestCheckoutUrl } from './card-payments';
import { placeOrder } from './place-order';
import { getOrder, lockOrder } from './queries';
import { assertExpectedTotal, assertInStock, quoteOrder, toRequestedLinesTable } from './quote';
import { cancelOrderAsSystem } from './transition';

type CheckoutRoutes = Pick<
  typeof ordersRoutes,
  'listProductCategories' | 'getCheckoutOptions' | 'quoteOrder' | 'createOrder'
>;

function needsCheckoutUrl(order: RouteOutput<'createOrder'>): boolean {
  return isAwaitingCardPayment(order) && !order.checkoutUrl;
}

export const checkoutHandlers: Handlers<CheckoutRoutes> = {
  async listProductCategories({ db }) {
    const categories = await db.queryRows<{ name: string; productCount: number }>(sql`
      select category as name, count(*) as product_count from products where active group by category`);
    return toSinglePage(categories.sort((first, second) => first.name.localeCompare(second.name, 'vi')));
  },

  getCheckoutOptions: {
    async handleManually({ db, scope, input, services }) {
      // The inner subquery runs once per line, so PostgreSQL reads only those products' levels.
      const selectShortBranchIds = sql`
        select unnest(array(
          select branch_id from branch_stock where product_id = requested.product_id and available < requested.qty))
        from ${toRequestedLinesTable(input.lines)}`;
      const branches = await db.queryRows<RouteOutput<'getCheckoutOptions'>['branches'][number]>(sql`
        select id, name, city, address_text, id not in (${selectShortBranchIds}) as has_all_products
        from branches where active order by city, search_name`);
      const latestLink = await db.findRow<{ branchId: string }>(sql`
        select branch_id from branch_customers where customer_id = ${scope.userId} order by created_at desc limit 1`);
      const proposedBranch = input.addressText
        ? proposeDeliveryBranch(branches, input.addressText)
        : proposePickupBranch(branches, latestLink?.branchId);
      return {
        branches,
        proposedBranchId: proposedBranch?.id ?? null,
        payMethods: services.payments ? ['cash', 'card'] : ['cash'],
      };
    },
  },

  quoteOrder: {
    async handleManually({ db, scope, input }) {
      const quote = await quoteOrder(db, { ...input, customerId: scope.userId });
      if (!input.allowShortages) assertInStock(quote);
      assertExpectedTotal(quote, input.expectedTotalVnd);
      return quote;
    },
  },

  createOrder: {
    async handleManually({ db, scope: { userId }, input, request, runTransaction, services }) {
      if (input.payMethod === 'card' && !services.payments) throw new ApiError('card_not_offered');
      const { fulfilment, addressText, recipientName, recipientPhone } = input;
      const delivery =
        fulfilment === 'delivery' && addressText ? { addressText, recipientName, recipientPhone } : undefined;
      const placedOrder = await runTransaction((tx) =>
        placeOrder(tx, { ...input, delivery, customerId: userId, byUserId: userId }),
      );
      if (placedOrder.payMethod === 'cash') return placedOrder;

      // On a retry `placedOrder` is the stored first result, which predates the payment.
      const order = await getOrder(db, placedOrder.id);
      if (!needsCheckoutUrl(order)) return order;
      const { database } = services;
      const reference = await database.runTransaction(async (tx) =>
        createPaymentAttempt(tx, await lockOrder(tx, order.id)),
      );
      try {
        return { ...order, checkoutUrl: await requestCheckoutUrl(services, reference, input.returnTo) };
      } catch (error) {
        // The order cannot be paid, so its stock and points are released at once.
        await database.runTransaction(async (tx) => {
          if (!needsCheckoutUrl(await lockOrder(tx, order.id))) return;
          await cancelOrderAsSystem(tx, order.id);
          releaseIdempotencyKey(tx, userId, request.headers);
        });
        throw error;
      }
    },
  },
};
