import { z } from 'zod';
import { ACCESS } from '../access';
import { LIMITS } from '../limits';
import type { RouteTable } from '../route';
import { TENDER_METHODS } from '../rules/till';
import {
  amountSchema,
  createPageSchema,
  dateSchema,
  idInputSchema,
  idSchema,
  instantSchema,
  pageInputSchema,
  reasonSchema,
} from '../schemas';
import { appointmentSchema } from './appointments';

export const tenderMethodSchema = z.enum(TENDER_METHODS);
export const productQuantitiesSchema = z
  .array(z.object({ productId: idSchema, qty: z.int().min(1).max(LIMITS.lineQuantity) }))
  .max(LIMITS.orderLines);

export const billDiscountSchema = z.object({ amountVnd: amountSchema.min(1), reason: reasonSchema });
export type BillDiscount = z.output<typeof billDiscountSchema>;

const billContentsSchema = z.object({
  branchId: idSchema,
  customerId: idSchema,
  appointmentIds: z.array(idSchema).max(LIMITS.orderLines).default([]),
  lines: productQuantitiesSchema.default([]),
  coursePlanIds: z.array(idSchema).max(LIMITS.orderLines).default([]),
  /** Spread over all items in proportion to their prices. */
  discount: billDiscountSchema.optional(),
  /** Points pay for products only. */
  usePoints: z.boolean().default(false),
});

const billLineSchema = z.object({
  kind: z.enum(['appointment', 'product', 'course']),
  /** The appointment, the product or the course. In a quote, a course line has the id of its plan. */
  refId: idSchema,
  name: z.string(),
  qty: z.int(),
  unitPriceVnd: z.int(),
});
export type BillLine = z.output<typeof billLineSchema>;

const billQuoteSchema = z.object({
  lines: z.array(billLineSchema),
  subtotalVnd: z.int(),
  discountVnd: z.int(),
  pointsUsed: z.int(),
  totalVnd: z.int(),
});
export type BillQuote = z.output<typeof billQuoteSchema>;

const paymentSchema = z.object({ method: tenderMethodSchema, amountVnd: amountSchema });

export const refundSchema = z.object({
  id: idSchema,
  sourceType: z.enum(['appointment', 'order', 'course']),
  sourceId: idSchema,
  amountVnd: z.int(),
  /** Null when the payment gateway returns the money to the card. */
  method: tenderMethodSchema.nullable(),
  reason: z.string(),
  refundedAt: instantSchema,
});
export type Refund = z.output<typeof refundSchema>;

const billSummarySchema = z.object({
  id: idSchema,
  number: z.int(),
  branchId: idSchema,
  branchName: z.string(),
  customerId: idSchema,
  customerName: z.string(),
  totalVnd: z.int(),
  refundedVnd: z.int(),
  paidAt: instantSchema,
});
export type BillSummary = z.output<typeof billSummarySchema>;

const billSchema = billSummarySchema.extend({
  ...billQuoteSchema.shape,
  branchAddress: z.string(),
  cashierName: z.string(),
  discountReason: z.string().nullable(),
  /** The counter sale that holds the product lines. */
  orderId: idSchema.nullable(),
  payments: z.array(paymentSchema),
  changeVnd: z.int(),
  refunds: z.array(refundSchema),
});
export type Bill = z.output<typeof billSchema>;

export const billRoutes = {
  quoteBill: {
    method: 'POST',
    path: '/bills/quote',
    summary: 'Price a bill without taking payment',
    access: ACCESS.desk,
    input: billContentsSchema,
    output: billQuoteSchema,
  },
  createBill: {
    method: 'POST',
    path: '/bills',
    summary: "Take payment for a customer's completed visits, counter products and new courses",
    access: ACCESS.desk,
    status: 201,
    input: billContentsSchema.extend({
      /** They add up to exactly the total. */
      payments: z.array(paymentSchema).max(LIMITS.orderLines),
      /** Cash that was handed back, for the receipt. It is no part of `payments`. */
      changeVnd: amountSchema.default(0),
      /** The employee who earns the commission on the products; the caller when omitted. */
      sellerId: idSchema.optional(),
    }),
    output: billSchema,
  },
  getBill: {
    method: 'GET',
    path: '/bills/:id',
    summary: 'Read a receipt',
    access: ACCESS.customerOrDesk,
    input: idInputSchema,
    output: billSchema,
  },
  listBills: {
    method: 'GET',
    path: '/bills',
    summary: "List a branch's bills of one day, latest first",
    access: ACCESS.desk,
    input: pageInputSchema.extend({ branchId: idSchema, date: dateSchema }),
    output: createPageSchema(billSummarySchema),
  },
  listMyBills: {
    method: 'GET',
    path: '/me/bills',
    summary: "List the caller's own receipts, latest first",
    access: ACCESS.signedIn,
    input: pageInputSchema,
    output: createPageSchema(billSummarySchema),
  },
  listUnpaidVisits: {
    method: 'GET',
    path: '/unpaid-visits',
    summary: "List a branch's completed appointments that are on no bill, latest first",
    access: ACCESS.desk,
    input: pageInputSchema.extend({ branchId: idSchema, customerId: idSchema.optional() }),
    output: createPageSchema(appointmentSchema),
  },
} satisfies RouteTable;
