import type { BranchMonth } from '@/contract/routes/payroll';
import type { MonthChecklist } from '@/contract/routes/statements';
import { getMonthBounds } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { matchStartDates } from '../booking/queries';
import { selectPayrollEmployeeIds } from '../people/employment-terms';

/** Counts what is still open in a branch's month. Applies no scope. */
export function getMonthChecklist(db: Db, { branchId, month }: BranchMonth): Promise<MonthChecklist> {
  const { firstDate, lastDate } = getMonthBounds(month);
  const isInMonth = sql`a.branch_id = ${branchId} and ${matchStartDates(firstDate, lastDate)}`;
  const draftCount = sql`(
    select count(*) from payslips where branch_id = ${branchId} and month = ${month} and status = 'draft')`;
  const missingPayslipCount = sql`(
    select count(*) from (${selectPayrollEmployeeIds({ branchId, month })}) member
    where not exists (select 1 from payslips where employee_id = member.employee_id and month = ${month}))`;

  return db.queryRow(sql`
    select
      (select coalesce(sum(quantity), 0) from report_figures
        where metric = 'unfinished_appointments' and branch_id = ${branchId} and date between ${firstDate} and ${lastDate})
        as unfinished_appointment_count,
      (select count(*) from unpaid_appointments a where ${isInMonth}) as unpaid_appointment_count,
      ${draftCount} + ${missingPayslipCount} as unpublished_payslip_count,
      (select coalesce(json_agg(date order by date), '[]') from unclosed_till_days
        where branch_id = ${branchId} and date between ${firstDate} and ${lastDate}) as unclosed_dates,
      exists (select 1 from royalty_rates where branch_id = ${branchId} and from_month <= ${month}) as has_royalty_rate`);
}
