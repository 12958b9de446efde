import type { ScreenTable } from '@/lib/navigation';

export interface SpreadsheetsParams {
  Import: undefined;
}

export const spreadsheetsScreens: ScreenTable<SpreadsheetsParams> = {};
