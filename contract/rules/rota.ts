import type { Shift } from './slots';

export interface TimeSpan {
  startTime: string;
  endTime: string;
}

/** One weekday of a rota. A weekday without one is a weekly day off. */
export interface WorkingDay extends Shift {
  break: TimeSpan | null;
}

export function isBreakWithinHours(dayBreak: TimeSpan, hours: TimeSpan): boolean {
  return hours.startTime < dayBreak.startTime && dayBreak.endTime < hours.endTime;
}

export interface OpeningHours {
  openTime: string;
  closeTime: string;
}

export function createFullDay(weekday: number, { openTime, closeTime }: OpeningHours): WorkingDay {
  return { weekday, startTime: openTime, endTime: closeTime, break: null };
}

/** The week of a therapist who has no rota. */
export function createFullWeek(openingHours: OpeningHours): WorkingDay[] {
  return Array.from({ length: 7 }, (_, weekday) => createFullDay(weekday, openingHours));
}

export function toShifts(workingDays: readonly WorkingDay[]): Shift[] {
  return workingDays.flatMap(({ break: dayBreak, ...shift }) =>
    dayBreak
      ? [
          { ...shift, endTime: dayBreak.startTime },
          { ...shift, startTime: dayBreak.endTime },
        ]
      : [shift],
  );
}

/** The inverse of `toShifts`. */
export function toWorkingDays(shifts: readonly Shift[]): WorkingDay[] {
  const daysByWeekday = new Map<number, WorkingDay>();
  for (const shift of shifts) {
    const firstShift = daysByWeekday.get(shift.weekday);
    daysByWeekday.set(shift.weekday, {
      ...shift,
      startTime: firstShift?.startTime ?? shift.startTime,
      break: firstShift ? { startTime: firstShift.endTime, endTime: shift.startTime } : null,
    });
  }
  return [...daysByWeekday.values()];
}
