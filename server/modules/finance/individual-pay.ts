import { ACCESS } from '@/contract/access';
import { type Sql, sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';

/**
 * True for a branch and month whose payroll total would tell the caller one person's pay: the caller does not
 * manage the branch, and the total covers exactly one employee other than the caller.
 */
export function matchIndividualPay(scope: Scope, branchColumn: Sql, monthColumn: Sql): Sql {
  const firstDate = sql`(${monthColumn} || '-01')::date`;
  return sql`(not ${scope.narrowTo(ACCESS.manager).matchBranch(branchColumn)} and 1 = (
    select count(*) from (
      select payslip.employee_id
      from finance_entries entry join payslips payslip on payslip.id = entry.source_id
      where entry.category = 'payroll' and entry.branch_id = ${branchColumn}
        and entry.date >= ${firstDate} and entry.date < (${firstDate} + interval '1 month')::date
        and payslip.employee_id <> ${scope.userId}
      group by payslip.employee_id having sum(entry.amount_vnd) <> 0) paid_employees))`;
}

/**
 * The category under which a row with `kind` and `category` is reported. Where `isIndividualPay`, every expense but
 * the royalty is reported as `other`, since a payroll total hidden alone would follow from the rest by subtraction.
 */
export function selectReportedCategory(isIndividualPay: Sql): Sql {
  return sql`case when ${isIndividualPay} and kind = 'expense' and category <> 'royalty' then 'other' else category end`;
}
