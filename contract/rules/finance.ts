import type { FinanceEntry, FinanceKind } from '../routes/finance';

/** An automatic entry follows its source, and a reversal is final. */
export function isEntryReversible(
  entry: Pick<FinanceEntry, 'sourceType' | 'reversesId' | 'isReversed'>,
): boolean {
  return entry.sourceType === null && entry.reversesId === null && !entry.isReversed;
}

/** The amount with the sign of its effect on profit. */
export function toProfitVnd({ kind, amountVnd }: { kind: FinanceKind; amountVnd: number }): number {
  return kind === 'income' ? amountVnd : -amountVnd;
}

/** The change in whole percent, or null when `previous` is 0. A smaller loss is a positive change. */
export function calculateChangePct(previous: number, current: number): number | null {
  if (previous === 0) return null;
  return Math.round((100 * (current - previous)) / Math.abs(previous));
}
