import type { Appointment } from '@/contract/routes/appointments';
import { type BranchCalendar, toEpochMinute } from '@/contract/rules/slots';
import { addDays, toInstant } from '@/contract/rules/time';
import type { Db, Transaction } from '@/server/db/database';
import { empty, matchOptional, type Sql, sql } from '@/server/db/sql';

export interface CalendarQuery {
  branchId: string;
  serviceId: string;
  therapistId?: string | null;
  /** Reads at most this many therapists. */
  therapistLimit?: number;
  firstDate: string;
  lastDate: string;
  /** An appointment being moved: its own time counts as free and it keeps its duration. */
  moving?: Appointment;
  /** Set for a course visit: a prepaid service is still honoured after it leaves the catalog. */
  courseId?: string | null;
}

export interface ServiceCalendar extends BranchCalendar {
  durationMin: number;
  isBranchActive: boolean;
  isServiceActive: boolean;
}

/** The FROM and WHERE of a branch's current therapists (alias `e`, with their `rota`) who perform the service. */
export function fromTherapists(branchId: string, serviceId?: string): Sql {
  return sql`
    from employees e left join rotas rota on rota.employee_id = e.user_id
    where e.branch_id = ${branchId} and e.job = 'therapist' and e.end_date is null
      and ${serviceId ? sql`(rota.service_ids is null or ${serviceId} = any(rota.service_ids))` : sql`true`}`;
}

/** Reads, in one statement, everything that the availability rule needs. */
export async function loadCalendar(db: Db, query: CalendarQuery): Promise<ServiceCalendar> {
  const { branchId, serviceId, firstDate, lastDate, moving } = query;
  const rangeStart = toInstant(firstDate).toISOString();
  const rangeEnd = toInstant(addDays(lastDate, 1)).toISOString();

  const calendar = await db.queryRow<ServiceCalendar>(sql`
    select b.open_time, b.close_time, s.duration_min, b.active as is_branch_active, s.active as is_service_active,
      (select coalesce(json_agg(json_build_object('startDate', start_date, 'endDate', end_date)), '[]')
        from closures
        where (branch_id = b.id or branch_id is null) and end_date >= ${firstDate} and start_date <= ${lastDate}
      ) as closures,
      to_json(array(
        select json_build_object(
          'id', e.user_id, 'hireDate', e.hire_date, 'shifts', rota.shifts,
          'bookings', array(
            select array[epoch_minute(start_at), epoch_minute(end_at)] from appointments
            where therapist_id = e.user_id and status <> 'cancelled'
              and start_at >= ${rangeStart} and start_at < ${rangeEnd}),
          'absences', array(
            select array[epoch_minute(start_at), epoch_minute(end_at)] from absences
            where employee_id = e.user_id and end_at > ${rangeStart} and start_at < ${rangeEnd})
        )
        ${fromTherapists(branchId, serviceId)} and ${matchOptional(sql`e.user_id`, query.therapistId)}
        order by e.user_id ${query.therapistLimit ? sql`limit ${query.therapistLimit}` : empty}
      )) as therapists
    from branches b, services s
    where b.id = ${branchId} and s.id = ${serviceId}`);

  if (moving) return releaseOwnTime(calendar, moving);
  return query.courseId ? { ...calendar, isServiceActive: true } : calendar;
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
export async function lockBranchDays(tx: Transaction, branchId: string, dates: string[]): Promise<void> {
  await Promise.all([
    tx.acquireLock(`calendar:${branchId}`, 'shared'),
    ...[...new Set(dates)].sort().map((date) => tx.acquireLock(`calendar:${branchId}:${date}`)),
  ]);
}

/** Waits for the branch's bookings in flight and holds back new ones, while working time is taken away. */
export function lockBranchCalendar(tx: Transaction, branchId: string): Promise<void> {
  return tx.acquireLock(`calendar:${branchId}`);
}
