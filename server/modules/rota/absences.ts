import { ApiError, createFieldError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { LeaveRequest } from '@/contract/routes/leave';
import type { Absence } from '@/contract/routes/rota';
import { getLeaveRange, getWholeDaysRange } from '@/contract/rules/leave';
import { toLocalDate } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { sql, toInsertValues } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';

/** The first and last local dates of an `absences` row, whose `end_at` is exclusive. */
export const ABSENCE_DATE_COLUMNS = sql`
  (start_at at time zone 'Asia/Ho_Chi_Minh')::date as "startDate",
  (end_at at time zone 'Asia/Ho_Chi_Minh' - interval '1 minute')::date as "endDate"`;

/** The aliases are camelCase, so that the columns can also be aggregated as JSON. */
export const ABSENCE_COLUMNS = sql`id, employee_id as "employeeId", reason, ${ABSENCE_DATE_COLUMNS}`;

/** The caller holds the employee's lock. */
export async function createAbsence(tx: Transaction, input: ParsedInput<'createAbsence'>): Promise<Absence> {
  const { employeeId, reason } = input;
  if (input.endDate < toLocalDate(tx.now)) throw createFieldError('endDate', 'period_has_ended');

  const { startAt, endAt } = getWholeDaysRange(input);
  const overlappingAbsence = await tx.findRow(sql`
    select 1 from absences
    where employee_id = ${employeeId} and reason = ${reason} and end_at > ${startAt} and start_at < ${endAt}`);
  if (overlappingAbsence) throw new ApiError('absence_overlaps');

  return tx.queryRow(sql`
    insert into absences ${toInsertValues({ employeeId, reason, startAt, endAt })} returning ${ABSENCE_COLUMNS}`);
}

/** Refuses the absence of an approved leave with `not_found`: only withdrawing the leave removes it. */
export function deleteAbsence(
  tx: Transaction,
  scope: Scope,
  id: string,
): Promise<Absence & { branchId: string }> {
  return tx.queryRow(sql`
    delete from absences using employees e
    where id = ${id} and reason <> 'leave' and e.user_id = employee_id and ${scope.matchBranch(sql`e.branch_id`)}
    returning ${ABSENCE_COLUMNS}, e.branch_id`);
}

/** Keeps one absence for `request` while it is approved. Returns whether working time changed. */
export async function syncLeaveAbsence(tx: Transaction, request: LeaveRequest): Promise<boolean> {
  const { id: leaveRequestId, employeeId } = request;
  const values = toInsertValues({ employeeId, reason: 'leave', leaveRequestId, ...getLeaveRange(request) });
  const changedRowCount = await tx.execute(
    request.status === 'approved'
      ? sql`insert into absences ${values} on conflict (leave_request_id) do nothing`
      : sql`delete from absences where leave_request_id = ${leaveRequestId}`,
  );
  return changedRowCount > 0;
}
