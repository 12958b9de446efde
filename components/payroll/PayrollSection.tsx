import type { ReactElement } from 'react';
import { SelectedBranchView } from '@/components/branches/SelectedBranchView';
import { QueryFallback } from '@/components/ui/query-view';
import type { Payroll } from '@/contract/routes/payroll';
import { shiftMonth, toLocalMonth } from '@/contract/rules/time';
import { usePayroll } from '@/hooks/queries/payslips';
import { useNow } from '@/hooks/useNow';
import { PayrollMonthSection } from './PayrollMonthSection';

function hasDrafts(payroll: Payroll): boolean {
  return payroll.payslips.some((payslip) => payslip.status === 'draft');
}

/** Opens on the previous month while it is not fully published, unless the current month already has drafts. */
function BranchPayrollSection({ branchId }: { branchId: string }): ReactElement {
  const currentMonth = toLocalMonth(useNow());
  const previousMonth = shiftMonth(currentMonth, -1);
  const current = usePayroll({ branchId, month: currentMonth });
  const previous = usePayroll({ branchId, month: previousMonth });
  if (!current.data) return <QueryFallback query={current} />;
  if (!previous.data) return <QueryFallback query={previous} />;

  const isPreviousIncomplete = hasDrafts(previous.data) || previous.data.employeesWithoutPayslip.length > 0;
  const initialMonth = isPreviousIncomplete && !hasDrafts(current.data) ? previousMonth : currentMonth;
  return <PayrollMonthSection branchId={branchId} initialMonth={initialMonth} />;
}

/** The payroll of the selected branch. It scrolls itself. */
export function PayrollSection(): ReactElement {
  return (
    <SelectedBranchView>
      {(branch) => <BranchPayrollSection key={branch.id} branchId={branch.id} />}
    </SelectedBranchView>
  );
}
