import { ACCESS } from '@/contract/access';
import type { LeaveRequest } from '@/contract/routes/leave';
import type { DatePeriod } from '@/contract/rules/leave';
import type { Db } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';

/** Selects from the aliases `l` (the request) and `e` (its employee). */
export const SELECT_LEAVE_REQUESTS = sql`
  select l.id, l.employee_id, l.type, l.start_date, l.end_date, l.half_day, l.half_day_part, l.days, l.reason,
    l.status, l.decided_by, l.decided_at, l.decision_note, l.created_at, e.branch_id,
    u.name as employee_name, u.avatar_url as employee_avatar_url,
    (select name from branches where id = e.branch_id) as branch_name,
    (select name from users where id = l.decided_by) as decided_by_name
  from leave_requests l
  join employees e on e.user_id = l.employee_id
  join users u on u.id = l.employee_id`;

/** Pending and approved requests that share a date with `period`. */
export function matchActiveLeave(period: DatePeriod): Sql {
  return sql`
    l.status in ('pending', 'approved')
    and daterange(l.start_date, l.end_date, '[]') && daterange(${period.startDate}, ${period.endDate}, '[]')`;
}

/** A request is visible to its employee and to the managers of their branch. */
export function getVisibleLeaveRequest(db: Db, scope: Scope, id: string): Promise<LeaveRequest> {
  return db.queryRow(sql`
    ${SELECT_LEAVE_REQUESTS}
    where l.id = ${id}
      and (l.employee_id = ${scope.userId} or ${scope.narrowTo(ACCESS.manager).matchBranch(sql`e.branch_id`)})`);
}

/** Applies no scope: for a record that the caller was already allowed to change. */
export function getLeaveRequest(db: Db, id: string): Promise<LeaveRequest> {
  return db.queryRow(sql`${SELECT_LEAVE_REQUESTS} where l.id = ${id}`);
}
