export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 24 * 60;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

// Asia/Ho_Chi_Minh is UTC+7 all year, so local time needs no zone database on the phone or the server.
const LOCAL_OFFSET_MS = 7 * 60 * MINUTE_MS;

/** A Date, an ISO 8601 string or epoch milliseconds. */
export type Instant = Date | string | number;

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'string' ? Date.parse(instant) : instant.valueOf();
}

export function addMinutes(instant: Instant, minutes: number): Date {
  return new Date(toEpochMs(instant) + minutes * MINUTE_MS);
}

/** Adds calendar months in Vietnam's zone; the 31st becomes the last day of a shorter month. */
export function addLocalMonths(instant: Instant, months: number): Date {
  const date = toLocalDate(instant);
  const month = shiftMonth(date.slice(0, 7), months);
  const { lastDate } = getMonthBounds(month);
  const sameDay = month + date.slice(7);
  const targetDate = sameDay < lastDate ? sameDay : lastDate;
  return new Date(toEpochMs(instant) + Date.parse(targetDate) - Date.parse(date));
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `YYYY-MM-DD`, without `toISOString`, which is several times slower. */
function toUtcDate(epochMs: number): string {
  const date = new Date(epochMs);
  return `${date.getUTCFullYear()}-${padTwoDigits(date.getUTCMonth() + 1)}-${padTwoDigits(date.getUTCDate())}`;
}

/** `YYYY-MM-DD` in Vietnam. */
export function toLocalDate(instant: Instant): string {
  return toUtcDate(toEpochMs(instant) + LOCAL_OFFSET_MS);
}

/** `YYYY-MM` in Vietnam. */
export function toLocalMonth(instant: Instant): string {
  return toLocalDate(instant).slice(0, 7);
}

/** `HH:mm` in Vietnam. */
export function toLocalTime(instant: Instant): string {
  return new Date(toEpochMs(instant) + LOCAL_OFFSET_MS).toISOString().slice(11, 16);
}

export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** The instant at which clocks in Vietnam show `time` on `date`. */
export function toInstant(date: string, time = '00:00'): Date {
  return new Date(Date.parse(date) - LOCAL_OFFSET_MS + toMinuteOfDay(time) * MINUTE_MS);
}

export function addDays(date: string, days: number): string {
  return toUtcDate(Date.parse(date) + days * DAY_MS);
}

/** Every date from `firstDate` to `lastDate`, both included. */
export function listDates(firstDate: string, lastDate: string): string[] {
  const dayCount = (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function shiftMonth(month: string, months: number): string {
  const monthIndex = Number(month.slice(5, 7)) - 1 + months;
  return new Date(Date.UTC(Number(month.slice(0, 4)), monthIndex)).toISOString().slice(0, 7);
}

export function getMonthBounds(month: string): { firstDate: string; lastDate: string } {
  return { firstDate: `${month}-01`, lastDate: addDays(`${shiftMonth(month, 1)}-01`, -1) };
}

/** `2027-03-02` as `02/03/2027`, and the month `2027-03` as `03/2027`, in both languages. */
export function formatDate(date: string): string {
  return date.split('-').reverse().join('/');
}

/** `09:00, 02/03/2027` in both languages. */
export function formatDateTime(instant: Instant): string {
  return `${toLocalTime(instant)}, ${formatDate(toLocalDate(instant))}`;
}
