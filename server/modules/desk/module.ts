import type { deskRoutes } from '@/contract/routes/desk';
import { sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import type { ServerModule } from '@/server/module';
import { getDayBoard } from './day-board';
import { startWalkIn } from './walk-in';

const handlers: Handlers<typeof deskRoutes> = {
  getDayBoard({ db, scope, input }) {
    scope.requireBranch(input.branchId);
    return getDayBoard(db, input.branchId, input.date);
  },

  getDeskCounts({ db, scope, input: { branchId } }) {
    scope.requireBranch(branchId);
    return db.queryRow(sql`
      select
        (select count(*) from unpaid_appointments where branch_id = ${branchId}) as unpaid_visit_count,
        (select count(*) from orders
          where branch_id = ${branchId} and status in ('placed', 'packed', 'shipped', 'ready')) as open_order_count`);
  },

  startWalkIn: ({ tx, scope, input }) => startWalkIn(tx, scope, input),
};

export const deskModule = { handlers } satisfies ServerModule;
