import type { RouteInput } from '@/contract/routes';
import { addDays, getWeekday } from '@/contract/rules/time';

const SUNDAY = 0;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Each of `periodStartTimes` begins 90 free minutes, the length of the longest service. */
const EARLY_SHIFT = {
  hours: { startTime: '09:00', endTime: '18:00', break: { startTime: '12:00', endTime: '13:00' } },
  periodStartTimes: ['09:00', '10:30', '13:00', '14:30', '16:00'],
};
const LATE_SHIFT = {
  hours: { startTime: '12:00', endTime: '21:00', break: { startTime: '16:30', endTime: '17:30' } },
  periodStartTimes: ['12:00', '13:30', '15:00', '17:30', '19:00'],
};

/** By `MM-DD`. */
export const HOLIDAYS: Record<string, string> = {
  '01-01': 'Tết Dương lịch',
  '04-30': 'Ngày Thống nhất',
  '05-01': 'Quốc tế Lao động',
  '09-02': 'Quốc khánh',
};

export function getShift(therapistIndex: number): typeof EARLY_SHIFT {
  return therapistIndex % 2 === 0 ? EARLY_SHIFT : LATE_SHIFT;
}

/** Nobody's weekly day off is today or tomorrow, so that both days have a full board. */
export function getWeekdayOff(therapistIndex: number, today: string): number {
  return getWeekday(addDays(today, 2 + therapistIndex));
}

export function listWorkingDays(
  therapistIndex: number,
  today: string,
): RouteInput<'updateRota'>['workingDays'] {
  const weekdays = WEEKDAYS.filter((weekday) => weekday !== getWeekdayOff(therapistIndex, today));
  return weekdays.map((weekday) => ({ ...getShift(therapistIndex).hours, weekday }));
}

/** `date`, or the next date that leave is charged for. */
function findLeaveDate(date: string): string {
  return getWeekday(date) === SUNDAY || date.slice(5) in HOLIDAYS ? findLeaveDate(addDays(date, 1)) : date;
}

const LEAVE_REQUESTS = [
  { therapistIndex: 0, dayOffset: -75, type: 'annual', status: 'approved', reason: 'Về quê ăn giỗ' },
  { therapistIndex: 0, dayOffset: -48, type: 'unpaid', status: 'approved', reason: 'Thi chứng chỉ nghề' },
  { therapistIndex: 0, dayOffset: -24, type: 'annual', status: 'rejected', reason: 'Đi Đà Lạt cùng bạn' },
  { therapistIndex: 1, dayOffset: -15, type: 'sick', status: 'approved', reason: 'Tái khám theo lịch' },
  { therapistIndex: 0, dayOffset: -4, type: 'annual', status: 'approved', reason: 'Họp phụ huynh cho con' },
  { therapistIndex: 2, dayOffset: 5, type: 'annual', status: 'pending', reason: 'Đưa mẹ đi khám bệnh' },
  { therapistIndex: 0, dayOffset: 13, type: 'annual', status: 'pending', reason: 'Dự đám cưới em gái' },
] as const;

type PlannedLeave = (typeof LEAVE_REQUESTS)[number] & { date: string };

/** The one-day leave requests of the first branch. */
export function listPlannedLeave(today: string): PlannedLeave[] {
  return LEAVE_REQUESTS.map((request) => ({
    ...request,
    date: findLeaveDate(addDays(today, request.dayOffset)),
  }));
}
