import { ApiError } from '@/contract/api-error';
import type { Appointment } from '@/contract/routes/appointments';
import {
  calculateVisitCharge,
  checkVisitDate,
  getNextVisitDueDate,
  getUnbookedPart,
} from '@/contract/rules/courses';
import { toLocalDate } from '@/contract/rules/time';
import type { Db, Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { postCourseEntry } from './ledger';
import { type CourseRecord, getCourseRecord } from './queries';

type Visit = Pick<Appointment, 'customerId' | 'serviceId' | 'startAt'>;

/** Refuses another customer's course as `not_found`, and a course of another service. */
export async function getCourseForService(
  db: Db,
  courseId: string,
  visit: Omit<Visit, 'startAt'>,
): Promise<CourseRecord> {
  const course = await getCourseRecord(db, courseId);
  if (course.customerId !== visit.customerId) throw new ApiError('not_found');
  if (course.serviceId !== visit.serviceId) throw new ApiError('course_service_mismatch');
  return course;
}

function assertVisitDate(course: CourseRecord, startAt: string, movingAppointmentId?: string): void {
  const refusal = checkVisitDate(course, toLocalDate(startAt), movingAppointmentId);
  if (refusal) throw new ApiError(refusal, { minGapDays: course.minGapDays });
}

/**
 * Checks that the course takes one more visit, and returns that visit's charge. The appointment's status is the
 * hold, so the caller writes the appointment while it still holds the customer's lock.
 */
export async function claimCourseSession(tx: Transaction, courseId: string, visit: Visit): Promise<number> {
  const course = await getCourseForService(tx, courseId, visit);
  if (course.expiresOn < toLocalDate(tx.now)) throw new ApiError('course_expired');
  if (getUnbookedPart(course).sessions === 0) throw new ApiError('course_used_up');
  assertVisitDate(course, visit.startAt);
  return calculateVisitCharge(course);
}

export async function assertCourseAllowsMove(
  tx: Transaction,
  courseId: string,
  move: { id: string; startAt: string },
): Promise<void> {
  assertVisitDate(await getCourseRecord(tx, courseId), move.startAt, move.id);
}

/** Takes a completed visit off the course. The caller holds the customer's lock. */
export async function consumeCourseSession(
  tx: Transaction,
  courseId: string,
  appointment: Appointment,
  byUserId: string | null,
): Promise<void> {
  const course = await getCourseRecord(tx, courseId);
  postCourseEntry(tx, course, {
    type: 'used',
    sessionDelta: -1,
    amountVnd: -appointment.priceVnd,
    appointmentId: appointment.id,
    servingBranchId: appointment.branchId,
    byUserId,
  });
  const dueDate = getNextVisitDueDate(toLocalDate(appointment.startAt), course.minGapDays);
  tx.send(sql`update courses set next_visit_due_on = ${dueDate} where id = ${courseId}`);
}
