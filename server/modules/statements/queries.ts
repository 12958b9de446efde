import type { BranchMonth } from '@/contract/routes/payroll';
import type { Statement } from '@/contract/routes/statements';
import { getMonthBounds } from '@/contract/rules/time';
import type { Db, Transaction } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { lockMonth } from '../finance/closed-months';
import { matchIndividualPay, selectReportedCategory } from '../finance/individual-pay';

/** The lines of the statement `s` with its payroll merged into the other expenses. */
const MERGED_LINES = sql`(
  select jsonb_agg(jsonb_build_object('kind', kind, 'category', category, 'amountVnd', amount_vnd) order by line_index)
  from (
    select kind, ${selectReportedCategory(sql`true`)} as category, sum("amountVnd") as amount_vnd,
      min(ordinality) as line_index
    from rows from (jsonb_to_recordset(s.lines) as (kind text, category text, "amountVnd" bigint)) with ordinality
    group by 1, 2) line)`;

/** Selects from the alias `s`, within the caller's branches or the one named. Ends in a WHERE clause. */
export function selectStatements(scope: Scope, branchId?: string): Sql {
  return sql`
    select s.id, s.branch_id, b.name as branch_name, s.month, s.status, s.income_vnd, s.expense_vnd,
      case when is_individual_pay then ${MERGED_LINES} else s.lines end as lines,
      case when not is_individual_pay then s.payroll_vnd end as payroll_vnd,
      s.royalty_pct, s.royalty_vnd, s.profit_vnd, s.courses_owed_vnd, s.course_balance_vnd,
      s.royalty_received_vnd, s.royalty_received_at, s.closed_at,
      (select json_build_object('percent', percent, 'amountVnd', amount_vnd)
        from statement_shares where statement_id = s.id and investor_id = ${scope.userId}) as my_share
    from statements s
    join branches b on b.id = s.branch_id
    cross join lateral (select ${matchIndividualPay(scope, sql`s.branch_id`, sql`s.month`)} as is_individual_pay) payroll
    where ${scope.matchBranch(sql`s.branch_id`, branchId)}`;
}

export function getStatement(db: Db, scope: Scope, id: string): Promise<Statement> {
  return db.queryRow(sql`${selectStatements(scope)} and s.id = ${id}`);
}

/** Locks the statement's month and returns the statement's current state. */
export async function lockStatement(tx: Transaction, scope: Scope, id: string): Promise<Statement> {
  const { branchId, month } = await tx.queryRow<BranchMonth>(
    sql`select branch_id, month from statements where id = ${id} and ${scope.matchBranch(sql`branch_id`)}`,
  );
  lockMonth(tx, branchId, month, 'exclusive');
  return getStatement(tx, scope, id);
}

/** A deactivated branch is listed only for a month in which it has finance entries, or while it owes royalty. */
export function selectBranchRoyalties(scope: Scope, month: string): Sql {
  return sql`
    select b.id, b.name as branch_name, s.id as statement_id, coalesce(s.royalty_vnd, 0) as royalty_vnd,
      coalesce(s.royalty_received_vnd, 0) as royalty_received_vnd, earlier.due_vnd as earlier_due_vnd
    from branches b
    left join statements s on s.branch_id = b.id and s.month = ${month} and s.status = 'closed'
    cross join lateral (
      select coalesce(sum(royalty_vnd - royalty_received_vnd), 0) as due_vnd
      from statements where branch_id = b.id and month < ${month} and status = 'closed') earlier
    where ${scope.matchBranch(sql`b.id`)}
      and (b.active or earlier.due_vnd > 0
        or exists (select 1 from finance_totals where branch_id = b.id and month = ${month}))`;
}

/** Names no customer, since a branch sees only its own visits. */
export function selectInterBranchVisits(scope: Scope, { branchId, month }: BranchMonth): Sql {
  scope.requireBranch(branchId);
  const { firstDate, lastDate } = getMonthBounds(month);
  return sql`
    select entry.id, entry.date, s.name as service_name, entry.serving_branch_id = ${branchId} as is_receivable,
      other.name as other_branch_name, -entry.amount_vnd as amount_vnd
    from course_entries entry
    join courses c on c.id = entry.course_id
    join services s on s.id = c.service_id
    join branches other on other.id in (entry.branch_id, entry.serving_branch_id) and other.id <> ${branchId}
    where entry.serving_branch_id <> entry.branch_id
      and (entry.serving_branch_id = ${branchId} or entry.branch_id = ${branchId})
      and entry.date between ${firstDate} and ${lastDate}`;
}
