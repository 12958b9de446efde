import { formatVnd } from '@/contract/rules/money';
import { formatCompactVnd } from '@/lib/format-compact-vnd';
import { useIsWide } from './useIsWide';

/** For KPI cards and table cells: exact amounts on a tablet, compact ones on a phone. */
export function useAmountFormatter(): (amountVnd: number) => string {
  return useIsWide() ? formatVnd : formatCompactVnd;
}
