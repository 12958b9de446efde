import type { ScreenTable } from '@/lib/navigation';

export interface LeaveParams {
  LeaveRequest: { id: string };
  Holidays: undefined;
}

export const leaveScreens: ScreenTable<LeaveParams> = {};
