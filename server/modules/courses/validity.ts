import { ApiError, createFieldError } from '@/contract/api-error';
import { getUnbookedPart } from '@/contract/rules/courses';
import { addDays, formatDate, toLocalDate } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { matchDue } from '@/server/jobs/match-due';
import { createRowSweep } from '@/server/jobs/sweep';
import { recordAudit } from '../audit/audit-log';
import { postFinanceEntry } from '../finance/ledger';
import { type NotificationTexts, sendNotification } from '../notifications/send-notification';
import { postCourseEntry } from './ledger';
import { type CourseRecord, lockCourse } from './queries';

async function postExpiryIncome(
  tx: Transaction,
  course: CourseRecord,
  entry: { amountVnd: number; reversesId?: string; byUserId: string | null },
): Promise<void> {
  await postFinanceEntry(tx, {
    ...entry,
    branchId: course.branchId,
    kind: 'income',
    category: 'expired_course',
    sourceType: 'course',
    sourceId: course.id,
  });
}

/** A visit that still holds a session is left out, so that it can be completed after the last date. */
async function expireUnbookedSessions(tx: Transaction, courseId: string): Promise<void> {
  const course = await lockCourse(tx, courseId);
  const { sessions, amountVnd } = getUnbookedPart(course);
  if (course.expiresOn >= toLocalDate(tx.now) || sessions === 0) return;
  postCourseEntry(tx, course, {
    type: 'expired',
    sessionDelta: -sessions,
    amountVnd: -amountVnd,
    byUserId: null,
  });
  if (amountVnd > 0) await postExpiryIncome(tx, course, { amountVnd, byUserId: null });
}

export const expireDueCourses = createRowSweep(
  (now) =>
    sql`select id from courses where sessions_open > 0 and ${matchDue(sql`expires_on`, addDays(toLocalDate(now), -1))}`,
  expireUnbookedSessions,
);

/** Reopens the expired sessions and reverses their income. Returns how many were reopened. */
async function reinstateExpiredSessions(
  tx: Transaction,
  course: CourseRecord,
  byUserId: string,
): Promise<number> {
  const expired = await tx.queryRow<{ sessionDelta: number; amountVnd: number }>(sql`
    select coalesce(-sum(session_delta), 0) as session_delta, coalesce(-sum(amount_vnd), 0) as amount_vnd
    from course_entries where course_id = ${course.id} and type in ('expired', 'reinstated')`);
  if (expired.sessionDelta === 0) return 0;
  postCourseEntry(tx, course, { type: 'reinstated', ...expired, byUserId });

  const incomeEntries = await tx.queryRows<{ id: string; amountVnd: number }>(sql`
    select id, amount_vnd from finance_entries entry
    where source_id = ${course.id} and reverses_id is null
      and not exists (select 1 from finance_entries where reverses_id = entry.id)`);
  for (const { id, amountVnd } of incomeEntries) {
    await postExpiryIncome(tx, course, { amountVnd: -amountVnd, reversesId: id, byUserId });
  }
  return expired.sessionDelta;
}

function describeExtension(courseName: string, expiresOn: string): NotificationTexts {
  const date = formatDate(expiresOn);
  return {
    vi: { title: 'Liệu trình đã được gia hạn', body: `${courseName} dùng được đến hết ${date}.` },
    en: { title: 'Your course has been extended', body: `${courseName} is now valid until ${date}.` },
  };
}

/** `course` comes from `lockCourse`. */
export async function extendCourse(
  tx: Transaction,
  course: CourseRecord,
  { expiresOn, reason }: { expiresOn: string; reason: string },
  byUserId: string,
): Promise<void> {
  const { id, name, branchId, customerId } = course;
  if (expiresOn <= course.expiresOn || expiresOn < toLocalDate(tx.now))
    throw createFieldError('expiresOn', 'expiry_not_later');
  const reinstatedCount = await reinstateExpiredSessions(tx, course, byUserId);
  if (course.sessionsOpen + reinstatedCount === 0) throw new ApiError('course_used_up');

  tx.send(sql`update courses set expires_on = ${expiresOn} where id = ${id}`);
  recordAudit(tx, {
    action: 'course_extended',
    byUserId,
    branchId,
    subjectUserId: customerId,
    subjectName: name,
    refId: id,
    before: course.expiresOn,
    after: expiresOn,
    note: reason,
  });
  sendNotification(tx, {
    userIds: [customerId],
    kind: 'course',
    refId: id,
    texts: describeExtension(name, expiresOn),
  });
  tx.markStale(['courses'], { userIds: [customerId], branchId });
}
