import { z } from 'zod';
import { ACCESS } from '../access';
import type { RouteTable } from '../route';
import { createPageSchema, dateSchema, idSchema, instantSchema } from '../schemas';

export const availabilityQuerySchema = z.object({
  branchId: idSchema,
  serviceId: idSchema,
  therapistId: idSchema.optional(),
  /** The appointment being moved, whose own time counts as free. */
  appointmentId: idSchema.optional(),
  /** The course that pays for the visit, whose expiry and least gap rule out days. */
  courseId: idSchema.optional(),
  /** `desk` also offers the times within the self-service lead time. */
  booker: z.enum(['customer', 'desk']).optional(),
});
export type AvailabilityQuery = z.output<typeof availabilityQuerySchema>;

export const slotsRoutes = {
  listSlots: {
    method: 'GET',
    path: '/slots',
    summary: 'List the free start times of one day',
    access: ACCESS.customerOrDesk,
    input: availabilityQuerySchema.extend({ date: dateSchema }),
    output: createPageSchema(z.object({ startAt: instantSchema })),
  },
  listSlotDays: {
    method: 'GET',
    path: '/slots/days',
    summary: 'Tell which days of the booking window have a free slot',
    access: ACCESS.customerOrDesk,
    input: availabilityQuerySchema,
    output: createPageSchema(z.object({ date: dateSchema, hasFreeSlot: z.boolean() })),
  },
  listTherapists: {
    method: 'GET',
    path: '/therapists',
    summary: "List a branch's bookable therapists",
    access: ACCESS.signedIn,
    input: z.object({ branchId: idSchema, serviceId: idSchema.optional() }),
    output: createPageSchema(z.object({ id: idSchema, name: z.string(), title: z.string() })),
  },
} satisfies RouteTable;
