import { type Instant, toLocalTime } from './time';

/** No notification goes out by SMS from `start` until `end`, in Vietnam's time. */
export const QUIET_HOURS = { start: '21:00', end: '07:00' } as const;

export function isInQuietHours(instant: Instant): boolean {
  const time = toLocalTime(instant);
  return time >= QUIET_HOURS.start || time < QUIET_HOURS.end;
}
