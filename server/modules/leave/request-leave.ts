import { ApiError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { LeaveRequest } from '@/contract/routes/leave';
import {
  getEarliestLeaveDate,
  getLeaveCosts,
  isLeaveOverlapping,
  type LeaveCost,
  type LeavePeriod,
  listWorkingDates,
  SICK_LEAVE_BACKDATE_DAYS,
} from '@/contract/rules/leave';
import type { Transaction } from '@/server/db/database';
import { sql, toInsertValues } from '@/server/db/sql';
import { lockActiveUser } from '../people/users';
import { getLeaveBalance } from './balance';
import { lockHolidayDates } from './holidays';
import { notifyApprovers } from './notify';
import { getLeaveRequest, matchActiveLeave } from './queries';

async function assertEmployed(tx: Transaction, employeeId: string): Promise<void> {
  const employment = await tx.findRow(
    sql`select 1 from employees where user_id = ${employeeId} and end_date is null`,
  );
  if (!employment) throw new ApiError('no_employment');
}

async function assertNoOverlap(tx: Transaction, employeeId: string, period: LeavePeriod): Promise<void> {
  const activePeriods = await tx.queryRows<LeavePeriod>(sql`
    select start_date, end_date, half_day, half_day_part from leave_requests l
    where employee_id = ${employeeId} and ${matchActiveLeave(period)}`);
  if (activePeriods.some((activePeriod) => isLeaveOverlapping(activePeriod, period)))
    throw new ApiError('leave_overlaps');
}

async function assertWithinAllowance(tx: Transaction, employeeId: string, costs: LeaveCost[]): Promise<void> {
  for (const { year, days } of costs) {
    const { remaining } = await getLeaveBalance(tx, employeeId, year);
    if (days > remaining) throw new ApiError('not_enough_leave', { remaining, year });
  }
}

export async function requestLeave(
  tx: Transaction,
  employeeId: string,
  input: ParsedInput<'createLeaveRequest'>,
): Promise<LeaveRequest> {
  if (input.startDate < getEarliestLeaveDate(input.type, tx.now)) {
    throw new ApiError('leave_in_past', { backdateDays: SICK_LEAVE_BACKDATE_DAYS });
  }
  await lockActiveUser(tx, employeeId);
  await assertEmployed(tx, employeeId);

  const holidayDates = await lockHolidayDates(tx);
  const workingDates = listWorkingDates(input.startDate, input.endDate, holidayDates);
  if (workingDates.length === 0) throw new ApiError('no_working_days');
  await assertNoOverlap(tx, employeeId, input);
  if (input.type === 'annual')
    await assertWithinAllowance(tx, employeeId, getLeaveCosts(input, holidayDates));

  const values = toInsertValues({ ...input, employeeId, workingDates, status: 'pending', createdAt: tx.now });
  const { id } = await tx.queryRow<{ id: string }>(sql`insert into leave_requests ${values} returning id`);
  const request = await getLeaveRequest(tx, id);
  await notifyApprovers(tx, request);
  tx.markStale(['leave'], { userIds: [employeeId], branchId: request.branchId });
  return request;
}
