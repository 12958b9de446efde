import type { AvailabilityQuery } from '@/contract/routes/slots';
import type { BranchAlternative, DayState } from '@/contract/routes/waitlist';
import { getLastBookableDate } from '@/contract/rules/booking-window';
import { checkVisitDate } from '@/contract/rules/courses';
import { addDays, listDates, toLocalDate } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { loadCalendar } from '../booking/calendar';
import { createSlotFinder, loadSlotFinder, type SlotConstraints } from '../booking/slot-finder';

const MAX_START_TIMES = 4;
const MAX_OTHER_BRANCHES = 3;

type DayQuery = AvailabilityQuery & { date: string };

export async function getDayState(db: Db, query: DayQuery, constraints: SlotConstraints): Promise<DayState> {
  const { date } = query;
  const { course, moving } = constraints;
  const courseRefusal = course && checkVisitDate(course, date, moving?.id);
  if (courseRefusal) return courseRefusal;

  const calendar = await loadCalendar(db, { ...query, moving, firstDate: date, lastDate: date });
  if (createSlotFinder(calendar, constraints, db.now)(date, 1).length > 0) return 'free';

  const therapists = calendar.therapists.map((therapist) => ({ ...therapist, bookings: [] }));
  const findSlotsWithoutBookings = createSlotFinder({ ...calendar, therapists }, constraints, db.now);
  return findSlotsWithoutBookings(date, 1).length > 0 ? 'full' : 'unavailable';
}

/** The first free times after `query.date`, with the same branch and therapist. */
export async function listNextStartTimes(
  db: Db,
  query: DayQuery,
  constraints: SlotConstraints,
): Promise<string[]> {
  const slots: Date[] = [];
  async function addFreeSlots(dates: string[]): Promise<void> {
    const [firstDate, lastDate] = [dates[0], dates.at(-1)];
    if (!firstDate || !lastDate || slots.length === MAX_START_TIMES) return;
    const findSlots = await loadSlotFinder(db, { ...query, firstDate, lastDate }, constraints);
    for (const date of dates) slots.push(...findSlots(date, MAX_START_TIMES - slots.length));
  }

  const today = toLocalDate(db.now);
  const laterDates = listDates(
    query.date < today ? today : addDays(query.date, 1),
    getLastBookableDate(db.now),
  );
  // The next day usually has enough, which spares reading the rest of the booking window.
  await addFreeSlots(laterDates.slice(0, 1));
  await addFreeSlots(laterDates.slice(1));
  return slots.map((slot) => slot.toISOString());
}

/** The city's other branches that have a free time on `query.date`, with any therapist. */
export async function listOtherBranches(
  db: Db,
  { branchId, serviceId, courseId, date }: DayQuery,
  { course }: SlotConstraints,
): Promise<BranchAlternative[]> {
  const branches = await db.queryRows<Omit<BranchAlternative, 'startTimes'>>(sql`
    select id, name, address_text from branches
    where active and id <> ${branchId} and city = (select city from branches where id = ${branchId})
    order by search_name, id`);

  const alternatives: BranchAlternative[] = [];
  for (const branch of branches) {
    const calendarQuery = { branchId: branch.id, serviceId, courseId, firstDate: date, lastDate: date };
    const findSlots = await loadSlotFinder(db, calendarQuery, { booker: 'customer', course });
    const startTimes = findSlots(date, MAX_START_TIMES).map((slot) => slot.toISOString());
    if (startTimes.length > 0) alternatives.push({ ...branch, startTimes });
    if (alternatives.length === MAX_OTHER_BRANCHES) break;
  }
  return alternatives;
}
