import { shiftMonth, toLocalMonth } from '@/contract/rules/time';
import { useNow } from './useNow';

export const TREND_MONTH_COUNT = 12;

/** The months that a trend shows: those up to the current one, or from `selectedMonth` when that is earlier. */
export function useTrendRange(selectedMonth?: string): { from: string; to: string } {
  const latestStart = shiftMonth(toLocalMonth(useNow()), 1 - TREND_MONTH_COUNT);
  const from = selectedMonth && selectedMonth < latestStart ? selectedMonth : latestStart;
  return { from, to: shiftMonth(from, TREND_MONTH_COUNT - 1) };
}
