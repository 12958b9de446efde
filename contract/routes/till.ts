import { z } from 'zod';
import { ACCESS } from '../access';
import { LIMITS } from '../limits';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import { amountSchema, dateSchema, idSchema, instantSchema, nameSchema, noteSchema } from '../schemas';
import { billRoutes, tenderMethodSchema } from './bills';
import { refundRoutes } from './refunds';

const bankAccountSchema = z.object({
  /** The bank's identification number in the NAPAS network. */
  bankBin: z.string().regex(/^\d{6}$/),
  accountNumber: z
    .string()
    .overwrite((text) => text.replace(/\s/g, ''))
    .regex(/^[A-Za-z\d]{4,19}$/),
  accountName: nameSchema,
});
export type BankAccount = z.output<typeof bankAccountSchema>;

const amountsByMethodSchema = z.record(tenderMethodSchema, z.int());

/** Negative when a day's refunds by transfer or terminal exceed its payments. */
const netAmountSchema = z.int().min(-LIMITS.amountVnd).max(LIMITS.amountVnd);

const cashCloseSchema = z.object({
  id: idSchema,
  date: dateSchema,
  openingCashVnd: z.int(),
  /** Its `cash` includes `openingCashVnd`. */
  expectedVnd: amountsByMethodSchema,
  countedVnd: amountsByMethodSchema,
  note: z.string().nullable(),
  closedByName: z.string(),
  closedAt: instantSchema,
});
export type CashClose = z.output<typeof cashCloseSchema>;

const tillDaySchema = z.object({
  branchId: idSchema,
  date: dateSchema,
  billsVnd: z.int(),
  /** Orders from the app that were paid in cash on pickup or delivery. */
  cashOrdersVnd: z.int(),
  refundsVnd: z.int(),
  /** Bills and cash orders, less refunds. */
  netVnd: amountsByMethodSchema,
  /** The opening cash of the branch's latest close up to this day. */
  lastOpeningCashVnd: z.int(),
  /** False again once money moves after the latest close. */
  isClosed: z.boolean(),
  /** Latest first. A recount adds a close and keeps the earlier ones. */
  closes: z.array(cashCloseSchema),
});
export type TillDay = z.output<typeof tillDaySchema>;

export const tillErrors = {
  already_paid: 409,
  payment_mismatch: 409,
  visit_not_completed: 409,
  discount_exceeds_subtotal: 409,
  refund_exceeds_payment: 409,
} as const satisfies ErrorTable;

export const tillRoutes = {
  ...billRoutes,
  ...refundRoutes,
  getTillSettings: {
    method: 'GET',
    path: '/till/settings',
    summary: "Read a branch's bank account and the employees who can be credited with a sale",
    access: ACCESS.desk,
    input: z.object({ branchId: idSchema }),
    output: z.object({
      bankAccount: bankAccountSchema.nullable(),
      sellers: z.array(z.object({ id: idSchema, name: z.string(), title: z.string() })),
    }),
  },
  setBankAccount: {
    method: 'PUT',
    path: '/branches/:branchId/bank-account',
    summary: 'Set the account that receives bank transfers at the till',
    access: ACCESS.manager,
    input: bankAccountSchema.extend({ branchId: idSchema }),
    output: bankAccountSchema,
  },
  getTillDay: {
    method: 'GET',
    path: '/till/days/:date',
    summary: "Read one day's payments and refunds by method, with its cash closes",
    access: ACCESS.desk,
    input: z.object({ branchId: idSchema, date: dateSchema }),
    output: tillDaySchema,
  },
  createCashClose: {
    method: 'POST',
    path: '/cash-closes',
    summary: 'Record the counted money of a day against the expected amounts',
    access: ACCESS.desk,
    status: 201,
    input: z.object({
      branchId: idSchema,
      date: dateSchema,
      openingCashVnd: amountSchema,
      countedVnd: z.object({ cash: amountSchema, transfer: netAmountSchema, terminal: netAmountSchema }),
      note: noteSchema.optional(),
    }),
    output: cashCloseSchema,
  },
} satisfies RouteTable;
