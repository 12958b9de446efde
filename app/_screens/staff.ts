import type { ScreenTable } from '@/lib/navigation';

export interface StaffParams {
  Employee: { id: string };
}

export const staffScreens: ScreenTable<StaffParams> = {};
