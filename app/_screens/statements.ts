import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { FranchiseTermsScreen } from '../manage/franchise-terms';
import { InterBranchVisitsScreen } from '../manage/inter-branch-visits';
import { MonthCloseScreen } from '../manage/month-close';
import { StatementScreen } from '../manage/statement';
import { StatementsScreen } from '../manage/statements';

export interface StatementsParams {
  Statements: { branchId?: string; from?: string; to?: string } | undefined;
  Statement: { id: string };
  MonthClose: { branchId: string; month: string };
  InterBranchVisits: { branchId: string; month: string };
  FranchiseTerms: undefined;
}

export const statementsScreens: ScreenTable<StatementsParams> = {
  Statements: { getComponent: () => StatementsScreen, path: 'statements', access: ACCESS.owner },
  Statement: { getComponent: () => StatementScreen, path: 'statements/:id', access: ACCESS.owner },
  MonthClose: {
    getComponent: () => MonthCloseScreen,
    path: 'month-close/:branchId/:month',
    access: ACCESS.manager,
  },
  InterBranchVisits: {
    getComponent: () => InterBranchVisitsScreen,
    path: 'inter-branch-visits/:branchId/:month',
    access: ACCESS.manager,
  },
  FranchiseTerms: { getComponent: () => FranchiseTermsScreen, path: 'franchise-terms', access: ACCESS.admin },
};
