import type { AvailabilityQuery } from '@/contract/routes/slots';
import type { BranchAlternative, DayState } from '@/contract/routes/waitlist';
import { getLastBookableDate } from '@/contract/rules/booking-window';
import { checkVisitDate } from '@/contract/rules/courses';
import { addDays, listDates, toLocalDate } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';
import { loadBranchCalendars, loadCalendar, type ServiceCalendar } from '../booking/calendar';
import { createSlotFinder, loadSlotFinder, type SlotConstraints } from '../booking/slot-finder';

const MAX_START_TIMES = 4;
const MAX_OTHER_BRANCHES = 3;

type DayQuery = AvailabilityQuery & { date: string };

export function getDayState(
  calendar: ServiceCalendar,
  date: string,
  constraints: SlotConstraints,
  now: Date,
): DayState {
  const { course, moving } = constraints;
  const courseRefusal = course && checkVisitDate(course, date, moving?.id);
  if (courseRefusal) return courseRefusal;
  if (createSlotFinder(calendar, constraints, now)(date, 1).length > 0) return 'free';

  const therapists = calendar.therapists.map((therapist) => ({ ...therapist, bookings: [] }));
  const findSlotsWithoutBookings = createSlotFinder({ ...calendar, therapists }, constraints, now);
  return findSlotsWithoutBookings(date, 1).length > 0 ? 'full' : 'unavailable';
}

/** The first `limit` free slots from `firstDate` to the end of the booking window. */
async function listLaterSlots(
  db: Db,
  query: AvailabilityQuery & { firstDate: string; limit: number },
  constraints: SlotConstraints,
): Promise<Date[]> {
  const today = toLocalDate(db.now);
  const firstDate = query.firstDate < today ? today : query.firstDate;
  const lastDate = getLastBookableDate(db.now);
  if (query.limit === 0 || firstDate > lastDate) return [];

  const findSlots = await loadSlotFinder(db, { ...query, firstDate, lastDate }, constraints);
  const slots: Date[] = [];
  for (const date of listDates(firstDate, lastDate))
    slots.push(...findSlots(date, query.limit - slots.length));
  return slots;
}

/** The state of `query.date` and the first free times after it, with the same branch and therapist. */
export async function getBranchOutlook(
  db: Db,
  query: DayQuery,
  constraints: SlotConstraints,
): Promise<{ dayState: DayState; nextStartTimes: string[] }> {
  // The next day usually has enough free times, which spares reading the rest of the booking window.
  const nextDate = addDays(query.date, 1);
  const calendar = await loadCalendar(db, {
    ...query,
    moving: constraints.moving,
    firstDate: query.date,
    lastDate: nextDate,
  });
  const nextDaySlots = createSlotFinder(calendar, constraints, db.now)(nextDate, MAX_START_TIMES);
  const laterSearch = {
    ...query,
    firstDate: addDays(nextDate, 1),
    limit: MAX_START_TIMES - nextDaySlots.length,
  };
  const laterSlots = await listLaterSlots(db, laterSearch, constraints);
  return {
    dayState: getDayState(calendar, query.date, constraints, db.now),
    nextStartTimes: [...nextDaySlots, ...laterSlots].map((slot) => slot.toISOString()),
  };
}

/** The city's other branches that have a free time on `query.date`, with any therapist. */
export async function listOtherBranches(
  db: Db,
  { branchId, serviceId, courseId, date }: DayQuery,
  { course }: SlotConstraints,
): Promise<BranchAlternative[]> {
  async function searchBranches(limitClause: Sql): Promise<BranchAlternative[]> {
    const branches = sql`
      select * from branches
      where active and id <> ${branchId} and city = (select city from branches where id = ${branchId})
      order by search_name, id ${limitClause}`;
    const calendars = await loadBranchCalendars(db, branches, {
      serviceId,
      courseId,
      firstDate: date,
      lastDate: date,
    });
    return calendars
      .map((calendar) => ({
        id: calendar.branchId,
        name: calendar.branchName,
        addressText: calendar.branchAddress,
        startTimes: createSlotFinder(
          calendar,
          { booker: 'customer', course },
          db.now,
        )(date, MAX_START_TIMES).map((slot) => slot.toISOString()),
      }))
      .filter(({ startTimes }) => startTimes.length > 0);
  }

  const alternatives = await searchBranches(sql`limit ${MAX_OTHER_BRANCHES}`);
  if (alternatives.length < MAX_OTHER_BRANCHES)
    alternatives.push(...(await searchBranches(sql`offset ${MAX_OTHER_BRANCHES}`)));
  return alternatives.slice(0, MAX_OTHER_BRANCHES);
}
