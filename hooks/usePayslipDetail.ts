import type { QueryState } from '@/components/ui/query-view';
import { ACCESS } from '@/contract/access';
import type { RouteOutput } from '@/contract/routes';
import { useMyPayslips, usePayslip } from './queries/payslips';
import { useAccess } from './useAccess';

/** Falls back to the employee's saved list, so that a payslip they never opened is still readable offline. */
export function usePayslipDetail(id: string): QueryState<RouteOutput<'getPayslip'>> {
  const { hasAccess } = useAccess();
  const query = usePayslip({ id });
  const myPayslips = useMyPayslips(hasAccess(ACCESS.employee) ? {} : null).data;
  const listedPayslip = myPayslips?.find((payslip) => payslip.id === id);
  return { ...query, data: query.data ?? (listedPayslip && { ...listedPayslip, commissionTotals: [] }) };
}
