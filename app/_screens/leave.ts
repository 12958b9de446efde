import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { LeaveRequestScreen } from '../employee/leave-request';
import { NewLeaveRequestScreen } from '../employee/new-leave-request';
import { HolidaysScreen } from '../manage/holidays';

export interface LeaveParams {
  NewLeaveRequest: undefined;
  LeaveRequest: { id: string };
  Holidays: undefined;
}

export const leaveScreens: ScreenTable<LeaveParams> = {
  NewLeaveRequest: { component: NewLeaveRequestScreen, path: 'leave-requests/new', access: ACCESS.employee },
  LeaveRequest: { component: LeaveRequestScreen, path: 'leave-requests/:id', access: ACCESS.staff },
  Holidays: { component: HolidaysScreen, path: 'holidays', access: ACCESS.staff },
};
