import { addDays, addMinutes, DAY_MINUTES, toInstant, toLocalDate, toLocalTime } from './time';

export const DAY_BEFORE_REMINDER_MINUTES = DAY_MINUTES;
export const FINAL_REMINDER_MINUTES = 180;
export const EXPIRY_REMINDER_DAYS = 30;

// A reminder held until the quiet hours end at 07:00 would leave no time to cancel a start up to this time.
const LATEST_EARLY_START_TIME = '09:15';
const EVENING_REMINDER_TIME = '20:00';

/** The latest start whose final reminder is due at `now`. An early start is reminded the evening before. */
export function getFinalReminderHorizon(now: Date): Date {
  if (toLocalTime(now) < EVENING_REMINDER_TIME) return addMinutes(now, FINAL_REMINDER_MINUTES);
  return toInstant(addDays(toLocalDate(now), 1), LATEST_EARLY_START_TIME);
}
