import { addDays, getWeekday, listDates, toInstant, toLocalDate } from './time';

export const LEAVE_TYPES = ['annual', 'sick', 'unpaid'] as const;
export type LeaveType = (typeof LEAVE_TYPES)[number];

export const LEAVE_STATUSES = ['pending', 'approved', 'rejected', 'withdrawn'] as const;
export type LeaveStatus = (typeof LEAVE_STATUSES)[number];

export const HALF_DAY_PARTS = ['morning', 'afternoon'] as const;
type HalfDayPart = (typeof HALF_DAY_PARTS)[number];

export const HALF_DAY_SPLIT_TIME = '13:00';
export const SICK_LEAVE_BACKDATE_DAYS = 3;

const SUNDAY = 0;

/** Both dates are included. */
export interface DatePeriod {
  startDate: string;
  endDate: string;
}

export interface LeavePeriod extends DatePeriod {
  halfDay: boolean;
  /** Applies only when `halfDay` is set. */
  halfDayPart: HalfDayPart;
}

export interface LeaveCost {
  year: number;
  days: number;
}

/** Half-open. */
interface TimeRange {
  startAt: Date;
  endAt: Date;
}

/** Monday to Saturday from `firstDate` to `lastDate`, both included, without `holidayDates`. */
export function listWorkingDates(
  firstDate: string,
  lastDate: string,
  holidayDates: readonly string[],
): string[] {
  return listDates(firstDate, lastDate).filter(
    (date) => getWeekday(date) !== SUNDAY && !holidayDates.includes(date),
  );
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** The days that `period` costs in each calendar year; empty when it holds no working day. */
export function getLeaveCosts(period: LeavePeriod, holidayDates: readonly string[]): LeaveCost[] {
  const years = listWorkingDates(period.startDate, period.endDate, holidayDates).map(getYear);
  const daysPerDate = period.halfDay ? 0.5 : 1;
  return [...new Set(years)].map((year) => ({
    year,
    days: years.filter((dateYear) => dateYear === year).length * daysPerDate,
  }));
}

export function getWholeDaysRange({ startDate, endDate }: DatePeriod): TimeRange {
  return { startAt: toInstant(startDate), endAt: toInstant(addDays(endDate, 1)) };
}

/** The time for which the employee is away. It includes the Sundays and holidays within `period`. */
export function getLeaveRange(period: LeavePeriod): TimeRange {
  const range = getWholeDaysRange(period);
  if (!period.halfDay) return range;
  const splitAt = toInstant(period.startDate, HALF_DAY_SPLIT_TIME);
  return period.halfDayPart === 'morning' ? { ...range, endAt: splitAt } : { ...range, startAt: splitAt };
}

export function isLeaveOverlapping(first: LeavePeriod, second: LeavePeriod): boolean {
  const [firstRange, secondRange] = [getLeaveRange(first), getLeaveRange(second)];
  return firstRange.startAt < secondRange.endAt && secondRange.startAt < firstRange.endAt;
}

export function getEarliestLeaveDate(type: LeaveType, now: Date): string {
  return addDays(toLocalDate(now), type === 'sick' ? -SICK_LEAVE_BACKDATE_DAYS : 0);
}

/** A caller's relation to one request. `system` withdraws leave when an employment ends. */
export type LeaveActor = 'requester' | 'approver' | 'system';

/** For a user who can read `request`. A manager is the `requester` of their own leave, so cannot decide it. */
export function getLeaveActor(request: { employeeId: string }, userId: string): LeaveActor {
  return request.employeeId === userId ? 'requester' : 'approver';
}

export function canDecideLeave(
  request: { employeeId: string; status: LeaveStatus },
  userId: string,
): boolean {
  return request.status === 'pending' && getLeaveActor(request, userId) === 'approver';
}

const TRANSITIONS: Record<LeaveStatus, Partial<Record<LeaveStatus, LeaveActor[]>>> = {
  pending: { approved: ['approver'], rejected: ['approver'], withdrawn: ['requester', 'system'] },
  approved: { withdrawn: ['approver', 'system'] },
  rejected: {},
  withdrawn: {},
};

/** Returns why `actor` may not move `request` to `status`, or null when they may. */
export function checkLeaveTransition(
  request: LeavePeriod & { status: LeaveStatus },
  status: LeaveStatus,
  actor: LeaveActor,
  now: Date,
): 'forbidden' | 'invalid_transition' | null {
  if (actor === 'requester' && status !== 'withdrawn') return 'forbidden';
  if (!TRANSITIONS[request.status][status]?.includes(actor)) return 'invalid_transition';
  const hasBegun = request.status === 'approved' && getLeaveRange(request).startAt <= now;
  return hasBegun ? 'invalid_transition' : null;
}

/** `balance` drops on approval; `remaining` also counts pending days, and limits new requests. */
export function calculateLeaveBalance(days: { allowance: number; approved: number; pending: number }): {
  balance: number;
  remaining: number;
} {
  const balance = days.allowance - days.approved;
  return { balance, remaining: balance - days.pending };
}
