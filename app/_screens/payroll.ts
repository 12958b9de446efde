import type { ScreenTable } from '@/lib/navigation';

export interface PayrollParams {
  Payslip: { id: string };
  Payroll: { branchId: string; month: string };
}

export const payrollScreens: ScreenTable<PayrollParams> = {};
