import type { Appointment } from '@/contract/routes/appointments';
import type { BranchStock, dashboardRoutes } from '@/contract/routes/dashboard';
import { queryPage, toSinglePage } from '@/server/db/pagination';
import { sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import type { ServerModule } from '@/server/module';
import { matchStartDates, SELECT_APPOINTMENTS } from '../booking/queries';
import { getHolderScope } from '../finance/report-scope';
import { selectBranchStock } from './branch-stock';
import { getDashboard } from './figures';

const handlers: Handlers<typeof dashboardRoutes> = {
  getDashboard: ({ db, scope, input }) => getDashboard(db, scope, input.branchId),

  listUnfinishedAppointments({ db, scope, input }) {
    const query = sql`
      ${SELECT_APPOINTMENTS}
      where ${scope.matchBranch(sql`a.branch_id`, input.branchId)} and ${matchStartDates(input.from, input.to)}
        and a.status in ('pending', 'confirmed', 'in_service')`;
    return queryPage<Appointment>(db, query, { ...input, sortBy: 'startAt', order: 'asc' });
  },

  getSetupProgress: ({ db }) =>
    db.queryRow(sql`
      select exists (select 1 from branches where active) as has_branch,
        exists (select 1 from services where active) as has_service,
        exists (
          select 1 from employees e join branches b on b.id = e.branch_id
          where b.active and e.job = 'therapist' and e.end_date is null) as has_therapist`),

  async listBranchStock({ db, scope, input }) {
    const branches = await db.queryRows<BranchStock>(sql`
      ${selectBranchStock(getHolderScope(scope, input), input.branchId)} order by b.search_name, b.id`);
    return toSinglePage(branches);
  },
};

export const dashboardModule = { handlers } satisfies ServerModule;
