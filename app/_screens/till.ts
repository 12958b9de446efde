import type { ScreenTable } from '@/lib/navigation';

export interface TillParams {
  Till: { branchId: string; customerId: string };
  Receipts: undefined;
  Bill: { id: string };
  UnpaidVisits: { branchId: string };
  CashClose: { branchId: string; date?: string };
}

export const tillScreens: ScreenTable<TillParams> = {};
