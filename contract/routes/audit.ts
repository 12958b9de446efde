import { z } from 'zod';
import { ACCESS } from '../access';
import type { RouteTable } from '../route';
import { createPageSchema, idSchema, instantSchema, pageInputSchema } from '../schemas';

export const AUDIT_GROUPS = ['roles', 'salaries', 'prices', 'points', 'stock', 'money', 'imports'] as const;
export type AuditGroup = (typeof AUDIT_GROUPS)[number];

export type AuditUnit = 'role' | 'job' | 'vnd' | 'percent' | 'decimal' | 'count' | 'date' | 'text' | 'none';

/** Each audited action, with its filter group and the unit of its `before` and `after` values. */
export const AUDIT_ACTIONS = {
  role_granted: { group: 'roles', unit: 'role' },
  role_removed: { group: 'roles', unit: 'role' },
  phone_changed: { group: 'roles', unit: 'none' },
  salary_changed: { group: 'salaries', unit: 'vnd' },
  commission_changed: { group: 'salaries', unit: 'percent' },
  product_commission_changed: { group: 'salaries', unit: 'percent' },
  leave_allowance_changed: { group: 'salaries', unit: 'decimal' },
  job_changed: { group: 'roles', unit: 'job' },
  price_changed: { group: 'prices', unit: 'vnd' },
  promotion_changed: { group: 'prices', unit: 'percent' },
  points_adjusted: { group: 'points', unit: 'count' },
  stock_changed: { group: 'stock', unit: 'count' },
  finance_entry_added: { group: 'money', unit: 'vnd' },
  finance_entry_reversed: { group: 'money', unit: 'vnd' },
  payslip_published: { group: 'salaries', unit: 'vnd' },
  payslip_reopened: { group: 'salaries', unit: 'vnd' },
  bill_discounted: { group: 'money', unit: 'vnd' },
  refund_issued: { group: 'money', unit: 'vnd' },
  cash_closed: { group: 'money', unit: 'vnd' },
  bank_account_changed: { group: 'money', unit: 'text' },
  course_extended: { group: 'money', unit: 'date' },
  royalty_rate_changed: { group: 'money', unit: 'percent' },
  royalty_received: { group: 'money', unit: 'vnd' },
  investor_share_changed: { group: 'money', unit: 'percent' },
  month_closed: { group: 'money', unit: 'date' },
  month_reopened: { group: 'money', unit: 'date' },
  file_imported: { group: 'imports', unit: 'count' },
} as const satisfies Record<string, { group: AuditGroup; unit: AuditUnit }>;
export type AuditAction = keyof typeof AUDIT_ACTIONS;

export const AUDIT_ACTION_NAMES = Object.keys(AUDIT_ACTIONS) as AuditAction[];

const auditValueSchema = z.union([z.number(), z.string()]).nullable();

const auditEntrySchema = z.object({
  id: idSchema,
  action: z.enum(AUDIT_ACTION_NAMES),
  /** Null for a server command or a sweep. */
  byUserName: z.string().nullable(),
  /** Null for a chain-wide change. */
  branchId: idSchema.nullable(),
  branchName: z.string().nullable(),
  subjectUserName: z.string().nullable(),
  subjectName: z.string().nullable(),
  before: auditValueSchema,
  after: auditValueSchema,
  note: z.string().nullable(),
  at: instantSchema,
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

export const auditRoutes = {
  listAuditEntries: {
    method: 'GET',
    path: '/audit-entries',
    summary: "List who changed what in the caller's branches. Only admins read chain-wide changes",
    access: ACCESS.manager,
    input: pageInputSchema.extend({ branchId: idSchema.optional(), group: z.enum(AUDIT_GROUPS).optional() }),
    output: createPageSchema(auditEntrySchema),
  },
} satisfies RouteTable;
