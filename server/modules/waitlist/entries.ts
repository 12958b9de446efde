import type { WaitlistEntry } from '@/contract/routes/waitlist';
import { toLocalDate } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';
import { loadSlotFinder } from '../booking/slot-finder';
import { getCourseRecord } from '../courses/queries';

/** Selects from the alias `w`. */
export const SELECT_WAITLIST = sql`
  select w.id, w.customer_id, w.branch_id, w.service_id, w.therapist_id, w.course_id, w.date, w.offered_start_at,
    (select name from branches where id = w.branch_id) as branch_name,
    (select name from services where id = w.service_id) as service_name,
    (select name from users where id = w.therapist_id) as therapist_name
  from waitlist_entries w`;

/**
 * True for an entry (alias `w`) whose day has passed, or whose customer has since booked or moved that service to
 * that day at any branch (ids sort by creation). Deriving it spares every booking a statement for the waitlist.
 */
export function matchEnded(now: Date): Sql {
  return sql`(w.date < ${toLocalDate(now)} or exists (
    select 1 from appointments a join appointment_events event on event.appointment_id = a.id
    where a.customer_id = w.customer_id and a.service_id = w.service_id and local_date(a.start_at) = w.date
      and event.type in ('pending', 'moved') and event.id > w.id))`;
}

/** The slot that the customer was told of while it is free, else the day's first free slot, else null. */
export async function findFreeStartAt(db: Db, entry: WaitlistEntry): Promise<string | null> {
  const { date, courseId, offeredStartAt } = entry;
  const course = courseId ? await getCourseRecord(db, courseId) : undefined;
  const calendarQuery = { ...entry, firstDate: date, lastDate: date };
  const findSlots = await loadSlotFinder(db, calendarQuery, { booker: 'customer', course });
  const startTimes = findSlots(date).map((slot) => slot.toISOString());
  return startTimes.find((startAt) => startAt === offeredStartAt) ?? startTimes[0] ?? null;
}
