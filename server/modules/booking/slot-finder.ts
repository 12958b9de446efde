import type { Appointment } from '@/contract/routes/appointments';
import type { AvailabilityQuery } from '@/contract/routes/slots';
import { isAwaitingService } from '@/contract/rules/appointment-status';
import { type Booker, getEarliestStart, getLastBookableDate } from '@/contract/rules/booking-window';
import { checkVisitDate, type CourseState } from '@/contract/rules/courses';
import { listFreeSlots } from '@/contract/rules/slots';
import type { Db } from '@/server/db/database';
import type { Scope } from '@/server/http/scope';
import { getCourseRecord } from '../courses/queries';
import { assertCourseVisible } from '../courses/visibility';
import { type CalendarQuery, isBookable, loadCalendar, type ServiceCalendar } from './calendar';
import { getVisibleAppointment } from './queries';

/** What narrows a calendar's free slots for one request. */
export interface SlotConstraints {
  booker: Booker;
  /** The appointment being moved. */
  moving?: Appointment;
  /** The course that pays for the visit. */
  course?: CourseState;
}

type SlotFinder = (date: string, limit?: number) => Date[];

/** Checks the caller's access to the records that `query` names, and reads them. */
export async function loadSlotConstraints(
  db: Db,
  scope: Scope,
  query: AvailabilityQuery,
): Promise<SlotConstraints> {
  const { appointmentId, booker = 'customer' } = query;
  if (booker === 'desk') scope.requireBranch(query.branchId);
  const appointment = appointmentId ? await getVisibleAppointment(db, scope, appointmentId) : undefined;
  const moving = appointment && isAwaitingService(appointment.status) ? appointment : undefined;

  if (moving?.courseId) return { booker, moving, course: await getCourseRecord(db, moving.courseId) };
  if (!query.courseId) return { booker, moving };
  const course = await getCourseRecord(db, query.courseId);
  assertCourseVisible(scope, course);
  return { booker, moving, course };
}

export function createSlotFinder(
  calendar: ServiceCalendar,
  constraints: SlotConstraints,
  now: Date,
): SlotFinder {
  const { booker, moving, course } = constraints;
  const earliestStart = getEarliestStart(now, booker);
  const lastBookableDate = getLastBookableDate(now);
  return (date, limit) => {
    if (!isBookable(calendar) || date > lastBookableDate) return [];
    if (course && checkVisitDate(course, date, moving?.id)) return [];
    return listFreeSlots(calendar, { date, limit, earliestStart, durationMin: calendar.durationMin });
  };
}

export async function loadSlotFinder(
  db: Db,
  query: CalendarQuery,
  constraints: SlotConstraints,
): Promise<SlotFinder> {
  const calendar = await loadCalendar(db, { ...query, moving: constraints.moving });
  return createSlotFinder(calendar, constraints, db.now);
}
