import { z } from 'zod';
import { ACCESS } from '../access';
import { periodInputSchema } from '../period-schema';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import { HALF_DAY_PARTS, LEAVE_STATUSES, LEAVE_TYPES } from '../rules/leave';
import {
  createPageSchema,
  dateSchema,
  idInputSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  pageInputSchema,
  queryIntegerSchema,
} from '../schemas';

export const leaveRequestSchema = z.object({
  id: idSchema,
  employeeId: idSchema,
  employeeName: z.string(),
  employeeAvatarUrl: z.string().nullable(),
  /** The employee's current branch. */
  branchId: idSchema,
  branchName: z.string(),
  type: z.enum(LEAVE_TYPES),
  startDate: dateSchema,
  endDate: dateSchema,
  halfDay: z.boolean(),
  halfDayPart: z.enum(HALF_DAY_PARTS),
  days: z.number(),
  reason: z.string(),
  status: z.enum(LEAVE_STATUSES),
  decidedBy: idSchema.nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: instantSchema.nullable(),
  decisionNote: z.string().nullable(),
  createdAt: instantSchema,
});
export type LeaveRequest = z.output<typeof leaveRequestSchema>;

const leaveBalanceSchema = z.object({
  year: z.int(),
  allowance: z.number(),
  approved: z.number(),
  pending: z.number(),
  /** `allowance` less `approved`. */
  balance: z.number(),
  /** `balance` less `pending`. It limits new requests. */
  remaining: z.number(),
});
export type LeaveBalance = z.output<typeof leaveBalanceSchema>;

const holidaySchema = z.object({ id: idSchema, date: dateSchema, name: z.string() });
export type Holiday = z.output<typeof holidaySchema>;

const yearSchema = queryIntegerSchema.min(1900).max(2199);

export const leaveErrors = {
  not_enough_leave: 409,
  leave_overlaps: 409,
  leave_in_past: 409,
  no_working_days: 409,
  no_employment: 409,
} as const satisfies ErrorTable;

export const leaveRoutes = {
  getMyLeaveBalance: {
    method: 'GET',
    path: '/me/leave-balance',
    summary: "Read the caller's annual leave in `year`, by default the current one",
    access: ACCESS.employee,
    input: z.object({ year: yearSchema.optional() }),
    output: leaveBalanceSchema,
  },
  getEmployeeLeaveBalance: {
    method: 'GET',
    path: '/employees/:id/leave-balance',
    summary: "Read an employee's annual leave in `year`, by default the current one",
    access: ACCESS.manager,
    input: idInputSchema.extend({ year: yearSchema.optional() }),
    output: leaveBalanceSchema,
  },
  listMyLeaveRequests: {
    method: 'GET',
    path: '/me/leave-requests',
    summary: "List the caller's leave requests, latest start first",
    access: ACCESS.employee,
    input: pageInputSchema,
    output: createPageSchema(leaveRequestSchema),
  },
  listLeaveRequests: {
    method: 'GET',
    path: '/leave-requests',
    summary:
      "List the leave of the caller's branches: pending requests soonest first, otherwise latest first",
    access: ACCESS.manager,
    input: pageInputSchema.extend({
      branchId: idSchema.optional(),
      employeeId: idSchema.optional(),
      status: z.enum(LEAVE_STATUSES).optional(),
    }),
    output: createPageSchema(leaveRequestSchema),
  },
  getLeaveRequest: {
    method: 'GET',
    path: '/leave-requests/:id',
    summary: 'Read a leave request, as its employee or their manager',
    access: ACCESS.staff,
    input: idInputSchema,
    output: leaveRequestSchema,
  },
  createLeaveRequest: {
    method: 'POST',
    path: '/leave-requests',
    summary: 'Request leave',
    access: ACCESS.employee,
    status: 201,
    input: periodInputSchema
      .safeExtend({
        type: z.enum(LEAVE_TYPES),
        halfDay: z.boolean().default(false),
        halfDayPart: z.enum(HALF_DAY_PARTS).default('morning'),
        reason: noteSchema.default(''),
      })
      .refine((request) => !request.halfDay || request.startDate === request.endDate, {
        path: ['endDate'],
        error: 'half_day_spans_dates',
      }),
    output: leaveRequestSchema,
  },
  listHolidays: {
    method: 'GET',
    path: '/holidays',
    summary: 'List the paid holidays by date',
    access: ACCESS.staff,
    input: pageInputSchema.extend({ year: yearSchema.optional() }),
    output: createPageSchema(holidaySchema),
  },
  createHolidays: {
    method: 'POST',
    path: '/holidays',
    summary: 'Make each date of a period a paid holiday, and recount the leave that covers it',
    access: ACCESS.admin,
    status: 201,
    input: periodInputSchema.safeExtend({ name: nameSchema }),
    output: createPageSchema(holidaySchema),
  },
  deleteHoliday: {
    method: 'DELETE',
    path: '/holidays/:id',
    summary: 'Remove a paid holiday, and recount the leave that covers it',
    access: ACCESS.admin,
    input: idInputSchema,
    output: holidaySchema,
  },
} satisfies RouteTable;
