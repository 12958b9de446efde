import type { AvailabilityQuery } from '@/contract/routes/slots';
import { getLastBookableDate } from '@/contract/rules/booking-window';
import { listDates, toLocalDate } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { loadSlotFinder, type SlotConstraints } from './slot-finder';

const FIRST_PASS_THERAPIST_COUNT = 2;

/**
 * Tells for each day of the booking window whether it has a free slot. One free therapist settles a day,
 * so a first pass reads only a few, and everyone is read only for the days that it leaves unsettled.
 */
export async function listSlotDays(
  db: Db,
  query: AvailabilityQuery,
  constraints: SlotConstraints,
): Promise<{ date: string; hasFreeSlot: boolean }[]> {
  async function filterFullDates(dates: string[], therapistLimit?: number): Promise<string[]> {
    const [firstDate, lastDate] = [dates[0], dates.at(-1)];
    if (!firstDate || !lastDate) return [];
    const findSlots = await loadSlotFinder(
      db,
      { ...query, firstDate, lastDate, therapistLimit },
      constraints,
    );
    return dates.filter((date) => findSlots(date, 1).length === 0);
  }

  const dates = listDates(toLocalDate(db.now), getLastBookableDate(db.now));
  const unsettledDates = query.therapistId ? dates : await filterFullDates(dates, FIRST_PASS_THERAPIST_COUNT);
  const fullDates = await filterFullDates(unsettledDates);
  return dates.map((date) => ({ date, hasFreeSlot: !fullDates.includes(date) }));
}
