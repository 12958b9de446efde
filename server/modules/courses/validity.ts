import { ApiError, createFieldError } from '@/contract/api-error';
import { getUnbookedPart } from '@/contract/rules/courses';
import { toLocalDate } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { postCourseEntry } from './ledger';
import type { CourseRecord } from './queries';

/**
 * Closes the unbooked sessions of a course past its last date, and returns their value. A visit that still holds
 * a session can be completed afterwards. `course` comes from `lockCourse`.
 */
export async function expireUnbookedSessions(tx: Transaction, course: CourseRecord): Promise<number> {
  const { sessions, amountVnd } = getUnbookedPart(course);
  if (course.expiresOn >= toLocalDate(tx.now) || sessions === 0) return 0;
  await postCourseEntry(tx, course, {
    type: 'expired',
    sessionDelta: -sessions,
    amountVnd: -amountVnd,
    byUserId: null,
  });
  return amountVnd;
}

/** Sets a later last date and reopens the expired sessions. `course` comes from `lockCourse`. */
export async function postponeExpiry(
  tx: Transaction,
  course: CourseRecord,
  expiresOn: string,
  byUserId: string,
): Promise<void> {
  if (expiresOn <= course.expiresOn || expiresOn < toLocalDate(tx.now))
    throw createFieldError('expiresOn', 'expiry_not_later');
  const expired = await tx.queryRow<{ sessionDelta: number; amountVnd: number }>(sql`
    select coalesce(-sum(session_delta), 0) as session_delta, coalesce(-sum(amount_vnd), 0) as amount_vnd
    from course_entries where course_id = ${course.id} and type in ('expired', 'reinstated')`);
  if (course.sessionsOpen + expired.sessionDelta === 0) throw new ApiError('course_used_up');

  await tx.execute(sql`update courses set expires_on = ${expiresOn} where id = ${course.id}`);
  if (expired.sessionDelta > 0)
    await postCourseEntry(tx, course, { type: 'reinstated', ...expired, byUserId });
  tx.markStale(['courses'], { userIds: [course.customerId], branchId: course.branchId });
}
