import type { ScreenTable } from '@/lib/navigation';

export interface DeskParams {
  FrontDesk: undefined;
}

export const deskScreens: ScreenTable<DeskParams> = {};
