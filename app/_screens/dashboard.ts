import type { ScreenTable } from '@/lib/navigation';

export interface DashboardParams {
  Bookings: { branchId?: string; from?: string; to?: string } | undefined;
}

export const dashboardScreens: ScreenTable<DashboardParams> = {};
