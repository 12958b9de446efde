import type { BranchMonth } from '@/contract/routes/payroll';
import type { StatementFigures } from '@/contract/routes/statements';
import { calculateStatement, type StatementLine } from '@/contract/rules/statements';
import type { Db } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';
import { selectCourseTotals, selectInterBranchBalance } from '../courses/totals';

interface MonthRow extends Pick<StatementFigures, 'royaltyPct' | 'coursesOwedVnd' | 'courseBalanceVnd'> {
  ledgerLines: StatementLine[];
}

/** Selects the rate with the latest `from_month` up to `month`. */
function selectRoyaltyPercent({ branchId, month }: BranchMonth): Sql {
  return sql`
    select percent from royalty_rates
    where branch_id = ${branchId} and from_month <= ${month} order by from_month desc limit 1`;
}

/** Undefined when head office has set no rate. */
export async function findRoyaltyPercent(db: Db, period: BranchMonth): Promise<number | undefined> {
  return (await db.findRow<{ percent: number }>(selectRoyaltyPercent(period)))?.percent;
}

/** The figures of an open month, with the royalty that closing it would post. Applies no scope. */
export async function calculateMonthFigures(db: Db, period: BranchMonth): Promise<StatementFigures> {
  const { branchId, month } = period;
  // The royalty entries of an open month are a posting and its reversal, which sum to zero.
  const { ledgerLines, royaltyPct, ...courseFigures } = await db.queryRow<MonthRow>(sql`
    select
      to_json(array(
        select json_build_object('kind', kind, 'category', category, 'amountVnd', amount_vnd) from finance_totals
        where branch_id = ${branchId} and month = ${month} and category <> 'royalty'
        order by amount_vnd desc, category)) as ledger_lines,
      coalesce((${selectRoyaltyPercent(period)}), 0) as royalty_pct,
      courses.owed_vnd as courses_owed_vnd,
      balance.receivable_vnd - balance.payable_vnd as course_balance_vnd
    from (${selectCourseTotals(sql`branch_id = ${branchId}`, month)}) courses,
      (${selectInterBranchBalance(branchId, month)}) balance`);
  return { ...calculateStatement(ledgerLines, royaltyPct), ...courseFigures };
}
