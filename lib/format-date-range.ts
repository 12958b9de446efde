import type { DatePeriod } from '@/contract/rules/leave';
import { formatShortDate } from './format';

/** `Fri 22/01 – Sat 23/01/2027`, or `Fri 22/01/2027` for a single date. */
export function formatDateRange({ startDate, endDate }: DatePeriod): string {
  const end = `${formatShortDate(endDate)}/${endDate.slice(0, 4)}`;
  return startDate === endDate ? end : `${formatShortDate(startDate)} – ${end}`;
}
