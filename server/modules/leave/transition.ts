import { ApiError } from '@/contract/api-error';
import type { LeaveRequest } from '@/contract/routes/leave';
import { checkLeaveTransition, type LeaveActor, type LeaveStatus } from '@/contract/rules/leave';
import type { Transaction } from '@/server/db/database';
import { sql, toAssignments } from '@/server/db/sql';
import { notifyRequester } from './notify';
import { getLeaveRequest } from './queries';

interface LeaveTransition {
  status: LeaveStatus;
  actor: LeaveActor;
  byUserId: string;
  note?: string;
}

/** The one place where a request's status changes. `current` was read under its employee's lock. */
export async function transitionLeaveRequest(
  tx: Transaction,
  current: LeaveRequest,
  { status, actor, byUserId, note }: LeaveTransition,
): Promise<LeaveRequest> {
  const refusal = checkLeaveTransition(current, status, actor, tx.now);
  // A repeated request succeeds and notifies nobody a second time.
  if (current.status === status && refusal !== 'forbidden') return current;
  if (refusal) throw new ApiError(refusal);

  const decision = actor === 'approver' && {
    decidedBy: byUserId,
    decidedAt: tx.now,
    decisionNote: note || null,
  };
  tx.send(sql`update leave_requests set ${toAssignments({ status, ...decision })} where id = ${current.id}`);

  const request = await getLeaveRequest(tx, current.id);
  if (decision) notifyRequester(tx, request);
  tx.markStale(['leave'], { userIds: [request.employeeId], branchId: request.branchId });
  return request;
}
