import type { Employee, Employment } from '@/contract/routes/employees';
import type { BranchMonth } from '@/contract/routes/payroll';
import { addDays, getMonthBounds } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { type Sql, sql, toAssignments } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';

type TermsChange = Partial<Pick<Employment, 'branchId' | 'baseSalaryVnd' | 'hireDate'>>;

/** Keeps the terms of an ended employment, which a rehire is about to overwrite. */
export function archiveEndedEmployment(tx: Transaction, userId: string): void {
  tx.send(sql`
    insert into past_employment_terms (employee_id, branch_id, base_salary_vnd, hire_date, end_date)
    select user_id, branch_id, base_salary_vnd, hire_date, end_date from employees
    where user_id = ${userId} and end_date >= hire_date
    on conflict do nothing`);
}

/** Ends the period that spans `date` on the day before. Returns false when no period spans it. */
async function splitPeriod(tx: Transaction, userId: string, date: string): Promise<boolean> {
  const insertedCount = await tx.execute(sql`
    insert into past_employment_terms (employee_id, branch_id, base_salary_vnd, hire_date, end_date)
    select employee_id, branch_id, base_salary_vnd, hire_date, ${addDays(date, -1)} from employment_periods
    where employee_id = ${userId} and start_date < ${date} and (end_date is null or end_date >= ${date})`);
  return insertedCount > 0;
}

/**
 * Call before writing `change` to the employees row. Days before `effectiveDate` keep their salary and branch.
 * The past terms of the current employment are those with its hire date. Those outside `scope` stay unchanged.
 */
export async function updatePastTerms(
  tx: Transaction,
  scope: Scope,
  previous: Employee,
  change: TermsChange,
  effectiveDate: string,
): Promise<void> {
  const { userId } = previous;
  const { hireDate = previous.hireDate } = change;
  const isInScope = scope.matchBranch(sql`branch_id`);
  if (hireDate !== previous.hireDate) {
    tx.send(sql`update employees set hire_date = ${hireDate} where user_id = ${userId}`);
    tx.send(sql`
      update past_employment_terms set hire_date = ${hireDate}
      where employee_id = ${userId} and hire_date = ${previous.hireDate} and ${isInScope}`);
  }

  const changedTerms = {
    branchId: change.branchId === previous.branchId ? undefined : change.branchId,
    baseSalaryVnd: change.baseSalaryVnd === previous.baseSalaryVnd ? undefined : change.baseSalaryVnd,
  };
  if (changedTerms.branchId === undefined && changedTerms.baseSalaryVnd === undefined) return;

  if (await splitPeriod(tx, userId, effectiveDate)) {
    tx.send(sql`update employees set correctable_until = null where user_id = ${userId}`);
  }
  tx.send(sql`
    update past_employment_terms set ${toAssignments(changedTerms)}
    where employee_id = ${userId} and hire_date = ${hireDate} and end_date >= ${effectiveDate} and ${isInScope}`);
}

/** True for a row of `employment_periods` (alias `period`) that has a day in `month`. */
export function matchPeriodInMonth(month: string): Sql {
  const { firstDate, lastDate } = getMonthBounds(month);
  return sql`(period.start_date <= ${lastDate} and (period.end_date is null or period.end_date >= ${firstDate}))`;
}

/** The branch that pays an employee's month: the one with most of their days in it. Null when they have none. */
export function selectPayingBranchId(employeeIdColumn: Sql, month: string): Sql {
  const { firstDate, lastDate } = getMonthBounds(month);
  return sql`(
    select branch_id from employment_periods period
    where employee_id = ${employeeIdColumn} and ${matchPeriodInMonth(month)}
    group by branch_id
    order by sum(least(end_date, ${lastDate}) - greatest(start_date, ${firstDate}) + 1) desc, max(start_date) desc
    limit 1)`;
}

/** Selects the `employee_id` of those whom the branch pays for the month. */
export function selectPayrollEmployeeIds({ branchId, month }: BranchMonth): Sql {
  return sql`
    select employee_id
    from (select distinct employee_id from employment_periods where branch_id = ${branchId}) candidate
    where ${selectPayingBranchId(sql`candidate.employee_id`, month)} = ${branchId}`;
}
