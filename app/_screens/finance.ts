import { ACCESS } from '@/contract/access';
import type { FinanceCategory, FinanceKind } from '@/contract/routes/finance';
import type { ScreenTable } from '@/lib/navigation';
import { FinanceEntriesScreen } from '../manage/finance-entries';
import { NewFinanceEntryScreen } from '../manage/new-finance-entry';

export interface FinanceParams {
  FinanceEntries: {
    branchId?: string;
    month?: string;
    date?: string;
    kind?: FinanceKind;
    category?: FinanceCategory;
  };
  NewFinanceEntry: undefined;
}

export const financeScreens: ScreenTable<FinanceParams> = {
  FinanceEntries: {
    getComponent: () => FinanceEntriesScreen,
    path: 'finance-entries',
    access: ACCESS.manager,
  },
  NewFinanceEntry: {
    getComponent: () => NewFinanceEntryScreen,
    path: 'finance-entries/new',
    access: ACCESS.manager,
  },
};
