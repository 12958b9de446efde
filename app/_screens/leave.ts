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
  NewLeaveRequest: {
    getComponent: () => NewLeaveRequestScreen,
    path: 'leave-requests/new',
    access: ACCESS.employee,
  },
  LeaveRequest: { getComponent: () => LeaveRequestScreen, path: 'leave-requests/:id', access: ACCESS.staff },
  Holidays: { getComponent: () => HolidaysScreen, path: 'holidays', access: ACCESS.staff },
};
