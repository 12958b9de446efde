import { z } from 'zod';
import { ACCESS } from '../access';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import { APPOINTMENT_STATUSES } from '../rules/appointment-status';
import {
  createPageSchema,
  dateSchema,
  idInputSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  noteSchema,
  pageInputSchema,
  queryBooleanSchema,
} from '../schemas';
import { SERVICE_CATEGORIES } from '../service-categories';

const statusSchema = z.enum(APPOINTMENT_STATUSES);

export const appointmentSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  /** Empty once the customer has deleted their account. */
  customerName: z.string(),
  branchId: idSchema,
  branchName: z.string(),
  branchAddress: z.string(),
  branchPhone: z.string(),
  serviceId: idSchema,
  serviceName: z.string(),
  serviceCategory: z.enum(SERVICE_CATEGORIES),
  therapistId: idSchema,
  therapistName: z.string(),
  /** True when the customer did not choose the therapist. */
  anyTherapist: z.boolean(),
  startAt: instantSchema,
  endAt: instantSchema,
  status: statusSchema,
  note: z.string().nullable(),
  priceVnd: z.int(),
  courseId: idSchema.nullable(),
  /** True while the therapist or the branch cannot serve it and the desk has yet to move or cancel it. */
  needsHandover: z.boolean(),
  checkedInAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Appointment = z.output<typeof appointmentSchema>;

const appointmentEventSchema = z.object({
  type: z.enum([...APPOINTMENT_STATUSES, 'moved', 'reassigned', 'checked_in']),
  at: instantSchema,
});
export type AppointmentEvent = z.output<typeof appointmentEventSchema>;

/** Both dates are included. */
const dateRangeQuerySchema = pageInputSchema.extend({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

const customerOrStaff = ['customer', ...ACCESS.staff] as const;

export const appointmentsErrors = {
  slot_taken: 409,
  outside_booking_window: 409,
  off_slot_grid: 409,
  not_bookable: 409,
  too_many_appointments: 409,
  too_late_to_change: 409,
} as const satisfies ErrorTable;

export const appointmentsRoutes = {
  createAppointment: {
    method: 'POST',
    path: '/appointments',
    summary: 'Book a slot, on a course with `courseId`. The desk books for a customer with `customerId`',
    access: ACCESS.customerOrDesk,
    status: 201,
    input: z.object({
      branchId: idSchema,
      serviceId: idSchema,
      startAt: instantInputSchema,
      therapistId: idSchema.nullish(),
      note: noteSchema.nullish(),
      courseId: idSchema.nullish(),
      customerId: idSchema.optional(),
    }),
    output: appointmentSchema,
  },
  listAppointments: {
    method: 'GET',
    path: '/appointments',
    summary: "List the appointments of the caller's branches by start time",
    access: ACCESS.desk,
    input: dateRangeQuerySchema.extend({
      branchId: idSchema.optional(),
      customerId: idSchema.optional(),
      status: statusSchema.optional(),
      needsHandover: queryBooleanSchema.default(false),
      order: z.enum(['asc', 'desc']).default('asc'),
    }),
    output: createPageSchema(appointmentSchema),
  },
  getAppointment: {
    method: 'GET',
    path: '/appointments/:id',
    summary: 'Read an appointment with its history',
    access: customerOrStaff,
    input: idInputSchema,
    output: appointmentSchema.extend({ history: z.array(appointmentEventSchema) }),
  },
  listMyAppointments: {
    method: 'GET',
    path: '/me/appointments',
    summary: "List the caller's own bookings: upcoming ones soonest first, otherwise latest first",
    access: ACCESS.signedIn,
    input: pageInputSchema.extend({
      period: z.enum(['upcoming', 'past']).optional(),
      status: statusSchema.optional(),
    }),
    output: createPageSchema(appointmentSchema),
  },
  listMySchedule: {
    method: 'GET',
    path: '/me/schedule',
    summary: 'List the appointments assigned to the caller, from today unless `from` is given',
    access: ACCESS.employee,
    input: dateRangeQuerySchema,
    output: createPageSchema(appointmentSchema),
  },
  setAppointmentStatus: {
    method: 'POST',
    path: '/appointments/:id/status',
    summary: 'Confirm, start, complete or cancel an appointment',
    access: customerOrStaff,
    input: idInputSchema.extend({ status: statusSchema }),
    output: appointmentSchema,
  },
  rescheduleAppointment: {
    method: 'POST',
    path: '/appointments/:id/reschedule',
    summary: 'Move an appointment. Omit `therapistId` to keep the choice; null means any therapist',
    access: ACCESS.customerOrDesk,
    input: idInputSchema.extend({ startAt: instantInputSchema, therapistId: idSchema.nullish() }),
    output: appointmentSchema,
  },
  checkInAppointment: {
    method: 'POST',
    path: '/appointments/:id/check-in',
    summary: 'Record that the customer has arrived',
    access: ACCESS.desk,
    input: idInputSchema,
    output: appointmentSchema,
  },
} satisfies RouteTable;
