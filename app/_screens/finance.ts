import type { FinanceCategory, FinanceKind } from '@/contract/routes/finance';
import type { ScreenTable } from '@/lib/navigation';

export interface FinanceParams {
  FinanceEntries: {
    branchId?: string;
    month?: string;
    date?: string;
    kind?: FinanceKind;
    category?: FinanceCategory;
  };
}

export const financeScreens: ScreenTable<FinanceParams> = {};
