import { z } from 'zod';
import { ACCESS, JOBS } from '../access';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import {
  createPageSchema,
  dateSchema,
  idInputSchema,
  idSchema,
  nameSchema,
  pageInputSchema,
  percentSchema,
  phoneSchema,
  priceSchema,
  searchSchema,
} from '../schemas';

export const DEFAULT_ANNUAL_LEAVE_DAYS = 12;

const leaveDaysSchema = z.number().min(0).max(365).multipleOf(0.5);

export const employmentSchema = z.object({
  branchId: idSchema,
  job: z.enum(JOBS),
  title: nameSchema,
  baseSalaryVnd: priceSchema,
  hireDate: dateSchema,
  annualLeaveDays: leaveDaysSchema,
  serviceCommissionPct: percentSchema,
  productCommissionPct: percentSchema,
});
export type Employment = z.output<typeof employmentSchema>;

export const employmentChangeSchema = employmentSchema.extend({
  /** The first day that payroll counts at a new `baseSalaryVnd` or `branchId`; not in the future. */
  effectiveDate: dateSchema.optional(),
});
export type EmploymentChange = Partial<z.output<typeof employmentChangeSchema>>;

export const newEmployeeSchema = employmentSchema.extend({
  phone: phoneSchema,
  name: nameSchema,
  annualLeaveDays: leaveDaysSchema.default(DEFAULT_ANNUAL_LEAVE_DAYS),
  serviceCommissionPct: percentSchema.default(0),
  productCommissionPct: percentSchema.default(0),
});

export const employeeSchema = employmentSchema.extend({
  /** Equal to `userId`. */
  id: idSchema,
  userId: idSchema,
  name: z.string(),
  phone: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  branchName: z.string(),
  /** The last day of an employment that has ended. */
  endDate: dateSchema.nullable(),
  /** Up to this date, a new salary or branch corrects the terms entered at hiring by default. */
  correctableUntil: dateSchema.nullable(),
});
export type Employee = z.output<typeof employeeSchema>;

export const employeesErrors = { already_employed: 409 } as const satisfies ErrorTable;

export const employeesRoutes = {
  listEmployees: {
    method: 'GET',
    path: '/employees',
    summary: "List the staff of the caller's branches",
    access: ACCESS.manager,
    input: pageInputSchema.extend({
      branchId: idSchema.optional(),
      q: searchSchema.optional(),
      status: z.enum(['current', 'former']).optional(),
    }),
    output: createPageSchema(employeeSchema),
  },
  getEmployee: {
    method: 'GET',
    path: '/employees/:id',
    summary: 'Read a current or former employee',
    access: ACCESS.manager,
    input: idInputSchema,
    output: employeeSchema,
  },
} satisfies RouteTable;
