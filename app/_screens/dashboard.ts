import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { BookingsScreen } from '../manage/bookings';

export interface DashboardParams {
  Bookings: { branchId?: string; from?: string; to?: string; filter?: 'all' | 'unfinished' } | undefined;
}

export const dashboardScreens: ScreenTable<DashboardParams> = {
  Bookings: { getComponent: () => BookingsScreen, path: 'bookings', access: ACCESS.manager },
};
