import { z } from 'zod';
import { ACCESS } from '../access';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import { PAYSLIP_LINE_KINDS } from '../rules/payroll';
import {
  amountSchema,
  createPageSchema,
  idInputSchema,
  idSchema,
  instantSchema,
  monthSchema,
  nameSchema,
  pageInputSchema,
  reasonSchema,
} from '../schemas';
import { SERVICE_CATEGORIES } from '../service-categories';

export const MAX_MANUAL_PAYSLIP_LINES = 50;

const manualLineSchema = z.object({
  kind: z.enum(PAYSLIP_LINE_KINDS),
  label: nameSchema,
  amountVnd: amountSchema,
});

const payslipLineSchema = z.object({
  id: idSchema,
  kind: z.enum(PAYSLIP_LINE_KINDS),
  source: z.enum(['salary', 'commission', 'unpaid_leave', 'manual']),
  /** Null for a calculated line and for a total entered without a label; the app words those. */
  label: z.string().nullable(),
  /** Negative only for commission whose refunds exceed its earnings. */
  amountVnd: z.int(),
  /** For salary and unpaid leave: the days counted, out of the month's `workingDays`. */
  days: z.number().optional(),
  workingDays: z.int().optional(),
});
export type PayslipLine = z.output<typeof payslipLineSchema>;

