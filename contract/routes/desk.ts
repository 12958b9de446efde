import { z } from 'zod';
import { ACCESS } from '../access';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import { OFF_REASONS } from '../rules/day-board';
import { dateSchema, idSchema, instantSchema } from '../schemas';
import { appointmentSchema, appointmentsRoutes } from './appointments';

const boardAppointmentSchema = appointmentSchema.extend({ isUnpaid: z.boolean() });
export type BoardAppointment = z.output<typeof boardAppointmentSchema>;

const boardColumnSchema = z.object({
  therapistId: idSchema,
  therapistName: z.string(),
  /** All but the cancelled ones. */
  appointments: z.array(boardAppointmentSchema),
  offPeriods: z.array(
    z.object({ reason: z.enum(OFF_REASONS), startAt: instantSchema, endAt: instantSchema }),
  ),
  /** The start of each free step of the slot grid that the desk can still book. */
  gaps: z.array(instantSchema),
});
export type BoardColumn = z.output<typeof boardColumnSchema>;

const dayBoardSchema = z.object({
  date: dateSchema,
  /** The opening hours, widened to hold every appointment. */
  startAt: instantSchema,
  endAt: instantSchema,
  closureName: z.string().nullable(),
  columns: z.array(boardColumnSchema),
});
export type DayBoard = z.output<typeof dayBoardSchema>;

export const deskErrors = { no_free_therapist: 409 } as const satisfies ErrorTable;

export const deskRoutes = {
  getDayBoard: {
    method: 'GET',
    path: '/desk/board',
    summary: 'Read one day of a branch: appointments, time off and free time per therapist',
    access: ACCESS.desk,
    input: z.object({ branchId: idSchema, date: dateSchema }),
    output: dayBoardSchema,
  },
  getDeskCounts: {
    method: 'GET',
    path: '/desk/counts',
    summary: "Count the work that waits for a branch's desk",
    access: ACCESS.desk,
    input: z.object({ branchId: idSchema }),
    output: z.object({ unpaidVisitCount: z.int(), openOrderCount: z.int() }),
  },
  startWalkIn: {
    method: 'POST',
    path: '/walk-ins',
    summary: 'Book a customer for this minute and start the service',
    access: ACCESS.desk,
    status: 201,
    input: appointmentsRoutes.createAppointment.input
      .omit({ startAt: true })
      .extend({ customerId: idSchema }),
    output: appointmentSchema,
  },
} satisfies RouteTable;
