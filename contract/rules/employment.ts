import type { Employee } from '../routes/employees';
import { addDays, type Instant, toLocalDate } from './time';

const HIRING_CORRECTION_DAYS = 7;

/** The last date on which a change counts as a correction of the terms entered at `hiredAt`. */
export function getCorrectionDeadline(hiredAt: Instant): string {
  return addDays(toLocalDate(hiredAt), HIRING_CORRECTION_DAYS);
}

/** A new salary or branch applies from today. Soon after hiring it is a correction, and applies from the hire date. */
export function getDefaultEffectiveDate(
  { hireDate, correctableUntil }: Pick<Employee, 'hireDate' | 'correctableUntil'>,
  now: Instant,
): string {
  const today = toLocalDate(now);
  const isCorrection = correctableUntil !== null && today <= correctableUntil;
  return isCorrection && hireDate < today ? hireDate : today;
}
