import type { RouteTable } from '../route';

/** Each audited action, with the unit of its `before` and `after` values. */
export const AUDIT_ACTION_UNITS = {
  role_granted: 'role',
  role_removed: 'role',
  phone_changed: 'none',
  salary_changed: 'vnd',
  commission_changed: 'percent',
  price_changed: 'vnd',
  promotion_changed: 'percent',
  points_adjusted: 'count',
  stock_changed: 'count',
  finance_entry_added: 'vnd',
  finance_entry_reversed: 'vnd',
  payslip_published: 'vnd',
  payslip_reopened: 'vnd',
  bill_discounted: 'vnd',
  refund_issued: 'vnd',
  cash_closed: 'vnd',
  bank_account_changed: 'text',
  course_extended: 'date',
  royalty_rate_changed: 'percent',
  royalty_received: 'vnd',
  investor_share_changed: 'percent',
  month_closed: 'date',
  month_reopened: 'date',
  file_imported: 'count',
} as const;
export type AuditAction = keyof typeof AUDIT_ACTION_UNITS;

export const auditRoutes = {} satisfies RouteTable;
