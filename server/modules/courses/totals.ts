import { getMonthBounds } from '@/contract/rules/time';
import { type Sql, sql } from '@/server/db/sql';

/** Selects a month's `CourseTotals` for the selling branches that `branchCondition` admits in `report_figures`. */
export function selectCourseTotals(branchCondition: Sql, month: string): Sql {
  const firstDate = `${month}-01`;
  const sumMonth = (column: Sql, metrics: Sql): Sql =>
    sql`coalesce(sum(${column}) filter (where date = ${firstDate} and metric in (${metrics})), 0)`;
  return sql`
    select
      ${sumMonth(sql`quantity`, sql`'courses_sold'`)} as sold_count,
      ${sumMonth(sql`amount_vnd`, sql`'courses_sold'`)} as sold_vnd,
      ${sumMonth(sql`amount_vnd`, sql`'courses_imported'`)} as imported_vnd,
      ${sumMonth(sql`quantity`, sql`'courses_used'`)} as used_count,
      -${sumMonth(sql`amount_vnd`, sql`'courses_used'`)} as used_vnd,
      -${sumMonth(sql`amount_vnd`, sql`'courses_refunded'`)} as refunded_vnd,
      -${sumMonth(sql`amount_vnd`, sql`'courses_expired', 'courses_reinstated'`)} as expired_vnd,
      coalesce(sum(amount_vnd), 0) as owed_vnd
    from report_figures
    where ${branchCondition} and date <= ${firstDate} and metric in (
      'courses_sold', 'courses_imported', 'courses_used', 'courses_refunded', 'courses_expired', 'courses_reinstated')`;
}

/**
 * A month's course visits served away from the selling branch. The branch is owed `receivable_vnd` for serving
 * other branches' courses, and owes `payable_vnd` for its own served elsewhere. Over the chain the two are equal.
 */
export function selectInterBranchBalance(branchId: string, month: string): Sql {
  const { firstDate, lastDate } = getMonthBounds(month);
  return sql`
    select
      coalesce(-sum(amount_vnd) filter (where serving_branch_id = ${branchId}), 0) as receivable_vnd,
      coalesce(-sum(amount_vnd) filter (where branch_id = ${branchId}), 0) as payable_vnd
    from course_entries
    where serving_branch_id <> branch_id and (serving_branch_id = ${branchId} or branch_id = ${branchId})
      and date between ${firstDate} and ${lastDate}`;
}
