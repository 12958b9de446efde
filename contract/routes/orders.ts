import { z } from 'zod';
import { ACCESS } from '../access';
import { LIMITS } from '../limits';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import { FULFILMENTS, ORDER_STATUSES, PAY_METHODS, PAY_STATUSES } from '../rules/order-status';
import {
  addressTextSchema,
  createPageSchema,
  idInputSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pageInputSchema,
  phoneSchema,
  queryBooleanSchema,
} from '../schemas';
import { paymentsErrors, paymentsRoutes, returnTargetSchema } from './payments';

const statusSchema = z.enum(ORDER_STATUSES);

const orderLinesInputSchema = z
  .array(z.object({ productId: idSchema, qty: z.int().min(1).max(LIMITS.lineQuantity) }))
  .min(1)
  .max(LIMITS.orderLines);

const pricedLineSchema = z.object({
  productId: idSchema,
  productName: z.string(),
  imageUrl: z.string().nullable(),
  qty: z.int(),
  /** After the branch's best promotion. */
  unitPriceVnd: z.int(),
});
export type PricedLine = z.output<typeof pricedLineSchema>;

const totalsSchema = z.object({
  subtotalVnd: z.int(),
  /** Given at the till; 0 on an order from the shop. */
  discountVnd: z.int(),
  pointsUsed: z.int(),
  totalVnd: z.int(),
});

export const orderQuoteSchema = totalsSchema.extend({
  /** `available` is null unless it is less than `qty`. A deactivated product has none available. */
  lines: z.array(pricedLineSchema.extend({ available: z.int().nullable() })),
  pointsBalance: z.int(),
});
export type OrderQuote = z.output<typeof orderQuoteSchema>;

export const orderSchema = totalsSchema.extend({
  id: idSchema,
  code: z.string(),
  customerId: idSchema,
  /** Empty once the customer has deleted their account. */
  customerName: z.string(),
  branchId: idSchema,
  branchName: z.string(),
  branchAddress: z.string(),
  branchPhone: z.string(),
  fulfilment: z.enum(FULFILMENTS),
  addressText: z.string().nullable(),
  /** The customer's own name and phone, unless the order names another recipient. */
  recipientName: z.string(),
  recipientPhone: z.string().nullable(),
  lines: z.array(pricedLineSchema.extend({ refundedQty: z.int() })),
  status: statusSchema,
  payMethod: z.enum(PAY_METHODS),
  payStatus: z.enum(PAY_STATUSES),
  /** The provider's page for the latest attempt, while that attempt can be paid. */
  checkoutUrl: z.string().nullable(),
  /** The sum refunded for lines returned after `done`. */
  refundedVnd: z.int(),
  /** The provider accepts one refund per payment, so this is false once it was requested. */
  canRefundToCard: z.boolean(),
  /** Requested from the provider and not yet accepted. */
  pendingRefundVnd: z.int(),
  isRefundStuck: z.boolean(),
  isCounterSale: z.boolean(),
  createdAt: instantSchema,
});
export type Order = z.output<typeof orderSchema>;

const orderEventSchema = z.object({
  type: z.enum([...ORDER_STATUSES, 'paid', 'payment_failed', 'returned', 'refunded']),
  at: instantSchema,
});
export type OrderEvent = z.output<typeof orderEventSchema>;

const orderInputSchema = z.object({
  branchId: idSchema,
  fulfilment: z.enum(FULFILMENTS),
  payMethod: z.enum(PAY_METHODS),
  lines: orderLinesInputSchema,
  addressText: addressTextSchema.nullish(),
  usePoints: z.boolean().optional(),
  expectedTotalVnd: z.int().min(0).optional(),
});

export const ordersErrors = {
  total_changed: 409,
  branch_not_selling: 409,
  refund_exceeds_order: 409,
  ...paymentsErrors,
} as const satisfies ErrorTable;

export const ordersRoutes = {
  ...paymentsRoutes,
  listProductCategories: {
    method: 'GET',
    path: '/product-categories',
    summary: 'List the categories that have a product on sale',
    access: ACCESS.signedIn,
    input: pageInputSchema,
    output: createPageSchema(z.object({ name: z.string(), productCount: z.int() })),
  },
  getCheckoutOptions: {
    method: 'POST',
    path: '/orders/checkout-options',
    summary:
      'List the branches and payment methods for a cart, and propose a branch. Omit `addressText` for pickup',
    access: ACCESS.signedIn,
    input: orderInputSchema.pick({ lines: true, addressText: true }),
    output: z.object({
      branches: z.array(
        z.object({
          id: idSchema,
          name: z.string(),
          city: z.string(),
          addressText: z.string(),
          hasAllProducts: z.boolean(),
        }),
      ),
      proposedBranchId: idSchema.nullable(),
      payMethods: z.array(z.enum(PAY_METHODS)),
    }),
  },
  quoteOrder: {
    method: 'POST',
    path: '/orders/quote',
    summary: 'Price an order. With `allowShortages`, a shortage is reported on its line instead of refused',
    access: ACCESS.signedIn,
    input: orderInputSchema
      .partial({ fulfilment: true, payMethod: true })
      .extend({ allowShortages: z.boolean().optional() }),
    output: orderQuoteSchema,
  },
  createOrder: {
    method: 'POST',
    path: '/orders',
    summary: 'Place an order and reserve its stock. A card order answers with `checkoutUrl`',
    access: ACCESS.signedIn,
    status: 201,
    input: orderInputSchema
      .extend({
        recipientName: nameSchema.optional(),
        recipientPhone: phoneSchema.optional(),
        returnTo: returnTargetSchema,
      })
      .refine((order) => order.fulfilment === 'pickup' || order.addressText, {
        path: ['addressText'],
        error: 'required',
      }),
    output: orderSchema,
  },
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary:
      "List the orders of the caller's branches: oldest first for an open status, otherwise latest first",
    access: ACCESS.desk,
    input: pageInputSchema.extend({
      branchId: idSchema.optional(),
      customerId: idSchema.optional(),
      status: statusSchema.optional(),
      isRefundStuck: queryBooleanSchema.default(false),
    }),
    output: createPageSchema(orderSchema),
  },
  getOrderCounts: {
    method: 'GET',
    path: '/order-counts',
    summary: "Count the open orders and the stuck refunds of the caller's branches",
    access: ACCESS.desk,
    input: z.object({ branchId: idSchema.optional() }),
    output: z.object({ byStatus: z.partialRecord(statusSchema, z.int()), stuckRefundCount: z.int() }),
  },
  getOrder: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'Read an order with its timeline',
    access: ACCESS.customerOrDesk,
    input: idInputSchema,
    output: orderSchema.extend({ timeline: z.array(orderEventSchema) }),
  },
  listMyOrders: {
    method: 'GET',
    path: '/me/orders',
    summary: "List the caller's own orders, latest first",
    access: ACCESS.signedIn,
    input: pageInputSchema,
    output: createPageSchema(orderSchema),
  },
  setOrderStatus: {
    method: 'POST',
    path: '/orders/:id/status',
    summary: 'Take an order to its next status, or cancel it',
    access: ACCESS.customerOrDesk,
    input: idInputSchema.extend({ status: statusSchema }),
    output: orderSchema,
  },
} satisfies RouteTable;