const payslipSchema = z.object({
  id: idSchema,
  employeeId: idSchema,
  employeeName: z.string(),
  employeeAvatarUrl: z.string().nullable(),
  branchId: idSchema,
  branchName: z.string(),
  month: monthSchema,
  status: z.enum(['draft', 'published']),
  /** False for a payslip entered by hand, which a payroll run does not recalculate. */
  isCalculated: z.boolean(),
  lines: z.array(payslipLineSchema),
  baseVnd: z.int(),
  commissionVnd: z.int(),
  allowanceVnd: z.int(),
  deductionVnd: z.int(),
  netVnd: z.int(),
  /** Set once a published payslip has been returned to draft. */
  correctionReason: z.string().nullable(),
  publishedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Payslip = z.output<typeof payslipSchema>;

/** Both are null for a product sale. */
const commissionServiceSchema = z.object({
  serviceName: z.string().nullable(),
  serviceCategory: z.enum(SERVICE_CATEGORIES).nullable(),
});

const commissionTotalSchema = commissionServiceSchema.extend({
  serviceId: idSchema.nullable(),
  /** The number of appointments or orders. */
  sourceCount: z.int(),
  /** The commission on each of them, or null when it differs between them. */
  unitVnd: z.int().nullable(),
  amountVnd: z.int(),
});
export type CommissionTotal = z.output<typeof commissionTotalSchema>;

const commissionEntrySchema = commissionServiceSchema.extend({
  id: idSchema,
  sourceType: z.enum(['appointment', 'order']),
  sourceId: idSchema,
  /** The amount charged; negative for a refund or a later discount. */
  baseVnd: z.int(),
  percent: z.number(),
  amountVnd: z.int(),
  at: instantSchema,
});
export type CommissionEntry = z.output<typeof commissionEntrySchema>;

const payrollSchema = z.object({
  payslips: z.array(payslipSchema),
  employeesWithoutPayslip: z.array(z.object({ id: idSchema, name: z.string() })),
  /** Drafts whose salary, commission or leave has changed since the last run. */
  outdatedPayslipIds: z.array(idSchema),
});
export type Payroll = z.output<typeof payrollSchema>;

export const branchMonthSchema = z.object({ branchId: idSchema, month: monthSchema });
export type BranchMonth = z.output<typeof branchMonthSchema>;

export const payrollErrors = {
  payslip_exists: 409,
  payslip_published: 409,
  negative_net_pay: 409,
  too_many_payslip_lines: 409,
} as const satisfies ErrorTable;

export const payrollRoutes = {
  getPayroll: {
    method: 'GET',
    path: '/payroll',
    summary: "Read a branch's payslips of a month, and what a payroll run would add or change",
    access: ACCESS.manager,
    input: branchMonthSchema,
    output: payrollSchema,
  },
  runPayroll: {
    method: 'POST',
    path: '/payroll-runs',
    summary: "Draft a branch's missing payslips of a month and recalculate its drafts",
    access: ACCESS.manager,
    status: 201,
    input: branchMonthSchema,
    output: createPageSchema(payslipSchema),
  },
  publishPayroll: {
    method: 'POST',
    path: '/payroll/publish',
    summary: "Publish every draft of a branch's month",
    access: ACCESS.manager,
    input: branchMonthSchema,
    output: createPageSchema(payslipSchema),
  },
  createPayslip: {
    method: 'POST',
    path: '/payslips',
    summary: 'Enter a draft by hand, from either its four amounts or its `lines`',
    access: ACCESS.manager,
    status: 201,
    input: z
      .object({
        employeeId: idSchema,
        month: monthSchema,
        baseVnd: amountSchema.nullish(),
        commissionVnd: amountSchema.nullish(),
        allowanceVnd: amountSchema.nullish(),
        deductionVnd: amountSchema.nullish(),
        lines: z.array(manualLineSchema).min(1).max(MAX_MANUAL_PAYSLIP_LINES).optional(),
      })
      .refine((input) => input.lines || typeof input.baseVnd === 'number', {
        path: ['baseVnd'],
        error: 'required',
      })
      .refine((input) => !input.lines || PAYSLIP_LINE_KINDS.every((kind) => !input[`${kind}Vnd`]), {
        path: ['lines'],
        error: 'invalid',
      }),
    output: payslipSchema,
  },
  getPayslip: {
    method: 'GET',
    path: '/payslips/:id',
    summary:
      'Read a payslip with its commission by service. An employee reads only their own, once published',
    access: ACCESS.staff,
    input: idInputSchema,
    output: payslipSchema.extend({ commissionTotals: z.array(commissionTotalSchema) }),
  },
  listPayslipCommissions: {
    method: 'GET',
    path: '/payslips/:id/commissions',
    summary: "List the appointments, sales and refunds behind a payslip's commission",
    access: ACCESS.staff,
    input: pageInputSchema.extend({ id: idSchema }),
    output: createPageSchema(commissionEntrySchema),
  },
  listMyPayslips: {
    method: 'GET',
    path: '/me/payslips',
    summary: "List the caller's published payslips, latest month first",
    access: ACCESS.employee,
    input: pageInputSchema,
    output: createPageSchema(payslipSchema),
  },
  addPayslipLine: {
    method: 'POST',
    path: '/payslips/:id/lines',
    summary: 'Add a labelled line to a draft',
    access: ACCESS.manager,
    status: 201,
    input: manualLineSchema.extend({ id: idSchema, amountVnd: amountSchema.min(1) }),
    output: payslipSchema,
  },
  deletePayslipLine: {
    method: 'DELETE',
    path: '/payslips/:id/lines/:lineId',
    summary: 'Remove a hand-made line from a draft',
    access: ACCESS.manager,
    input: idInputSchema.extend({ lineId: idSchema }),
    output: payslipSchema,
  },
  deletePayslip: {
    method: 'DELETE',
    path: '/payslips/:id',
    summary: 'Delete a draft that has never been published',
    access: ACCESS.manager,
    input: idInputSchema,
    output: payslipSchema,
  },
  publishPayslip: {
    method: 'POST',
    path: '/payslips/:id/publish',
    summary: 'Publish a payslip: post its expense and notify the employee',
    access: ACCESS.manager,
    input: idInputSchema,
    output: payslipSchema,
  },
  reopenPayslip: {
    method: 'POST',
    path: '/payslips/:id/reopen',
    summary: 'Return a published payslip to draft: reverse its expense and notify the employee',
    access: ACCESS.manager,
    input: idInputSchema.extend({ reason: reasonSchema }),
    output: payslipSchema,
  },
} satisfies RouteTable;
