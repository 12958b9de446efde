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
  instantSchema,
  monthSchema,
  pageInputSchema,
  reasonSchema,
} from '../schemas';
import { SERVICE_CATEGORIES } from '../service-categories';
import { coursePlanRoutes } from './course-plans';
import { reportScopeSchema } from './finance';
import { treatmentNoteRoutes } from './treatment-notes';

const courseSchema = z.object({
  id: idSchema,
  name: z.string(),
  status: z.enum(['active', 'completed', 'expired', 'refunded']),
  customerId: idSchema,
  customerName: z.string(),
  /** The selling branch. */
  branchId: idSchema,
  branchName: z.string(),
  serviceId: idSchema,
  serviceName: z.string(),
  serviceCategory: z.enum(SERVICE_CATEGORIES),
  sessions: z.int(),
  sessionsUsed: z.int(),
  /** Held by appointments that are not completed yet. */
  sessionsBooked: z.int(),
  /** Still free to book; 0 once the course has expired. */
  sessionsLeft: z.int(),
  priceVnd: z.int(),
  /** Still owed to the customer, booked visits included. */
  balanceVnd: z.int(),
  /** The value of `sessionsLeft`. */
  refundableVnd: z.int(),
  minGapDays: z.int(),
  /** The last valid date. */
  expiresOn: dateSchema,
  createdAt: instantSchema,
});
export type Course = z.output<typeof courseSchema>;

/** `lastBranchId` is the branch of the latest visit, or the selling branch before the first. */
const ownCourseSchema = courseSchema.extend({ lastBranchId: idSchema });
export type OwnCourse = z.output<typeof ownCourseSchema>;

const courseAppointmentSchema = z.object({
  id: idSchema,
  startAt: instantSchema,
  status: z.enum(APPOINTMENT_STATUSES),
  branchId: idSchema,
  branchName: z.string(),
});
export type CourseAppointment = z.output<typeof courseAppointmentSchema>;

/** One month of the courses that a branch sold. `owedVnd` is the debt to customers at the month's end. */
const courseTotalsSchema = z.object({
  soldCount: z.int(),
  soldVnd: z.int(),
  importedVnd: z.int(),
  usedCount: z.int(),
  usedVnd: z.int(),
  refundedVnd: z.int(),
  expiredVnd: z.int(),
  owedVnd: z.int(),
});
export type CourseTotals = z.output<typeof courseTotalsSchema>;

export const coursesErrors = {
  course_used_up: 409,
  course_expired: 409,
  course_gap_too_short: 409,
  course_service_mismatch: 409,
  course_plan_inactive: 409,
  consent_required: 409,
} as const satisfies ErrorTable;

export const soldCourseRoutes = {
  listMyCourses: {
    method: 'GET',
    path: '/me/courses',
    summary: "List the caller's courses, newest first",
    access: ACCESS.signedIn,
    input: pageInputSchema,
    output: createPageSchema(ownCourseSchema),
  },
  listCustomerCourses: {
    method: 'GET',
    path: '/customers/:id/courses',
    summary: "List a customer's courses, which any branch serves",
    access: ACCESS.desk,
    input: pageInputSchema.extend({ id: idSchema }),
    output: createPageSchema(courseSchema),
  },
  listBranchCourses: {
    method: 'GET',
    path: '/courses',
    summary: 'List the courses sold in `month`, or without it those still owed, soonest to expire first',
    access: ACCESS.manager,
    input: pageInputSchema.extend({ branchId: idSchema.optional(), month: monthSchema.optional() }),
    output: createPageSchema(courseSchema),
  },
  getCourse: {
    method: 'GET',
    path: '/courses/:id',
    summary: "Read a course with its visits. The desk sees only its own branches' visits",
    access: ACCESS.customerOrDesk,
    input: idInputSchema,
    output: courseSchema.extend({ appointments: z.array(courseAppointmentSchema) }),
  },
  getCourseTotals: {
    method: 'GET',
    path: '/finance/courses',
    summary: 'Total the courses sold, used and still owed in a month',
    access: ACCESS.owner,
    input: reportScopeSchema.extend({ month: monthSchema }),
    output: courseTotalsSchema,
  },
  extendCourse: {
    method: 'POST',
    path: '/courses/:id/extend',
    summary: 'Give a course a later last date, reversing any expiry income',
    access: ACCESS.manager,
    input: idInputSchema.extend({ expiresOn: dateSchema, reason: reasonSchema }),
    output: courseSchema,
  },
} satisfies RouteTable;

export const coursesRoutes = {
  ...coursePlanRoutes,
  ...soldCourseRoutes,
  ...treatmentNoteRoutes,
} satisfies RouteTable;
