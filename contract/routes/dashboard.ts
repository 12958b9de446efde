import { z } from 'zod';
import { ACCESS } from '../access';
import type { RouteTable } from '../route';
import { createPageSchema, dateSchema, emptySchema, idSchema, pageInputSchema } from '../schemas';
import { appointmentSchema } from './appointments';
import { reportScopeSchema } from './finance';

const branchQuerySchema = z.object({ branchId: idSchema.optional() });

const dashboardSchema = z.object({
  /** Excludes cancelled appointments. */
  bookingsToday: z.int(),
  completedToday: z.int(),
  revenueTodayVnd: z.int(),
  /** The revenue of the same weekday last week, up to the same time of day. */
  revenueLastWeekVnd: z.int(),
  lowStockCount: z.int(),
  pendingLeaveCount: z.int(),
});
export type Dashboard = z.output<typeof dashboardSchema>;

const setupProgressSchema = z.object({
  hasBranch: z.boolean(),
  hasService: z.boolean(),
  hasTherapist: z.boolean(),
});

const branchStockSchema = z.object({
  id: idSchema,
  name: z.string(),
  unitCount: z.int(),
  /** The shelf quantity at catalog prices. */
  retailValueVnd: z.number(),
  lowStockCount: z.int(),
});
export type BranchStock = z.output<typeof branchStockSchema>;

export const dashboardRoutes = {
  getDashboard: {
    method: 'GET',
    path: '/dashboard',
    summary: "Read today's figures for one branch or all of the caller's",
    access: ACCESS.manager,
    input: branchQuerySchema,
    output: dashboardSchema,
  },
  listUnfinishedAppointments: {
    method: 'GET',
    path: '/dashboard/unfinished-appointments',
    summary: 'List pending, confirmed and in-service appointments by start time',
    access: ACCESS.manager,
    input: pageInputSchema.extend({ ...branchQuerySchema.shape, from: dateSchema, to: dateSchema }),
    output: createPageSchema(appointmentSchema),
  },
  getSetupProgress: {
    method: 'GET',
    path: '/dashboard/setup',
    summary: 'Read which steps toward the first bookable branch are done',
    access: ACCESS.admin,
    input: emptySchema,
    output: setupProgressSchema,
  },
  listBranchStock: {
    method: 'GET',
    path: '/dashboard/stock',
    summary: "Summarise the stock of each of the caller's branches",
    access: ACCESS.owner,
    input: reportScopeSchema,
    output: createPageSchema(branchStockSchema),
  },
} satisfies RouteTable;
