import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { PayslipScreen } from '../employee/payslip';
import { PayslipCommissionsScreen } from '../employee/payslip-commissions';
import { PayrollScreen } from '../manage/payroll';

export interface PayrollParams {
  Payslip: { id: string };
  PayslipCommissions: { id: string };
  Payroll: { branchId: string; month: string };
}

export const payrollScreens: ScreenTable<PayrollParams> = {
  Payslip: { getComponent: () => PayslipScreen, path: 'payslips/:id', access: ACCESS.staff },
  PayslipCommissions: {
    getComponent: () => PayslipCommissionsScreen,
    path: 'payslips/:id/commissions',
    access: ACCESS.staff,
  },
  Payroll: { getComponent: () => PayrollScreen, path: 'payroll/:branchId/:month', access: ACCESS.manager },
};
