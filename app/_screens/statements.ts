import type { ScreenTable } from '@/lib/navigation';

export interface StatementsParams {
  Statement: { id: string };
  FranchiseTerms: undefined;
}

export const statementsScreens: ScreenTable<StatementsParams> = {};
