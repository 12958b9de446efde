import { ApiError } from '@/contract/api-error';
import type { Appointment } from '@/contract/routes/appointments';
import { type BranchCalendar, type TherapistCalendar, toEpochMinute } from '@/contract/rules/slots';
import { addDays, toInstant } from '@/contract/rules/time';
import type { Db, Transaction } from '@/server/db/database';
import { empty, matchOptional, type Sql, sql } from '@/server/db/sql';

interface CalendarRange {
  branchId: string;
  therapistId?: string | null;
  /** Reads at most this many therapists. */
  therapistLimit?: number;
  firstDate: string;
  lastDate: string;
}

export interface CalendarQuery extends CalendarRange {
  serviceId: string;
  /** An appointment being moved: its own time counts as free and it keeps its duration. */
  moving?: Appointment;
  /** Set for a course visit: a prepaid service is still honoured after it leaves the catalog. */
  courseId?: string | null;
}

/** The calendar of the therapists who perform one service. */
export interface ServiceCalendar extends BranchCalendar {
  branchId: string;
  branchName: string;
  branchAddress: string;
  durationMin: number;
  isBranchActive: boolean;
  isServiceActive: boolean;
}

/** The calendar of the therapists of every service. Null `serviceIds` means that a therapist performs them all. */
export interface StaffCalendar extends BranchCalendar {
  isBranchActive: boolean;
  therapists: (TherapistCalendar & { serviceIds: string[] | null })[];
}

/** The FROM and WHERE of a branch's current therapists (alias `e`, with their `rota`) who perform the service. */
export function fromTherapists(branchId: string | Sql, serviceId?: string): Sql {
  return sql`
    from employees e left join rotas rota on rota.employee_id = e.user_id
    where e.branch_id = ${branchId} and e.job = 'therapist' and e.end_date is null
      and ${serviceId ? sql`(rota.service_ids is null or ${serviceId} = any(rota.service_ids))` : sql`true`}`;
}

/** Everything that the availability rule needs, as columns of the branch `b`. */
function selectCalendarColumns(range: Omit<CalendarRange, 'branchId'>, serviceId?: string): Sql {
  const { therapistId, therapistLimit, firstDate, lastDate } = range;
  const rangeStart = toInstant(firstDate).toISOString();
  const rangeEnd = toInstant(addDays(lastDate, 1)).toISOString();
  return sql`
    b.open_time, b.close_time, b.active as is_branch_active,
    (select coalesce(json_agg(json_build_object('startDate', start_date, 'endDate', end_date)), '[]')
      from closures
      where (branch_id = b.id or branch_id is null) and end_date >= ${firstDate} and start_date <= ${lastDate}
    ) as closures,
    to_json(array(
      select json_build_object(
        'id', e.user_id, 'hireDate', e.hire_date, 'shifts', rota.shifts,
        ${serviceId ? empty : sql`'serviceIds', rota.service_ids,`}
        'bookings', array(
          select array[epoch_minute(start_at), epoch_minute(end_at)] from appointments
          where therapist_id = e.user_id and status <> 'cancelled'
            and start_at >= ${rangeStart} and start_at < ${rangeEnd}),
        'absences', array(
          select array[epoch_minute(start_at), epoch_minute(end_at)] from absences
          where employee_id = e.user_id and end_at > ${rangeStart} and start_at < ${rangeEnd})
      )
      ${fromTherapists(sql`b.id`, serviceId)} and ${matchOptional(sql`e.user_id`, therapistId)}
      order by e.user_id ${therapistLimit ? sql`limit ${therapistLimit}` : empty}
    )) as therapists`;
}

/** `branches` selects rows of `branches`. The calendars come in the order of their names. */
export async function loadBranchCalendars(
  db: Db,
  branches: Sql,
  query: Omit<CalendarQuery, 'branchId'>,
): Promise<ServiceCalendar[]> {
  const { serviceId, courseId, moving } = query;
  const calendars = await db.queryRows<ServiceCalendar>(sql`
    select b.id as branch_id, b.name as branch_name, b.address_text as branch_address,
      s.duration_min, s.active as is_service_active, ${selectCalendarColumns(query, serviceId)}
    from (${branches}) b, services s
    where s.id = ${serviceId}
    order by b.search_name, b.id`);

  if (moving) return calendars.map((calendar) => releaseOwnTime(calendar, moving));
  return courseId ? calendars.map((calendar) => ({ ...calendar, isServiceActive: true })) : calendars;
}

export async function loadCalendar(db: Db, query: CalendarQuery): Promise<ServiceCalendar> {
  const [calendar] = await loadBranchCalendars(
    db,
    sql`select * from branches where id = ${query.branchId}`,
    query,
  );
  if (!calendar) throw new ApiError('not_found');
  return calendar;
}

export function loadStaffCalendar(db: Db, range: CalendarRange): Promise<StaffCalendar> {
  return db.queryRow(
    sql`select ${selectCalendarColumns(range)} from branches b where b.id = ${range.branchId}`,
  );
}

/** Who may serve an existing booking of the service, which is honoured also after it leaves the catalog. */
export function listServiceTherapists(calendar: StaffCalendar, serviceId: string): TherapistCalendar[] {
  if (!calendar.isBranchActive) return [];
  return calendar.therapists.filter(
    ({ serviceIds }) => serviceIds === null || serviceIds.includes(serviceId),
  );
}

function releaseOwnTime(calendar: ServiceCalendar, appointment: Appointment): ServiceCalendar {
  const start = toEpochMinute(appointment.startAt);
  return {
    ...calendar,
    durationMin: toEpochMinute(appointment.endAt) - start,
    // A booked service is still honoured after it leaves the catalog.
    isServiceActive: true,
    therapists: calendar.therapists.map((therapist) =>
      therapist.id === appointment.therapistId
        ? { ...therapist, bookings: therapist.bookings.filter((booking) => booking[0] !== start) }
        : therapist,
    ),
  };
}

export function isBookable(calendar: ServiceCalendar): boolean {
  return calendar.isBranchActive && calendar.isServiceActive;
}

/** Serialises the bookings of each branch-day. Dates are locked in order, so two moves cannot deadlock. */
export function lockBranchDays(tx: Transaction, branchId: string, dates: string[]): void {
  const dayLocks = [...new Set(dates)]
    .sort()
    .map((date) => ({ key: `calendar:${branchId}:${date}`, mode: 'exclusive' }) as const);
  tx.acquireLocks([{ key: `calendar:${branchId}`, mode: 'shared' }, ...dayLocks]);
}

/** Waits for the branch's bookings in flight and holds back new ones, while working time is taken away. */
export function lockBranchCalendar(tx: Transaction, branchId: string): void {
  tx.acquireLock(`calendar:${branchId}`);
}
