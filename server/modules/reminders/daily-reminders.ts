import { EXPIRY_REMINDER_DAYS } from '@/contract/rules/reminders';
import { addDays, toInstant, toLocalDate } from '@/contract/rules/time';
import { type Sql, sql } from '@/server/db/sql';
import { selectCourses } from '../courses/queries';
import { type CourseFacts, describeCourseExpiry, describePointsExpiry, describeVisitDue } from './messages';
import { createDailySweep, createReminderSweep, type DueReminder, MAX_OVERDUE_DAYS } from './reminder-sweep';

function toLocalMidnight(date: Sql): Sql {
  return sql`${date}::timestamp at time zone 'Asia/Ho_Chi_Minh'`;
}

/** Valid courses with a visit left to book. `dateColumn` and `condition` use the aliases `c` and `course`. */
function selectBookableCourses(now: Date, dateColumn: Sql, condition: Sql): Sql {
  return sql`
    select c.customer_id as user_id, c.id as ref_id, ${toLocalMidnight(dateColumn)} as target_at,
      c.name, c.expires_on, course.sessions_left
    from courses c join (${selectCourses(now)}) course on course.id = c.id
    where c.sessions_open > 0 and course.sessions_left > 0 and ${condition}`;
}

const sendVisitDueReminders = createReminderSweep<DueReminder & CourseFacts>({
  type: 'course_visit_due',
  selectDue(now) {
    const today = toLocalDate(now);
    return selectBookableCourses(
      now,
      sql`c.next_visit_due_on`,
      sql`c.next_visit_due_on between ${addDays(today, -MAX_OVERDUE_DAYS)} and ${today} and course.sessions_booked = 0`,
    );
  },
  buildNotification: (course) => ({ kind: 'course', refId: course.refId, texts: describeVisitDue(course) }),
});

const sendCourseExpiryReminders = createReminderSweep<DueReminder & CourseFacts>({
  type: 'course_expiry',
  selectDue: (now) =>
    selectBookableCourses(
      now,
      sql`c.expires_on`,
      sql`c.expires_on <= ${addDays(toLocalDate(now), EXPIRY_REMINDER_DAYS)}`,
    ),
  buildNotification: (course) => ({
    kind: 'course',
    refId: course.refId,
    texts: describeCourseExpiry(course),
  }),
});

const sendPointsExpiryReminders = createReminderSweep<DueReminder & { points: number }>({
  type: 'points_expiry',
  selectDue: (now) => sql`
    select customer_id as user_id, customer_id as ref_id,
      ${toLocalMidnight(sql`local_date(expires_at)`)} as target_at, sum(remaining) as points
    from point_lots
    where remaining > 0 and expires_at > ${now}
      and expires_at < ${toInstant(addDays(toLocalDate(now), EXPIRY_REMINDER_DAYS + 1))}
    group by customer_id, local_date(expires_at)`,
  buildNotification: ({ points, targetAt }) => ({
    kind: 'points',
    texts: describePointsExpiry(points, toLocalDate(targetAt)),
  }),
});

export const sendDailyReminders = createDailySweep([
  sendVisitDueReminders,
  sendCourseExpiryReminders,
  sendPointsExpiryReminders,
]);
