import type { FinanceCategory, FinanceKind } from '../routes/finance';
import { applyPercent, sumBy } from './money';
import { type Instant, shiftMonth, toLocalMonth } from './time';

/** A month's total for one finance kind and category. */
export interface StatementLine {
  kind: FinanceKind;
  category: FinanceCategory;
  amountVnd: number;
}

interface StatementTotals {
  lines: StatementLine[];
  incomeVnd: number;
  expenseVnd: number;
  payrollVnd: number;
  royaltyPct: number;
  royaltyVnd: number;
  profitVnd: number;
}

/** Only a month that has ended can be closed. */
export function getLatestClosableMonth(now: Instant): string {
  return shiftMonth(toLocalMonth(now), -1);
}

/** Adds the royalty to an open month's `ledgerLines`. It is charged on income net of refunds, and is never negative. */
export function calculateStatement(
  ledgerLines: readonly StatementLine[],
  royaltyPct: number,
): StatementTotals {
  const incomeVnd = sumBy(ledgerLines, (line) => (line.kind === 'income' ? line.amountVnd : 0));
  const royaltyVnd = applyPercent(Math.max(incomeVnd, 0), royaltyPct);
  const payrollVnd = sumBy(ledgerLines, (line) => (line.category === 'payroll' ? line.amountVnd : 0));
  // Every statement ends with payroll and royalty, also when they are zero.
  const lines: StatementLine[] = [
    ...ledgerLines.filter((line) => line.category !== 'payroll'),
    { kind: 'expense', category: 'payroll', amountVnd: payrollVnd },
    { kind: 'expense', category: 'royalty', amountVnd: royaltyVnd },
  ];
  const expenseVnd = sumBy(lines, (line) => (line.kind === 'expense' ? line.amountVnd : 0));
  return {
    lines,
    incomeVnd,
    expenseVnd,
    payrollVnd,
    royaltyPct,
    royaltyVnd,
    profitVnd: incomeVnd - expenseVnd,
  };
}

/** Negative when a corrected statement asks for less than was already received. */
export function getRoyaltyDue(royalty: { royaltyVnd: number; royaltyReceivedVnd: number }): number {
  return royalty.royaltyVnd - royalty.royaltyReceivedVnd;
}
