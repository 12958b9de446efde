import { ApiError } from '@/contract/api-error';
import type { LeaveBalance } from '@/contract/routes/leave';
import { calculateLeaveBalance, getYear } from '@/contract/rules/leave';
import { toLocalDate } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { sql } from '@/server/db/sql';

export async function getLeaveBalance(
  db: Db,
  employeeId: string,
  year = getYear(toLocalDate(db.now)),
): Promise<LeaveBalance> {
  const totals = await db.findRow<Pick<LeaveBalance, 'allowance' | 'approved' | 'pending'>>(sql`
    select e.annual_leave_days as allowance,
      coalesce(sum(d.days) filter (where d.status = 'approved'), 0) as approved,
      coalesce(sum(d.days) filter (where d.status = 'pending'), 0) as pending
    from employees e
    left join leave_days d on d.employee_id = e.user_id and d.type = 'annual' and extract(year from d.date) = ${year}
    where e.user_id = ${employeeId}
    group by e.user_id`);
  // The employee role can be granted before the employment is entered.
  if (!totals) throw new ApiError('no_employment');

  return { year, ...totals, ...calculateLeaveBalance(totals) };
}
