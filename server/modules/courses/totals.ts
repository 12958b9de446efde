import type { CourseTotals } from '@/contract/routes/courses';
import { getMonthBounds } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';

/**
 * One month of the courses sold by the branches that `branchCondition` admits, a condition on `branch_id`.
 * The debt is worked back from today's balances, so a recent month reads few entries however long the ledger is.
 */
export function getCourseTotals(db: Db, branchCondition: Sql, month: string): Promise<CourseTotals> {
  const { firstDate, lastDate } = getMonthBounds(month);
  return db.queryRow(sql`
    select
      count(*) filter (where type = 'sold') as sold_count,
      coalesce(sum(amount_vnd) filter (where type = 'sold'), 0) as sold_vnd,
      coalesce(sum(amount_vnd) filter (where type = 'imported'), 0) as imported_vnd,
      count(*) filter (where type = 'used') as used_count,
      coalesce(-sum(amount_vnd) filter (where type = 'used'), 0) as used_vnd,
      coalesce(-sum(amount_vnd) filter (where type = 'refunded'), 0) as refunded_vnd,
      coalesce(-sum(amount_vnd) filter (where type in ('expired', 'reinstated')), 0) as expired_vnd,
      (select coalesce(sum(balance_vnd), 0) from courses where ${branchCondition} and sessions_open > 0)
        - (select coalesce(sum(amount_vnd), 0) from course_entries where ${branchCondition} and date > ${lastDate})
        as owed_vnd
    from course_entries
    where ${branchCondition} and date between ${firstDate} and ${lastDate}`);
}

/**
 * A month's course visits served away from the selling branch. The branch is owed `receivableVnd` for serving
 * other branches' courses, and owes `payableVnd` for its own served elsewhere. Over the chain the two are equal.
 */
export function getInterBranchBalance(
  db: Db,
  branchId: string,
  month: string,
): Promise<{ receivableVnd: number; payableVnd: number }> {
  const { firstDate, lastDate } = getMonthBounds(month);
  return db.queryRow(sql`
    select
      coalesce(-sum(amount_vnd) filter (where serving_branch_id = ${branchId}), 0) as receivable_vnd,
      coalesce(-sum(amount_vnd) filter (where branch_id = ${branchId}), 0) as payable_vnd
    from course_entries
    where serving_branch_id <> branch_id and (serving_branch_id = ${branchId} or branch_id = ${branchId})
      and date between ${firstDate} and ${lastDate}`);
}
