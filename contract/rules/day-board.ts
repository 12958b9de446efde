import type { MinuteRange } from './slots';

export const OFF_REASONS = ['leave', 'sick', 'day_off', 'off_shift'] as const;

export interface OffPeriod {
  reason: (typeof OFF_REASONS)[number];
  range: MinuteRange;
}

function subtractRanges(range: MinuteRange, removedRanges: readonly MinuteRange[]): MinuteRange[] {
  let parts = [range];
  for (const [removedStart, removedEnd] of removedRanges.filter(([start, end]) => start < end)) {
    parts = parts
      .flatMap(([start, end]): MinuteRange[] => [
        [start, Math.min(end, removedStart)],
        [Math.max(start, removedEnd), end],
      ])
      .filter(([start, end]) => start < end);
  }
  return parts;
}

/** The disjoint parts of `openingHours` in which a therapist does not work. An absence takes precedence over the rota. */
export function listOffPeriods(
  openingHours: MinuteRange,
  workingRanges: readonly MinuteRange[],
  absences: readonly OffPeriod[],
): OffPeriod[] {
  const [opening, closing] = openingHours;
  const offShiftPeriods = subtractRanges(openingHours, workingRanges).map((range): OffPeriod => ({
    reason: 'off_shift',
    range,
  }));

  const periods: OffPeriod[] = [];
  for (const { reason, range } of [...absences, ...offShiftPeriods]) {
    const start = Math.max(range[0], opening);
    const end = Math.min(range[1], closing);
    if (start >= end) continue;
    const coveredRanges = periods.map((period) => period.range);
    periods.push(...subtractRanges([start, end], coveredRanges).map((part) => ({ reason, range: part })));
  }
  return periods.sort((first, second) => first.range[0] - second.range[0]);
}
