import { z } from 'zod';
import { ACCESS } from '../access';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import { binaryOutputSchema, idSchema, monthSchema } from '../schemas';

export const XLSX_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Without `branchId` an export covers all of the caller's branches, and without `month` all months. */
const branchFilterSchema = z.object({ branchId: idSchema.optional() });
const monthFilterSchema = branchFilterSchema.extend({ month: monthSchema.optional() });

export const exportsErrors = { export_too_large: 413 } as const satisfies ErrorTable;

export const exportsRoutes = {
  exportFinance: {
    method: 'GET',
    path: '/exports/finance',
    summary: 'Download finance entries as .xlsx',
    access: ACCESS.manager,
    input: monthFilterSchema,
    output: binaryOutputSchema,
  },
  exportStatements: {
    method: 'GET',
    path: '/exports/statements',
    summary: 'Download the statements of closed months as .xlsx',
    access: ACCESS.owner,
    input: monthFilterSchema,
    output: binaryOutputSchema,
  },
  exportPayroll: {
    method: 'GET',
    path: '/exports/payroll',
    summary: 'Download payslips as .xlsx',
    access: ACCESS.manager,
    input: monthFilterSchema,
    output: binaryOutputSchema,
  },
  exportStock: {
    method: 'GET',
    path: '/exports/stock',
    summary: 'Download stock levels as .xlsx',
    access: ACCESS.owner,
    input: branchFilterSchema,
    output: binaryOutputSchema,
  },
  exportCustomers: {
    method: 'GET',
    path: '/exports/customers',
    summary: 'Download customers with their points as .xlsx',
    access: ACCESS.manager,
    input: branchFilterSchema,
    output: binaryOutputSchema,
  },
} satisfies RouteTable;
