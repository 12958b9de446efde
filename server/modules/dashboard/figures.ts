import type { Dashboard } from '@/contract/routes/dashboard';
import { addMinutes, DAY_MINUTES, toLocalDate } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { matchFigureBranch } from '../report-totals/queries';
import { selectBranchStock } from './branch-stock';

const WEEK_MINUTES = 7 * DAY_MINUTES;

export function getDashboard(db: Db, scope: Scope, branchId: string | undefined): Promise<Dashboard> {
  const weekAgo = addMinutes(db.now, -WEEK_MINUTES);
  // Listed also for the whole chain, so that PostgreSQL can use an index that starts with the branch.
  const branchIds = sql`array(select id from branches where ${scope.matchBranch(sql`id`, branchId)})`;

  return db.queryRow(sql`
    select coalesce(sum(quantity) filter (where metric = 'booked_appointments'), 0) as bookings_today,
      coalesce(sum(quantity) filter (where metric = 'completed_appointments'), 0) as completed_today,
      coalesce(sum(amount_vnd) filter (where metric = 'income'), 0) as revenue_today_vnd,
      (select coalesce(sum(amount_vnd), 0) from finance_entries
        where kind = 'income' and branch_id = any(${branchIds})
          and date = ${toLocalDate(weekAgo)} and created_at <= ${weekAgo}) as revenue_last_week_vnd,
      (select coalesce(sum(low_stock_count), 0) from (${selectBranchStock(scope, branchId)}) stock) as low_stock_count,
      (select count(*) from leave_requests r left join employees e on e.user_id = r.employee_id
        where r.status = 'pending' and ${scope.matchBranch(sql`e.branch_id`, branchId)}) as pending_leave_count
    from report_figures
    where metric in ('booked_appointments', 'completed_appointments', 'income')
      and date = ${toLocalDate(db.now)} and ${matchFigureBranch(scope, branchId)}`);
}
