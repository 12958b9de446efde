import { z } from 'zod';
import { ACCESS } from '../access';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import {
  amountSchema,
  createPageSchema,
  dateSchema,
  idInputSchema,
  idSchema,
  instantSchema,
  monthSchema,
  noteSchema,
  pageInputSchema,
  reasonSchema,
} from '../schemas';

export const FINANCE_KINDS = ['income', 'expense'] as const;
export type FinanceKind = (typeof FINANCE_KINDS)[number];

const AUTOMATIC_CATEGORIES = ['service', 'product', 'expired_course', 'stock', 'payroll', 'royalty'] as const;
export const MANUAL_CATEGORIES = ['rent', 'utilities', 'marketing', 'insurance_and_tax', 'other'] as const;
export const FINANCE_CATEGORIES = [...AUTOMATIC_CATEGORIES, ...MANUAL_CATEGORIES] as const;
export type FinanceCategory = (typeof FINANCE_CATEGORIES)[number];

export const FINANCE_SOURCE_TYPES = [
  'appointment',
  'order',
  'course',
  'stock_move',
  'payslip',
  'statement',
] as const;
export type FinanceSourceType = (typeof FINANCE_SOURCE_TYPES)[number];

const kindSchema = z.enum(FINANCE_KINDS);
const categorySchema = z.enum(FINANCE_CATEGORIES);

const financeEntrySchema = z.object({
  id: idSchema,
  branchId: idSchema,
  branchName: z.string(),
  kind: kindSchema,
  category: categorySchema,
  /** Negative for a refund or a reversal. */
  amountVnd: z.int(),
  date: dateSchema,
  note: z.string().nullable(),
  /** Null on a manual entry. */
  sourceType: z.enum(FINANCE_SOURCE_TYPES).nullable(),
  sourceId: idSchema.nullable(),
  /** The service, product or employee that the source concerns. */
  sourceName: z.string().nullable(),
  /** The product of a `stock_move` source. */
  productId: idSchema.nullable(),
  reversesId: idSchema.nullable(),
  isReversed: z.boolean(),
  byUserId: idSchema.nullable(),
  byUserName: z.string().nullable(),
  createdAt: instantSchema,
});
export type FinanceEntry = z.output<typeof financeEntrySchema>;

const totalsSchema = z.object({ incomeVnd: z.int(), expenseVnd: z.int(), profitVnd: z.int() });
export type FinanceTotals = z.output<typeof totalsSchema>;

const monthTotalsSchema = totalsSchema.extend({ month: monthSchema });
export type MonthTotals = z.output<typeof monthTotalsSchema>;

const branchTotalsSchema = totalsSchema.extend({ id: idSchema, name: z.string() });
export type BranchTotals = z.output<typeof branchTotalsSchema>;

const categoryTotalSchema = z.object({
  kind: kindSchema,
  category: categorySchema,
  amountVnd: z.int(),
  /** Null for an investor: a payroll count of 1 would identify the total as one person's pay. */
  entryCount: z.int().nullable(),
});
export type CategoryTotal = z.output<typeof categoryTotalSchema>;

/** `quantity` is sessions for a service or a therapist, and units for a product. */
const topSellerSchema = z.object({ id: idSchema, name: z.string(), quantity: z.int(), amountVnd: z.int() });
export type TopSeller = z.output<typeof topSellerSchema>;

export const HOLDER_ACTORS = { manager: ACCESS.manager, investor: ['investor'] } as const;

export const reportScopeSchema = z.object({
  branchId: idSchema.optional(),
  /** For someone who runs one branch and invests in another: counts only the branches held in this way. */
  heldAs: z.enum(['manager', 'investor']).optional(),
});
export type ReportScope = z.output<typeof reportScopeSchema>;

const monthReportSchema = reportScopeSchema.extend({ month: monthSchema });

export const financeErrors = {
  month_closed: 409,
  entry_not_reversible: 409,
} as const satisfies ErrorTable;

export const financeEntryRoutes = {
  listFinanceEntries: {
    method: 'GET',
    path: '/finance-entries',
    summary: "List the income and expense entries of the caller's branches, latest first",
    access: ACCESS.manager,
    input: pageInputSchema.extend({
      branchId: idSchema.optional(),
      month: monthSchema.optional(),
      date: dateSchema.optional(),
      kind: kindSchema.optional(),
      category: categorySchema.optional(),
    }),
    output: createPageSchema(financeEntrySchema),
  },
  createFinanceEntry: {
    method: 'POST',
    path: '/finance-entries',
    summary: 'Record a manual income or expense entry',
    access: ACCESS.manager,
    status: 201,
    input: z.object({
      branchId: idSchema,
      kind: kindSchema,
      category: z.enum(MANUAL_CATEGORIES),
      amountVnd: amountSchema.min(1),
      date: dateSchema,
      note: noteSchema.nullish(),
    }),
    output: financeEntrySchema,
  },
  reverseFinanceEntry: {
    method: 'POST',
    path: '/finance-entries/:id/reversal',
    summary: 'Correct a manual entry with a reversing entry, dated today if its month is closed',
    access: ACCESS.manager,
    status: 201,
    input: idInputSchema.extend({ note: reasonSchema }),
    output: financeEntrySchema,
  },
} satisfies RouteTable;

export const financeReportRoutes = {
  getFinanceSummary: {
    method: 'GET',
    path: '/finance/summary',
    summary: 'Read the income, expense and profit of every month in a range',
    access: ACCESS.owner,
    input: reportScopeSchema
      .extend({ from: monthSchema, to: monthSchema })
      .refine(({ from, to }) => from <= to, { path: ['to'], error: 'end_before_start' }),
    output: createPageSchema(monthTotalsSchema),
  },
  listCategoryTotals: {
    method: 'GET',
    path: '/finance/categories',
    summary: "Split a month's income and expense by category",
    access: ACCESS.owner,
    input: monthReportSchema,
    output: createPageSchema(categoryTotalSchema),
  },
  listBranchTotals: {
    method: 'GET',
    path: '/finance/branches',
    summary: "Compare a month's totals across the caller's branches, highest profit first",
    access: ACCESS.owner,
    input: monthReportSchema,
    output: createPageSchema(branchTotalsSchema),
  },
  getTopSellers: {
    method: 'GET',
    path: '/finance/top-sellers',
    summary: "Rank a month's services, products and therapists by sales",
    access: ACCESS.manager,
    input: monthReportSchema.omit({ heldAs: true }),
    output: z.object({
      services: z.array(topSellerSchema),
      products: z.array(topSellerSchema),
      therapists: z.array(topSellerSchema),
    }),
  },
} satisfies RouteTable;

export const financeRoutes = { ...financeEntryRoutes, ...financeReportRoutes } satisfies RouteTable;
