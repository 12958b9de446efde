import type { AbsentColleague, LeaveImpact } from '@/contract/routes/absences';
import type { Appointment } from '@/contract/routes/appointments';
import type { LeaveRequest } from '@/contract/routes/leave';
import { getLeaveRange } from '@/contract/rules/leave';
import type { Db } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { loadStaffCalendar } from '../booking/calendar';
import { matchStartDates, SELECT_APPOINTMENTS } from '../booking/queries';
import { SubstituteFinder } from '../booking/substitute-finder';
import { getVisibleLeaveRequest, matchActiveLeave } from '../leave/queries';
import { ABSENCE_DATE_COLUMNS } from '../rota/absences';

function listAbsentColleagues(db: Db, request: LeaveRequest): Promise<AbsentColleague[]> {
  const { startAt, endAt } = getLeaveRange(request);
  return db.queryRows(sql`
    select absence.*, u.name, e.job
    from employees e
    join users u on u.id = e.user_id
    cross join lateral (
      select id, reason, ${ABSENCE_DATE_COLUMNS} from absences
      where employee_id = e.user_id and end_at > ${startAt} and start_at < ${endAt}
      union all
      select l.id, 'pending_leave', l.start_date, l.end_date from leave_requests l
      where l.employee_id = e.user_id and l.status = 'pending' and ${matchActiveLeave(request)}
    ) absence
    where e.branch_id = ${request.branchId} and e.end_date is null and e.user_id <> ${request.employeeId}
    order by absence."startDate", u.name`);
}

async function listAffectedAppointments(db: Db, request: LeaveRequest): Promise<LeaveImpact['appointments']> {
  const { employeeId, branchId, startDate, endDate } = request;
  const { startAt, endAt } = getLeaveRange(request);
  const [appointments, calendar] = await Promise.all([
    db.queryRows<Appointment>(sql`
      ${SELECT_APPOINTMENTS}
      where a.therapist_id = ${employeeId} and a.branch_id = ${branchId}
        and a.status in ('pending', 'confirmed') and ${matchStartDates(startDate, endDate)}
        and a.start_at < ${endAt} and a.end_at > ${startAt} and a.end_at > ${db.now}
      order by a.start_at`),
    loadStaffCalendar(db, { branchId, firstDate: startDate, lastDate: endDate }),
  ]);

  const substituteFinder = new SubstituteFinder(calendar);
  return appointments.map((appointment) => ({
    ...appointment,
    hasSubstitute: substituteFinder.findTherapistId(appointment, employeeId) !== undefined,
  }));
}

export async function getLeaveImpact(db: Db, scope: Scope, id: string): Promise<LeaveImpact> {
  const request = await getVisibleLeaveRequest(db, scope, id);
  // The caller may be its employee and manage only another branch.
  scope.requireBranch(request.branchId);
  const [absentColleagues, appointments] = await Promise.all([
    listAbsentColleagues(db, request),
    listAffectedAppointments(db, request),
  ]);
  return { absentColleagues, appointments };
}
