// Expiry and extension write to both the course and the finance ledger, so they sit on the floor above the two.
import { ApiError } from '@/contract/api-error';
import type { courseExtensionRoutes } from '@/contract/routes/courses';
import { formatDate, toLocalDate } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { createRowSweep } from '@/server/jobs/sweep';
import { recordAudit } from '../audit/audit-log';
import { type CourseRecord, getCourse, lockCourse } from '../courses/queries';
import { expireUnbookedSessions, postponeExpiry } from '../courses/validity';
import { postFinanceEntry } from '../finance/ledger';
import { type NotificationTexts, sendNotification } from '../notifications/send-notification';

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

async function reverseExpiryIncome(tx: Transaction, course: CourseRecord, byUserId: string): Promise<void> {
  const entries = await tx.queryRows<{ id: string; amountVnd: number }>(sql`
    select id, amount_vnd from finance_entries entry
    where source_id = ${course.id} and reverses_id is null
      and not exists (select 1 from finance_entries where reverses_id = entry.id)`);
  for (const { id, amountVnd } of entries) {
    await postExpiryIncome(tx, course, { amountVnd: -amountVnd, reversesId: id, byUserId });
  }
}

function describeExtension(courseName: string, expiresOn: string): NotificationTexts {
  const date = formatDate(expiresOn);
  return {
    vi: { title: 'Liệu trình đã được gia hạn', body: `${courseName} dùng được đến hết ${date}.` },
    en: { title: 'Your course has been extended', body: `${courseName} is now valid until ${date}.` },
  };
}

export const expireDueCourses = createRowSweep(
  (now) => sql`select id from courses where sessions_open > 0 and expires_on < ${toLocalDate(now)}`,
  async (tx, id) => {
    const course = await lockCourse(tx, id);
    const amountVnd = await expireUnbookedSessions(tx, course);
    if (amountVnd > 0) await postExpiryIncome(tx, course, { amountVnd, byUserId: null });
  },
);

export const courseExtensionHandlers: Handlers<typeof courseExtensionRoutes> = {
  async extendCourse({ tx, scope, input: { id, expiresOn, reason } }) {
    const course = await lockCourse(tx, id);
    if (!scope.hasBranch(course.branchId)) throw new ApiError('not_found');

    await postponeExpiry(tx, course, expiresOn, scope.userId);
    await reverseExpiryIncome(tx, course, scope.userId);
    await recordAudit(tx, {
      action: 'course_extended',
      byUserId: scope.userId,
      branchId: course.branchId,
      subjectUserId: course.customerId,
      subjectName: course.name,
      refId: id,
      before: course.expiresOn,
      after: expiresOn,
      note: reason,
    });
    await sendNotification(tx, {
      userIds: [course.customerId],
      kind: 'course',
      refId: id,
      texts: describeExtension(course.name, expiresOn),
    });
    return getCourse(tx, id);
  },
};
