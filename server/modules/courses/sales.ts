import { ApiError } from '@/contract/api-error';
import { getCourseExpiry, getUnbookedPart } from '@/contract/rules/courses';
import { toLocalDate } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { linkCustomerToBranch } from '../people/branch-customers';
import { type NewCourse, openCourses, postCourseEntry } from './ledger';
import { getCoursePlanOnSale } from './plans';
import type { CourseRecord } from './queries';

interface CourseSale {
  planId: string;
  customerId: string;
  branchId: string;
  /** What the customer pays, after any discount. */
  priceVnd: number;
  byUserId: string;
}

/** Records the debt to the customer. It is not income and earns no points. Returns the course's id. */
export async function sellCourse(tx: Transaction, sale: CourseSale): Promise<string> {
  const { planId, customerId, branchId, priceVnd, byUserId } = sale;
  const { name, serviceId, sessions, minGapDays, validMonths } = await getCoursePlanOnSale(tx, planId);
  const expiresOn = getCourseExpiry(tx.now, validMonths);
  const [courseId] = await openCourses(tx, { type: 'sold', branchId, byUserId }, [
    {
      customerId,
      planId,
      name,
      serviceId,
      sessions,
      sessionsUsed: 0,
      priceVnd,
      minGapDays: minGapDays ?? 0,
      expiresOn,
    },
  ]);
  if (!courseId) throw new Error(`no course was inserted for planId ${planId}`);
  await linkCustomerToBranch(tx, customerId, branchId);
  tx.markStale(['courses'], { userIds: [customerId], branchId });
  return courseId;
}

/** Takes over courses sold before the branch used the app. Each has `sessionsUsed` below `sessions`. */
export async function importCourses(
  tx: Transaction,
  origin: { branchId: string; byUserId: string },
  courses: readonly NewCourse[],
): Promise<void> {
  await openCourses(tx, { ...origin, type: 'imported' }, courses);
  tx.markStale(['courses'], { everyone: true });
}

/**
 * Closes the sessions that are neither used nor booked, and returns them with the amount to pay back.
 * `course` comes from `lockCourse`. The caller moves the money and records the audit entry.
 */
export function refundUnusedSessions(
  tx: Transaction,
  course: CourseRecord,
  byUserId: string,
): { sessions: number; amountVnd: number } {
  if (course.expiresOn < toLocalDate(tx.now)) throw new ApiError('course_expired');
  const unbooked = getUnbookedPart(course);
  if (unbooked.sessions === 0) throw new ApiError('course_used_up');
  postCourseEntry(tx, course, {
    type: 'refunded',
    sessionDelta: -unbooked.sessions,
    amountVnd: -unbooked.amountVnd,
    byUserId,
  });
  return unbooked;
}
