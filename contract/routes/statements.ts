import { z } from 'zod';
import { ACCESS } from '../access';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import {
  createPageSchema,
  dateSchema,
  idInputSchema,
  idSchema,
  instantSchema,
  monthSchema,
  pageInputSchema,
  reasonSchema,
} from '../schemas';
import { FINANCE_CATEGORIES, FINANCE_KINDS } from './finance';
import { franchiseTermsRoutes } from './franchise-terms';
import { branchMonthSchema } from './payroll';

const statementFiguresSchema = z.object({
  lines: z.array(
    z.object({
      kind: z.enum(FINANCE_KINDS),
      category: z.enum(FINANCE_CATEGORIES),
      amountVnd: z.int(),
    }),
  ),
  incomeVnd: z.int(),
  /** Includes `payrollVnd` and `royaltyVnd`, as the finance summary does. */
  expenseVnd: z.int(),
  /** Null for an investor when it is one person's pay; `lines` then has all expenses but the royalty under `other`. */
  payrollVnd: z.int().nullable(),
  royaltyPct: z.number(),
  royaltyVnd: z.int(),
  profitVnd: z.int(),
  /** The value of prepaid sessions that were unused at the end of the month. */
  coursesOwedVnd: z.int(),
  /** Positive when other branches owe this one for course visits that it served. */
  courseBalanceVnd: z.int(),
});
export type StatementFigures = z.output<typeof statementFiguresSchema>;

const statementSchema = statementFiguresSchema.extend({
  ...branchMonthSchema.shape,
  id: idSchema,
  branchName: z.string(),
  status: z.enum(['closed', 'reopened']),
  royaltyReceivedVnd: z.int(),
  royaltyReceivedAt: instantSchema.nullable(),
  closedAt: instantSchema,
  /** The caller's own share of the profit or loss; null when they hold none. */
  myShare: z.object({ percent: z.number(), amountVnd: z.int() }).nullable(),
});
export type Statement = z.output<typeof statementSchema>;

const monthChecklistSchema = z.object({
  unfinishedAppointmentCount: z.int(),
  unpaidAppointmentCount: z.int(),
  /** Drafts, and employees who have no payslip. */
  unpublishedPayslipCount: z.int(),
  unclosedDates: z.array(dateSchema),
  hasRoyaltyRate: z.boolean(),
});
export type MonthChecklist = z.output<typeof monthChecklistSchema>;

const monthCloseSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('closed'), statement: statementSchema }),
  z.object({
    status: z.literal('open'),
    checklist: monthChecklistSchema,
    /** What closing the month now would freeze. */
    preview: statementFiguresSchema,
    reopenReason: z.string().nullable(),
  }),
]);
export type MonthClose = z.output<typeof monthCloseSchema>;

const branchRoyaltySchema = z.object({
  /** The branch's id. */
  id: idSchema,
  branchName: z.string(),
  /** Null while the month is open, when `royaltyVnd` is 0. */
  statementId: idSchema.nullable(),
  royaltyVnd: z.int(),
  royaltyReceivedVnd: z.int(),
  /** What is still due from the branch's earlier statements. */
  earlierDueVnd: z.int(),
});
export type BranchRoyalty = z.output<typeof branchRoyaltySchema>;

const interBranchVisitSchema = z.object({
  id: idSchema,
  date: dateSchema,
  serviceName: z.string(),
  /** True when this branch served another branch's course; false when its own course was served elsewhere. */
  isReceivable: z.boolean(),
  otherBranchName: z.string(),
  amountVnd: z.int(),
});
export type InterBranchVisit = z.output<typeof interBranchVisitSchema>;

export const SHARE_PERIODS = ['month', 'quarter'] as const;
export type SharePeriod = (typeof SHARE_PERIODS)[number];

const shareTotalSchema = z.object({
  fromMonth: monthSchema,
  toMonth: monthSchema,
  statementCount: z.int(),
  /** Set when the period has exactly one statement. */
  statementId: idSchema.nullable(),
  profitVnd: z.int(),
  shareVnd: z.int(),
});
export type ShareTotal = z.output<typeof shareTotalSchema>;

export const statementsErrors = {
  month_not_ended: 409,
  shares_exceed_total: 409,
} as const satisfies ErrorTable;

export const statementsRoutes = {
  ...franchiseTermsRoutes,
  getMonthClose: {
    method: 'GET',
    path: '/month-close',
    summary: "Read a branch's month: its statement once closed, otherwise its checklist and figures so far",
    access: ACCESS.manager,
    input: branchMonthSchema,
    output: monthCloseSchema,
  },
  closeMonth: {
    method: 'POST',
    path: '/statements',
    summary: 'Close a month that has ended: post its royalty and freeze its statement',
    access: ACCESS.manager,
    status: 201,
    input: branchMonthSchema,
    output: statementSchema,
  },
  listStatements: {
    method: 'GET',
    path: '/statements',
    summary: "List the statements of the caller's branches, latest month first",
    access: ACCESS.owner,
    input: pageInputSchema.extend({
      branchId: idSchema.optional(),
      from: monthSchema.optional(),
      to: monthSchema.optional(),
    }),
    output: createPageSchema(statementSchema),
  },
  getStatement: {
    method: 'GET',
    path: '/statements/:id',
    summary: 'Read a statement',
    access: ACCESS.owner,
    input: idInputSchema,
    output: statementSchema,
  },
  listInterBranchVisits: {
    method: 'GET',
    path: '/inter-branch-visits',
    summary: "List the course visits behind a branch's balance with other branches in a month",
    access: ACCESS.manager,
    input: pageInputSchema.extend(branchMonthSchema.shape),
    output: createPageSchema(interBranchVisitSchema),
  },
  reopenMonth: {
    method: 'POST',
    path: '/statements/:id/reopen',
    summary: 'Reopen a closed month and reverse its royalty',
    access: ACCESS.admin,
    input: idInputSchema.extend({ reason: reasonSchema }),
    output: statementSchema,
  },
  setRoyaltyReceived: {
    method: 'PUT',
    path: '/statements/:id/royalty-receipt',
    summary: "Mark a statement's royalty as received in full, or remove that mark",
    access: ACCESS.admin,
    input: idInputSchema.extend({ isReceived: z.boolean() }),
    output: statementSchema,
  },
  listRoyalties: {
    method: 'GET',
    path: '/royalties',
    summary: "List each of the caller's branches with its royalty for a month",
    access: ACCESS.manager,
    input: pageInputSchema.extend({ month: monthSchema }),
    output: createPageSchema(branchRoyaltySchema),
  },
  listMyShares: {
    method: 'GET',
    path: '/me/shares',
    summary:
      "List the profit of the caller's branches and their share of it by month or quarter, latest first",
    access: ['investor'],
    input: z.object({ branchId: idSchema.optional(), period: z.enum(SHARE_PERIODS).default('month') }),
    output: createPageSchema(shareTotalSchema),
  },
} satisfies RouteTable;
