import type { PointEntry, pointsRoutes } from '@/contract/routes/points';
import { queryPage } from '@/server/db/pagination';
import { sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { recordAudit } from '../audit/audit-log';
import { linkCustomerToBranch } from '../people/branch-customers';
import { lockActiveUser } from '../people/users';
import { changePoints } from './ledger';
import { getPointsSummary, SELECT_POINT_ENTRIES } from './queries';

export const pointsHandlers: Handlers<typeof pointsRoutes> = {
  getMyPoints: ({ db, scope }) => getPointsSummary(db, scope.userId),

  listMyPointEntries: ({ db, scope, input }) =>
    queryPage<PointEntry>(db, sql`${SELECT_POINT_ENTRIES} where entry.customer_id = ${scope.userId}`, {
      ...input,
      sortBy: 'at',
      order: 'desc',
    }),

  async adjustPoints({ tx, scope, input: { id: customerId, delta, note, branchId } }) {
    scope.requireBranch(branchId);
    await lockActiveUser(tx, customerId);
    await linkCustomerToBranch(tx, customerId, branchId);
    const entryId = await changePoints(tx, { customerId, reason: 'adjust', branchId, note }, delta);
    const { balance } = await getPointsSummary(tx, customerId);
    recordAudit(tx, {
      action: 'points_adjusted',
      byUserId: scope.userId,
      branchId,
      subjectUserId: customerId,
      before: balance - delta,
      after: balance,
      note,
    });
    return {
      ...(await tx.queryRow<PointEntry>(sql`${SELECT_POINT_ENTRIES} where entry.id = ${entryId}`)),
      balance,
    };
  },
};
