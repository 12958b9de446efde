import { ApiError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { Order, OrderQuote } from '@/contract/routes/orders';
import { checkOrderTransition, isOrderOpen, ORDER_STATUSES } from '@/contract/rules/order-status';
import { calculateOrderTotals } from '@/contract/rules/order-totals';
import { mergeStockLines } from '@/contract/rules/stock';
import type { HandlerContext, Handlers } from '../handler';
import { filterByScope, filterRecords, getRecord, insertRecord, toPage } from '../records';
import type { Store } from '../store';
import { postIncome } from './finance';
import { earnPoints, getPointsBalance, postPoints } from './points';
import { assertAvailable, getStockLevel, postStockMove } from './stock';

function quoteOrder({ store, scope, input }: HandlerContext<ParsedInput<'quoteOrder'>>): OrderQuote {
  const lines = mergeStockLines(input.lines).map((line) => {
    if (!input.allowShortages) assertAvailable(store, input.branchId, line);
    const { name, imageUrl, priceVnd, available } = getStockLevel(store, input.branchId, line.productId);
    return {
      ...line,
      productName: name,
      imageUrl,
      unitPriceVnd: priceVnd,
      available: available < line.qty ? available : null,
    };
  });
  const pointsBalance = getPointsBalance(store, scope.userId);
  const spendablePoints = input.usePoints ? pointsBalance : 0;
  return { ...calculateOrderTotals(lines, { discountVnd: 0, spendablePoints }), lines, pointsBalance };
}

function getVisibleOrder({ store, scope, input }: HandlerContext<{ id: string }>) {
  return getRecord(
    store.orders,
    input.id,
    (order) => order.customerId === scope.userId || scope.hasBranch(order.branchId),
  );
}

function completeOrder(store: Store, order: Order, byUserId: string): void {
  const { id: refId, branchId } = order;
  for (const { productId, qty } of order.lines)
    postStockMove(store, { branchId, productId, type: 'sale', qty, delta: -qty, refId, byUserId });
  order.payStatus = 'paid';
  earnPoints(store, 'order', order, order.totalVnd);
  postIncome(store, 'order', order, order.totalVnd);
}

/** Like a real server without a payment provider, the fake takes cash orders only. */
export const orderHandlers: Handlers = {
  quoteOrder,

  getCheckoutOptions({ store, input }) {
    const branches = store.branches.map((branch) => ({
      ...branch,
      hasAllProducts: input.lines.every(
        ({ productId, qty }) => getStockLevel(store, branch.id, productId).available >= qty,
      ),
    }));
    return { branches, proposedBranchId: branches[0]?.id ?? null, payMethods: ['cash'] };
  },

  createOrder(context) {
    const { store, scope, input } = context;
    if (input.payMethod === 'card') throw new ApiError('card_not_offered');
    const quote = quoteOrder(context);
    const customer = getRecord(store.users, scope.userId);
    const branch = getRecord(store.branches, input.branchId);
    const order = insertRecord(store.orders, {
      ...quote,
      code: `SL${store.orders.length + 1}`,
      customerId: customer.id,
      customerName: customer.name,
      branchId: branch.id,
      branchName: branch.name,
      branchAddress: branch.addressText,
      branchPhone: branch.phone,
      fulfilment: input.fulfilment,
      addressText: input.addressText ?? null,
      recipientName: input.recipientName ?? customer.name,
      recipientPhone: input.recipientPhone ?? customer.phone,
      lines: quote.lines.map((line) => ({ ...line, refundedQty: 0 })),
      status: 'placed',
      payMethod: 'cash',
      payStatus: 'unpaid',
      checkoutUrl: null,
      refundedVnd: 0,
      canRefundToCard: false,
      pendingRefundVnd: 0,
      isRefundStuck: false,
      isCounterSale: false,
      createdAt: store.timestamp,
      timeline: [{ type: 'placed', at: store.timestamp }],
    });
    postPoints(store, 'redeem', order, -order.pointsUsed);
    return order;
  },

  setOrderStatus(context) {
    const { store, scope, input } = context;
    const order = getVisibleOrder(context);
    const refusal = checkOrderTransition(
      order,
      input.status,
      scope.hasBranch(order.branchId) ? 'desk' : 'customer',
    );
    if (refusal) throw new ApiError(refusal);
    order.status = input.status;
    order.timeline.push({ type: input.status, at: store.timestamp });
    if (input.status === 'done') completeOrder(store, order, scope.userId);
    if (input.status === 'cancelled') postPoints(store, 'redeem', order, order.pointsUsed);
    return order;
  },

  getOrder: getVisibleOrder,

  getOrderCounts({ store, scope, input }) {
    const orders = filterByScope(store.orders, scope, input.branchId);
    const counts = ORDER_STATUSES.filter(isOrderOpen).map((status) => [
      status,
      filterRecords(orders, { status }).length,
    ]);
    return { byStatus: Object.fromEntries(counts), stuckRefundCount: 0 };
  },

  listMyOrders: ({ store, scope, input }) =>
    toPage(filterRecords(store.orders, { customerId: scope.userId }).toReversed(), input),

  listOrders({ store, scope, input }) {
    const { branchId, customerId, status } = input;
    const orders = filterRecords(filterByScope(store.orders, scope, branchId), { customerId, status });
    return toPage(orders.toReversed(), input);
  },
};
