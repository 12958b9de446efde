import type { BranchMonth } from '@/contract/routes/payroll';
import type { StatementFigures } from '@/contract/routes/statements';
import { calculateStatement, type StatementLine } from '@/contract/rules/statements';
import type { Db } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { getCourseTotals, getInterBranchBalance } from '../courses/totals';

/** The rate with the latest `from_month` up to `month`; undefined when head office has set none. */
export async function findRoyaltyPercent(
  db: Db,
  { branchId, month }: BranchMonth,
): Promise<number | undefined> {
  const rate = await db.findRow<{ percent: number }>(sql`
    select percent from royalty_rates
    where branch_id = ${branchId} and from_month <= ${month} order by from_month desc limit 1`);
  return rate?.percent;
}

/** The figures of an open month, with the royalty that closing it would post. Applies no scope. */
export async function calculateMonthFigures(db: Db, period: BranchMonth): Promise<StatementFigures> {
  const { branchId, month } = period;
  const [ledgerLines, royaltyPct = 0, courses, balance] = await Promise.all([
    // The royalty entries of an open month are a posting and its reversal, which sum to zero.
    db.queryRows<StatementLine>(sql`
      select kind, category, amount_vnd from finance_totals
      where branch_id = ${branchId} and month = ${month} and category <> 'royalty'
      order by amount_vnd desc, category`),
    findRoyaltyPercent(db, period),
    getCourseTotals(db, sql`branch_id = ${branchId}`, month),
    getInterBranchBalance(db, branchId, month),
  ]);
  return {
    ...calculateStatement(ledgerLines, royaltyPct),
    coursesOwedVnd: courses.owedVnd,
    courseBalanceVnd: balance.receivableVnd - balance.payableVnd,
  };
}
