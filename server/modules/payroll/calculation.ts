import type { BranchMonth } from '@/contract/routes/payroll';
import { listWorkingDates } from '@/contract/rules/leave';
import { type CalculatedLine, calculatePayslipLines, type PayBasis } from '@/contract/rules/payroll';
import { addDays, getMonthBounds, toInstant } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { matchPeriodInMonth, selectPayrollEmployeeIds } from '../people/employment-terms';

interface PayrollMember {
  employeeId: string;
  employeeName: string;
  /** Null until the employee has a payslip for the month. */
  payslipId: string | null;
  commissionEntryIds: string[];
}
export type PayCalculation = PayrollMember & { lines: CalculatedLine[] };

/**
 * A commission entry is due on the payslip of its own month. Once that payslip is published without it,
 * it is due on the next draft. A former employee is listed only while commission is owed to them.
 * A draft stays with the branch that made it, also after a transfer.
 */
function listPayBases(db: Db, { branchId, month }: BranchMonth): Promise<(PayrollMember & PayBasis)[]> {
  const { firstDate, lastDate } = getMonthBounds(month);
  return db.queryRows(sql`
    with member as (${selectPayrollEmployeeIds({ branchId, month })}),
      candidate as (
        select employee_id from member
        union select employee_id from payslips where branch_id = ${branchId} and month = ${month}
        union select user_id from employees where branch_id = ${branchId})
    select e.user_id as employee_id, u.name as employee_name, p.id as payslip_id,
      coalesce(terms.salary_periods, '[]') as salary_periods, due.commission_vnd, due.commission_entry_ids,
      (select coalesce(json_agg(json_build_object('date', leave.date, 'days', leave.days)), '[]')
        from leave_days leave
        where leave.employee_id = e.user_id and leave.type = 'unpaid' and leave.status = 'approved'
          and leave.date between ${firstDate} and ${lastDate}) as unpaid_leave
    from candidate
    join employees e on e.user_id = candidate.employee_id
    join users u on u.id = e.user_id
    left join payslips p on p.employee_id = e.user_id and p.month = ${month}
    cross join lateral (
      select json_agg(
        json_build_object('baseSalaryVnd', base_salary_vnd, 'startDate', start_date, 'endDate', end_date)
        order by start_date) as salary_periods
      from employment_periods period where employee_id = e.user_id and ${matchPeriodInMonth(month)}) terms
    cross join lateral (
      select coalesce(sum(c.amount_vnd), 0) as commission_vnd, coalesce(array_agg(c.id), '{}') as commission_entry_ids
      from (
        select id, amount_vnd, at from commission_entries where employee_id = e.user_id and payslip_id is null
        union all
        select id, amount_vnd, at from commission_entries where payslip_id = p.id) c
      where p.status is distinct from 'published' and c.at < ${toInstant(addDays(lastDate, 1))}
        and (c.at >= ${toInstant(firstDate)} or exists (
          select 1 from payslips earlier
          where earlier.employee_id = e.user_id and earlier.status = 'published'
            and earlier.month = to_char(local_date(c.at), 'YYYY-MM')))) due
    where (p.branch_id = ${branchId} and p.status = 'draft')
      or (p.id is null and e.user_id in (select employee_id from member))
      or (p.id is null and terms.salary_periods is null and due.commission_vnd > 0)
    order by u.search_name, e.user_id`);
}

/** Calculates the month for each of the branch's employees who has a draft or no payslip. Applies no scope. */
export async function calculatePayroll(db: Db, period: BranchMonth): Promise<PayCalculation[]> {
  const { firstDate, lastDate } = getMonthBounds(period.month);
  const [bases, holidays] = await Promise.all([
    listPayBases(db, period),
    db.queryRows<{ date: string }>(
      sql`select date from holidays where date between ${firstDate} and ${lastDate}`,
    ),
  ]);
  const holidayDates = holidays.map((holiday) => holiday.date);
  const workingDates = listWorkingDates(firstDate, lastDate, holidayDates);
  return bases.map((basis) => ({ ...basis, lines: calculatePayslipLines(basis, workingDates) }));
}
