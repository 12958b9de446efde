import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { BillScreen } from '../customer/bill';
import { ReceiptsScreen } from '../customer/receipts';
import { BranchReceiptsScreen } from '../desk/branch-receipts';
import { CashCloseScreen } from '../desk/cash-close';
import { TillScreen } from '../desk/till';
import { UnpaidVisitsScreen } from '../desk/unpaid-visits';

/** Each `date` is today when omitted. */
export interface TillParams {
  Till: { branchId: string; customerId: string; date?: string };
  Receipts: undefined;
  Bill: { id: string };
  BranchReceipts: { branchId: string; date?: string };
  UnpaidVisits: { branchId: string };
  CashClose: { branchId: string; date?: string };
}

export const tillScreens: ScreenTable<TillParams> = {
  Till: { getComponent: () => TillScreen, path: 'desk/:branchId/till/:customerId', access: ACCESS.desk },
  Receipts: { getComponent: () => ReceiptsScreen, path: 'receipts', access: ACCESS.signedIn },
  Bill: { getComponent: () => BillScreen, path: 'receipts/:id', access: ACCESS.signedIn },
  BranchReceipts: {
    getComponent: () => BranchReceiptsScreen,
    path: 'desk/:branchId/receipts',
    access: ACCESS.desk,
  },
  UnpaidVisits: {
    getComponent: () => UnpaidVisitsScreen,
    path: 'desk/:branchId/unpaid',
    access: ACCESS.desk,
  },
  CashClose: { getComponent: () => CashCloseScreen, path: 'desk/:branchId/cash-close', access: ACCESS.desk },
};
