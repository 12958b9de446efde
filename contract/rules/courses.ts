import { sumBy } from './money';
import { addDays, addLocalMonths, type Instant, toLocalDate } from './time';

export const MAX_COURSE_SESSIONS = 100;
export const MAX_COURSE_VALID_MONTHS = 60;
export const MAX_COURSE_GAP_DAYS = 180;

/** When the next visit is due on a course that sets no least gap. */
const DEFAULT_VISIT_INTERVAL_DAYS = 7;

/** A visit that holds a session (booked or in service) or has used one (completed). */
export interface CourseVisit {
  appointmentId: string;
  date: string;
  priceVnd: number;
  isHeld: boolean;
}

/** All that decides whether, when and at what charge a course takes another visit. */
export interface CourseState {
  sessions: number;
  priceVnd: number;
  minGapDays: number;
  /** The last valid date. */
  expiresOn: string;
  /** Sessions neither used, refunded nor expired. Held sessions are included. */
  sessionsOpen: number;
  /** The value of the open sessions. */
  balanceVnd: number;
  visits: CourseVisit[];
}

export function calculateSessionShare(course: { priceVnd: number; sessions: number }): number {
  return Math.floor(course.priceVnd / course.sessions);
}

export function getCourseExpiry(soldAt: Instant, validMonths: number): string {
  return toLocalDate(addLocalMonths(soldAt, validMonths));
}

export function getNextVisitDueDate(previousDate: string, minGapDays = 0): string {
  return addDays(previousDate, minGapDays || DEFAULT_VISIT_INTERVAL_DAYS);
}

/** Whether every session fits into the validity at the least gap, counting 30 days a month. */
export function canFinishInTime(plan: {
  sessions: number;
  minGapDays: number | null;
  validMonths: number;
}): boolean {
  return (plan.sessions - 1) * (plan.minGapDays ?? 0) <= plan.validMonths * 30;
}

/** The open sessions that no appointment holds, and their value. */
export function getUnbookedPart(course: CourseState): { sessions: number; amountVnd: number } {
  const heldVisits = course.visits.filter((visit) => visit.isHeld);
  return {
    sessions: course.sessionsOpen - heldVisits.length,
    amountVnd: course.balanceVnd - sumBy(heldVisits, (visit) => visit.priceVnd),
  };
}

/** The visit that takes the last unbooked session takes the rest, so the charges sum to the price in any order. */
export function calculateVisitCharge(course: CourseState): number {
  const unbooked = getUnbookedPart(course);
  return unbooked.sessions === 1 ? unbooked.amountVnd : calculateSessionShare(course);
}

/** Returns why no visit may fall on `date`, or null. The visit `movingAppointmentId` does not count against itself. */
export function checkVisitDate(
  course: CourseState,
  date: string,
  movingAppointmentId?: string,
): 'course_expired' | 'course_gap_too_short' | null {
  if (date > course.expiresOn) return 'course_expired';
  const isTooClose = course.visits.some(
    (visit) =>
      visit.appointmentId !== movingAppointmentId &&
      date > addDays(visit.date, -course.minGapDays) &&
      date < addDays(visit.date, course.minGapDays),
  );
  return isTooClose ? 'course_gap_too_short' : null;
}
