import { ACCESS } from '@/contract/access';
import { ApiError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { LeaveBalance, LeaveRequest } from '@/contract/routes/leave';
import {
  calculateLeaveBalance,
  checkLeaveTransition,
  getEarliestLeaveDate,
  getLeaveActor,
  getLeaveCosts,
  getYear,
  isLeaveOverlapping,
  type LeaveStatus,
  SICK_LEAVE_BACKDATE_DAYS,
} from '@/contract/rules/leave';
import { sumBy } from '@/contract/rules/money';
import { toLocalDate } from '@/contract/rules/time';
import type { HandlerContext, Handlers } from '../handler';
import { filterByScope, filterRecords, getRecord, insertRecord, toPage } from '../records';
import type { Store } from '../store';
import { sendNotification } from './notifications';

const NO_HOLIDAYS: string[] = [];

function getLeaveBalance(
  store: Store,
  employeeId: string,
  year = getYear(toLocalDate(store.now)),
): LeaveBalance {
  function countDays(status: LeaveStatus): number {
    const requests = filterRecords(store.leaveRequests, { employeeId, type: 'annual', status });
    const costs = requests.flatMap((request) => getLeaveCosts(request, NO_HOLIDAYS));
    return sumBy(filterRecords(costs, { year }), (cost) => cost.days);
  }
  const allowance = getRecord(store.employees, employeeId).annualLeaveDays;
  const totals = { allowance, approved: countDays('approved'), pending: countDays('pending') };
  return { year, ...totals, ...calculateLeaveBalance(totals) };
}

function assertRequestAllowed(
  store: Store,
  employeeId: string,
  input: ParsedInput<'createLeaveRequest'>,
): void {
  if (input.startDate < getEarliestLeaveDate(input.type, store.now))
    throw new ApiError('leave_in_past', { backdateDays: SICK_LEAVE_BACKDATE_DAYS });
  const costs = getLeaveCosts(input, NO_HOLIDAYS);
  if (costs.length === 0) throw new ApiError('no_working_days');

  const hasOverlap = filterRecords(store.leaveRequests, { employeeId })
    .filter(({ status }) => status === 'pending' || status === 'approved')
    .some((request) => isLeaveOverlapping(request, input));
  if (hasOverlap) throw new ApiError('leave_overlaps');

  if (input.type !== 'annual') return;
  for (const { year, days } of costs) {
    const { remaining } = getLeaveBalance(store, employeeId, year);
    if (days > remaining) throw new ApiError('not_enough_leave', { remaining, year });
  }
}

function getVisibleRequest({ store, scope, input }: HandlerContext<{ id: string }>): LeaveRequest {
  return getRecord(
    store.leaveRequests,
    input.id,
    ({ employeeId, branchId }) =>
      employeeId === scope.userId || scope.narrowTo(ACCESS.manager).hasBranch(branchId),
  );
}

export const leaveHandlers: Handlers = {
  createLeaveRequest({ store, scope, input }) {
    const employee = getRecord(store.employees, scope.userId);
    assertRequestAllowed(store, employee.id, input);
    return insertRecord(store.leaveRequests, {
      ...input,
      employeeId: employee.id,
      employeeName: employee.name,
      employeeAvatarUrl: employee.avatarUrl,
      branchId: employee.branchId,
      branchName: employee.branchName,
      days: sumBy(getLeaveCosts(input, NO_HOLIDAYS), (cost) => cost.days),
      status: 'pending',
      decidedBy: null,
      decidedByName: null,
      decidedAt: null,
      decisionNote: null,
      createdAt: store.timestamp,
    });
  },

  setLeaveRequestStatus(context) {
    const { store, scope, input } = context;
    const request = getVisibleRequest(context);
    const actor = getLeaveActor(request, scope.userId);
    const refusal = checkLeaveTransition(request, input.status, actor, store.now);
    if (refusal) throw new ApiError(refusal);
    request.status = input.status;
    if (actor === 'requester') return request;

    const title = `Leave ${input.status}`;
    sendNotification(store, { userId: request.employeeId, kind: 'leave', refId: request.id, title });
    return Object.assign(request, {
      decidedBy: scope.userId,
      decidedByName: getRecord(store.users, scope.userId).name,
      decidedAt: store.timestamp,
      decisionNote: input.note || null,
    });
  },

  getLeaveRequest: getVisibleRequest,

  getMyLeaveBalance: ({ store, scope, input }) => getLeaveBalance(store, scope.userId, input.year),

  getEmployeeLeaveBalance({ store, scope, input }) {
    const employee = getRecord(filterByScope(store.employees, scope), input.id);
    return getLeaveBalance(store, employee.id, input.year);
  },

  listMyLeaveRequests: ({ store, scope, input }) =>
    toPage(filterRecords(store.leaveRequests, { employeeId: scope.userId }).toReversed(), input),

  listLeaveRequests({ store, scope, input }) {
    const { branchId, employeeId, status } = input;
    const requests = filterRecords(filterByScope(store.leaveRequests, scope, branchId), {
      employeeId,
      status,
    });
    return toPage(requests.toReversed(), input);
  },
};
