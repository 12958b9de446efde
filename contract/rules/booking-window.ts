import { isOnSlotGrid } from './slots';
import { addDays, addMinutes, type Instant, toLocalDate } from './time';

export const BOOKING_LEAD_MINUTES = 30;
export const BOOKING_WINDOW_DAYS = 60;
const CHANGE_CUTOFF_MINUTES = 120;

// A walk-in seated "now" is a few minutes in the past by the time the desk has typed their name.
const DESK_BACKDATE_MINUTES = 15;

/** Who makes a booking. The lead time, the grid and the change cut-off bind only `customer`. */
export type Booker = 'customer' | 'desk';

export function getEarliestStart(now: Date, booker: Booker): Date {
  return addMinutes(now, booker === 'desk' ? -DESK_BACKDATE_MINUTES : BOOKING_LEAD_MINUTES);
}

export function getLastBookableDate(now: Date): string {
  return addDays(toLocalDate(now), BOOKING_WINDOW_DAYS);
}

export function checkStartTime(request: {
  startAt: Date;
  openTime: string;
  booker: Booker;
  now: Date;
}): 'outside_booking_window' | 'off_slot_grid' | null {
  const { startAt, openTime, booker, now } = request;
  if (startAt < getEarliestStart(now, booker) || toLocalDate(startAt) > getLastBookableDate(now)) {
    return 'outside_booking_window';
  }
  return booker === 'customer' && !isOnSlotGrid(startAt, openTime) ? 'off_slot_grid' : null;
}

export function getChangeDeadline(startAt: Instant): Date {
  return addMinutes(startAt, -CHANGE_CUTOFF_MINUTES);
}

export function canCustomerChange(startAt: Instant, now: Date): boolean {
  return now <= getChangeDeadline(startAt);
}
