import { z } from 'zod';
import { ACCESS } from '../access';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import { isBreakWithinHours } from '../rules/rota';
import {
  createPageSchema,
  dateSchema,
  idInputSchema,
  idSchema,
  pageInputSchema,
  timeSchema,
} from '../schemas';

const MAX_ROTA_SERVICES = 1000;

const timeSpanSchema = z
  .object({ startTime: timeSchema, endTime: timeSchema })
  .refine((span) => span.startTime < span.endTime, { path: ['endTime'], error: 'end_before_start' });

export const workingDaySchema = timeSpanSchema
  .safeExtend({ weekday: z.int().min(0).max(6), break: timeSpanSchema.nullable() })
  .refine((day) => !day.break || isBreakWithinHours(day.break, day), {
    path: ['break'],
    error: 'break_outside_hours',
  });

export const rotaFieldsSchema = z.object({
  /** The therapist's user id. */
  id: idSchema,
  /** Null means all branch hours. */
  workingDays: z
    .array(workingDaySchema)
    .refine((days) => new Set(days.map((day) => day.weekday)).size === days.length, 'invalid')
    .nullable(),
  /** Null means every service. */
  serviceIds: z.array(idSchema).min(1).max(MAX_ROTA_SERVICES).nullable(),
});

export const ABSENCE_REASONS = ['day_off', 'sick'] as const;

/** Whole days away from the rota. Approved leave is not listed here, since receptionists read the rota. */
export const absenceSchema = z.object({
  id: idSchema,
  employeeId: idSchema,
  reason: z.enum(ABSENCE_REASONS),
  startDate: dateSchema,
  endDate: dateSchema,
});
export type Absence = z.output<typeof absenceSchema>;

export const rotaSchema = rotaFieldsSchema.extend({
  branchId: idSchema,
  openTime: timeSchema,
  closeTime: timeSchema,
  name: z.string(),
  title: z.string(),
  avatarUrl: z.string().nullable(),
  /** Those that have not ended, soonest first. */
  absences: z.array(absenceSchema),
});
export type Rota = z.output<typeof rotaSchema>;

export const closureSchema = z.object({
  id: idSchema,
  /** Null closes the whole chain. */
  branchId: idSchema.nullable(),
  branchName: z.string().nullable(),
  name: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
});
export type Closure = z.output<typeof closureSchema>;

export const rotaErrors = { absence_overlaps: 409 } as const satisfies ErrorTable;

/** Only reads. The writes hand appointments over, so they are in `absencesRoutes`. */
export const rotaRoutes = {
  listRotas: {
    method: 'GET',
    path: '/rotas',
    summary: "List the rotas of a branch's therapists by name",
    access: ACCESS.desk,
    input: pageInputSchema.extend({ branchId: idSchema }),
    output: createPageSchema(rotaSchema),
  },
  getRota: {
    method: 'GET',
    path: '/rotas/:id',
    summary: "Read a therapist's weekly hours, services and days off",
    access: ACCESS.desk,
    input: idInputSchema,
    output: rotaSchema,
  },
  listClosures: {
    method: 'GET',
    path: '/closures',
    summary: "List the closures of the caller's branches and of the chain that have not ended",
    access: ACCESS.manager,
    input: pageInputSchema.extend({ branchId: idSchema.optional() }),
    output: createPageSchema(closureSchema),
  },
} satisfies RouteTable;
