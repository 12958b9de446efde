import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const FINANCE_KINDS = ['income', 'expense'] as const;
export type FinanceKind = (typeof FINANCE_KINDS)[number];

export const AUTOMATIC_CATEGORIES = [
  'service',
  'product',
  'expired_course',
  'stock',
  'payroll',
  'royalty',
] as const;
export const MANUAL_CATEGORIES = ['rent', 'utilities', 'marketing', 'insurance_and_tax', 'other'] as const;
export type FinanceCategory = (typeof AUTOMATIC_CATEGORIES)[number] | (typeof MANUAL_CATEGORIES)[number];

export const FINANCE_SOURCE_TYPES = [
  'appointment',
  'order',
  'course',
  'stock_move',
  'payslip',
  'statement',
] as const;
export type FinanceSourceType = (typeof FINANCE_SOURCE_TYPES)[number];

export const financeErrors = { month_closed: 409 } as const satisfies ErrorTable;

export const financeRoutes = {} satisfies RouteTable;
