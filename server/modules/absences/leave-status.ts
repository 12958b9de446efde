import type { ParsedInput } from '@/contract/routes';
import type { LeaveRequest } from '@/contract/routes/leave';
import { checkLeaveTransition, getLeaveActor } from '@/contract/rules/leave';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { handOverAppointments } from '../booking/handover';
import { getLeaveRequest, getVisibleLeaveRequest, SELECT_LEAVE_REQUESTS } from '../leave/queries';
import { transitionLeaveRequest } from '../leave/transition';
import { lockUser } from '../people/users';
import { syncLeaveAbsence } from '../rota/absences';

export async function setLeaveRequestStatus(
  tx: Transaction,
  scope: Scope,
  { id, status, note }: ParsedInput<'setLeaveRequestStatus'>,
): Promise<LeaveRequest> {
  const byUserId = scope.userId;
  const { employeeId } = await getVisibleLeaveRequest(tx, scope, id);
  lockUser(tx, employeeId);
  const current = await getLeaveRequest(tx, id);
  const actor = getLeaveActor(current, byUserId);
  const request = await transitionLeaveRequest(tx, current, { status, note, actor, byUserId });

  if (await syncLeaveAbsence(tx, request)) {
    await handOverAppointments(tx, {
      branchId: request.branchId,
      therapistId: employeeId,
      period: request,
      byUserId,
    });
  }
  return request;
}

/** Withdraws a leaver's pending requests and approved leave that has not begun. The caller holds their lock. */
export async function withdrawUntakenLeave(
  tx: Transaction,
  employeeId: string,
  byUserId: string,
): Promise<void> {
  const requests = await tx.queryRows<LeaveRequest>(
    sql`${SELECT_LEAVE_REQUESTS} where l.employee_id = ${employeeId}`,
  );
  const untakenRequests = requests.filter(
    (request) => checkLeaveTransition(request, 'withdrawn', 'system', tx.now) === null,
  );
  for (const current of untakenRequests) {
    const request = await transitionLeaveRequest(tx, current, {
      status: 'withdrawn',
      actor: 'system',
      byUserId,
    });
    await syncLeaveAbsence(tx, request);
  }
}
