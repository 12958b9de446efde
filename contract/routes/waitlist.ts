import { z } from 'zod';
import { ACCESS } from '../access';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import {
  createPageSchema,
  dateSchema,
  emptySchema,
  idInputSchema,
  idSchema,
  instantSchema,
} from '../schemas';
import { availabilityQuerySchema } from './slots';

export const MAX_WAITLIST_ENTRIES = 5;

const waitlistEntrySchema = z.object({
  id: idSchema,
  customerId: idSchema,
  branchId: idSchema,
  branchName: z.string(),
  serviceId: idSchema,
  serviceName: z.string(),
  /** Null for any therapist. */
  therapistId: idSchema.nullable(),
  therapistName: z.string().nullable(),
  courseId: idSchema.nullable(),
  date: dateSchema,
  /** The slot that the customer was last told of; null while the day is full. */
  offeredStartAt: instantSchema.nullable(),
});
export type WaitlistEntry = z.output<typeof waitlistEntrySchema>;

/** `freeStartAt` is `offeredStartAt` while that is free, else the day's first free slot, else null. */
const waitlistOfferSchema = waitlistEntrySchema.extend({ freeStartAt: instantSchema.nullable() });
export type WaitlistOffer = z.output<typeof waitlistOfferSchema>;

/** `full` means that appointments take all of the day's working time, so a cancellation could free a slot. */
const dayStateSchema = z.enum(['free', 'full', 'unavailable', 'course_expired', 'course_gap_too_short']);
export type DayState = z.output<typeof dayStateSchema>;

const branchAlternativeSchema = z.object({
  id: idSchema,
  name: z.string(),
  addressText: z.string(),
  startTimes: z.array(instantSchema),
});
export type BranchAlternative = z.output<typeof branchAlternativeSchema>;

export const waitlistErrors = {
  day_not_full: 409,
  too_many_waitlist_entries: 409,
} as const satisfies ErrorTable;

export const waitlistRoutes = {
  getSlotAlternatives: {
    method: 'GET',
    path: '/slots/alternatives',
    summary: "Offer the next free times, and the same day at the city's other branches",
    access: ACCESS.customerOrDesk,
    input: availabilityQuerySchema.extend({ date: dateSchema }),
    output: z.object({
      dayState: dayStateSchema,
      nextStartTimes: z.array(instantSchema),
      otherBranches: z.array(branchAlternativeSchema),
    }),
  },
  joinWaitlist: {
    method: 'POST',
    path: '/me/waitlist',
    summary: 'Wait for a slot on a full day',
    access: ACCESS.signedIn,
    status: 201,
    input: availabilityQuerySchema.omit({ appointmentId: true, booker: true }).extend({ date: dateSchema }),
    output: waitlistEntrySchema,
  },
  listMyWaitlist: {
    method: 'GET',
    path: '/me/waitlist',
    summary: "List the caller's waitlist entries by date, each with its free slot if it has one",
    access: ACCESS.signedIn,
    input: emptySchema,
    output: createPageSchema(waitlistOfferSchema),
  },
  leaveWaitlist: {
    method: 'DELETE',
    path: '/me/waitlist/:id',
    summary: 'Leave the waitlist of one day',
    access: ACCESS.signedIn,
    input: idInputSchema,
    output: emptySchema,
  },
} satisfies RouteTable;
