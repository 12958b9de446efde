import {
  DAY_MINUTES,
  getWeekday,
  type Instant,
  MINUTE_MS,
  toEpochMs,
  toInstant,
  toLocalDate,
  toMinuteOfDay,
} from './time';

export const SLOT_STEP_MINUTES = 30;

/** Half-open, in minutes since the Unix epoch. */
export type MinuteRange = readonly [start: number, end: number];

/** A stretch of work that repeats weekly. A break is the gap between two shifts of one weekday. */
export interface Shift {
  weekday: number;
  startTime: string;
  endTime: string;
}

export interface TherapistCalendar {
  id: string;
  hireDate: string;
  /** Null when the therapist has no rota and works all branch hours. */
  shifts: Shift[] | null;
  /** Appointments that are not cancelled. */
  bookings: MinuteRange[];
  /** Approved leave, sick days and days off. */
  absences: MinuteRange[];
}

/** All that decides availability at one branch. `therapists` holds those who perform the service. */
export interface BranchCalendar {
  openTime: string;
  closeTime: string;
  closures: { startDate: string; endDate: string }[];
  therapists: TherapistCalendar[];
}

/** One date at a branch. The times are in minutes since the Unix epoch. */
interface BranchDay {
  midnight: number;
  opening: number;
  closing: number;
  weekday: number;
  therapists: TherapistCalendar[];
}

interface TherapistDay {
  id: string;
  bookingCount: number;
  workingRanges: MinuteRange[];
  busyRanges: MinuteRange[];
}

export function toEpochMinute(instant: Instant): number {
  return Math.floor(toEpochMs(instant) / MINUTE_MS);
}

export function toMinuteRange({ startAt, endAt }: { startAt: Instant; endAt: Instant }): MinuteRange {
  return [toEpochMinute(startAt), toEpochMinute(endAt)];
}

function isOverlapping(first: MinuteRange, second: MinuteRange): boolean {
  return first[0] < second[1] && second[0] < first[1];
}

function getBranchDay(calendar: BranchCalendar, date: string): BranchDay {
  const midnight = toEpochMinute(toInstant(date));
  const isClosed = calendar.closures.some((closure) => closure.startDate <= date && date <= closure.endDate);
  return {
    midnight,
    opening: midnight + toMinuteOfDay(calendar.openTime),
    closing: midnight + toMinuteOfDay(calendar.closeTime),
    weekday: getWeekday(date),
    therapists: isClosed ? [] : calendar.therapists.filter((therapist) => therapist.hireDate <= date),
  };
}

function getTherapistDay(
  { midnight, opening, closing, weekday }: BranchDay,
  therapist: TherapistCalendar,
): TherapistDay {
  const wholeDay: MinuteRange = [midnight, midnight + DAY_MINUTES];
  const isOnDate = (range: MinuteRange): boolean => isOverlapping(range, wholeDay);
  const clampToOpeningHours = (shift: Shift): MinuteRange => [
    Math.max(opening, midnight + toMinuteOfDay(shift.startTime)),
    Math.min(closing, midnight + toMinuteOfDay(shift.endTime)),
  ];

  const bookings = therapist.bookings.filter(isOnDate);
  const shifts = therapist.shifts?.filter((shift) => shift.weekday === weekday);
  return {
    id: therapist.id,
    bookingCount: bookings.length,
    workingRanges: shifts?.map(clampToOpeningHours) ?? [[opening, closing]],
    busyRanges: bookings.concat(therapist.absences.filter(isOnDate)),
  };
}

/** Each therapist's working and busy time on `date`; empty when the branch is closed. */
export function getTherapistDays(calendar: BranchCalendar, date: string): TherapistDay[] {
  const branchDay = getBranchDay(calendar, date);
  return branchDay.therapists.map((therapist) => getTherapistDay(branchDay, therapist));
}

/** The one availability rule behind listing, booking and moving. */
function isTherapistFree(day: TherapistDay, range: MinuteRange): boolean {
  return (
    day.workingRanges.some((working) => working[0] <= range[0] && range[1] <= working[1]) &&
    !day.busyRanges.some((busy) => isOverlapping(busy, range))
  );
}

/** Ids of the therapists who are free for the whole time, the least booked that day first. */
export function findFreeTherapistIds(
  calendar: BranchCalendar,
  startAt: Instant,
  durationMin: number,
): string[] {
  const start = toEpochMinute(startAt);
  return getTherapistDays(calendar, toLocalDate(startAt))
    .filter((day) => isTherapistFree(day, [start, start + durationMin]))
    .sort((first, second) => first.bookingCount - second.bookingCount)
    .map((day) => day.id);
}

interface SlotSearch {
  date: string;
  durationMin: number;
  earliestStart: Date;
  /** Stops the search after this many slots. */
  limit?: number;
}

/** Start times on the grid from opening time at which at least one therapist is free. */
export function listFreeSlots(calendar: BranchCalendar, search: SlotSearch): Date[] {
  const branchDay = getBranchDay(calendar, search.date);
  const { opening, closing, therapists } = branchDay;
  // A therapist's day is worked out on first use, since a search with a limit seldom needs them all.
  const days: TherapistDay[] = [];
  const isAnyoneFree = (range: MinuteRange): boolean =>
    therapists.some((therapist, index) =>
      isTherapistFree((days[index] ??= getTherapistDay(branchDay, therapist)), range),
    );

  const slots: Date[] = [];
  for (let start = opening; start < closing && slots.length !== search.limit; start += SLOT_STEP_MINUTES) {
    if (start * MINUTE_MS < search.earliestStart.getTime()) continue;
    const range: MinuteRange = [start, start + search.durationMin];
    if (isAnyoneFree(range)) slots.push(new Date(start * MINUTE_MS));
  }
  return slots;
}

export function isOnSlotGrid(startAt: Instant, openTime: string): boolean {
  const sinceOpeningMs = toEpochMs(startAt) - toInstant(toLocalDate(startAt), openTime).getTime();
  return sinceOpeningMs % (SLOT_STEP_MINUTES * MINUTE_MS) === 0;
}
