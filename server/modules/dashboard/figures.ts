import type { Dashboard } from '@/contract/routes/dashboard';
import { addMinutes, DAY_MINUTES, toLocalDate } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { matchStartDates } from '../booking/queries';
import { matchEachBranch } from '../catalog/branches';

const WEEK_MINUTES = 7 * DAY_MINUTES;

export function getDashboard(db: Db, scope: Scope, branchId: string | undefined): Promise<Dashboard> {
  const isInScope = matchEachBranch(scope, sql`branch_id`, branchId);
  const today = toLocalDate(db.now);
  const weekAgo = addMinutes(db.now, -WEEK_MINUTES);
  const selectIncome = sql`select coalesce(sum(amount_vnd), 0) from finance_entries where kind = 'income' and ${isInScope}`;

  return db.queryRow(sql`
    select count(*) filter (where a.status <> 'cancelled') as bookings_today,
      count(*) filter (where a.status = 'completed') as completed_today,
      (${selectIncome} and date = ${today}) as revenue_today_vnd,
      (${selectIncome} and date = ${toLocalDate(weekAgo)} and created_at <= ${weekAgo}) as revenue_last_week_vnd,
      (select count(*) from branch_stock join branches b on b.id = branch_id
        where is_low and b.active and ${isInScope}) as low_stock_count,
      (select count(*) from leave_requests r join employees e on e.user_id = r.employee_id
        where r.status = 'pending' and ${isInScope}) as pending_leave_count
    from appointments a
    where ${isInScope} and ${matchStartDates(today, today)}`);
}
