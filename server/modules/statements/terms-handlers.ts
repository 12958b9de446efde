import { ApiError } from '@/contract/api-error';
import type { franchiseTermsRoutes, InvestorShare, RoyaltyRate } from '@/contract/routes/franchise-terms';
import { formatDate } from '@/contract/rules/time';
import type { Db, Transaction } from '@/server/db/database';
import { sql, toInsertValues } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { recordAudit } from '../audit/audit-log';
import { getBranch } from '../catalog/branches';
import { findRoyaltyPercent } from './figures';

/** Everyone who holds the investor role at the branch; `percent` is 0 until a share is set. */
function listInvestorShares(db: Db, branchId: string): Promise<InvestorShare[]> {
  return db.queryRows(sql`
    select ${branchId}::uuid as branch_id, u.id as investor_id, u.name as investor_name,
      coalesce(share.percent, 0) as percent
    from users u
    left join investor_shares share on share.branch_id = ${branchId} and share.investor_id = u.id
    where u.id in (
      select user_id from role_assignments where role = 'investor' and (branch_id = ${branchId} or branch_id is null))
    order by u.search_name, u.id`);
}

/** Audits the rate that applies in `rate.fromMonth` after a change, against `previousPercent`. */
async function recordRateChange(
  tx: Transaction,
  { branchId, fromMonth }: RoyaltyRate,
  previousPercent: number | undefined,
  byUserId: string,
): Promise<void> {
  recordAudit(tx, {
    action: 'royalty_rate_changed',
    byUserId,
    branchId,
    subjectName: formatDate(fromMonth),
    before: previousPercent,
    after: await findRoyaltyPercent(tx, { branchId, month: fromMonth }),
  });
  tx.markStale(['statements'], { branchId });
}

export const franchiseTermsHandlers: Handlers<typeof franchiseTermsRoutes> = {
  async getFranchiseTerms({ db, input: { branchId } }) {
    const [royaltyRates, investorShares] = await Promise.all([
      db.queryRows<RoyaltyRate>(
        sql`select * from royalty_rates where branch_id = ${branchId} order by from_month desc`,
      ),
      listInvestorShares(db, branchId),
    ]);
    return { royaltyRates, investorShares };
  },

  async setRoyaltyRate({ tx, scope, input }) {
    const { id: branchId } = await getBranch(tx, input.branchId);
    const previousPercent = await findRoyaltyPercent(tx, { branchId, month: input.fromMonth });
    const rate = await tx.queryRow<RoyaltyRate>(sql`
      insert into royalty_rates ${toInsertValues(input)}
      on conflict (branch_id, from_month) do update set percent = excluded.percent
      returning *`);
    await recordRateChange(tx, rate, previousPercent, scope.userId);
    return rate;
  },

  async deleteRoyaltyRate({ tx, scope, input }) {
    const rate = await tx.queryRow<RoyaltyRate>(
      sql`delete from royalty_rates where id = ${input.id} returning *`,
    );
    await recordRateChange(tx, rate, rate.percent, scope.userId);
    return rate;
  },

  async setInvestorShare({ tx, scope, input }) {
    const { investorId, percent } = input;
    const { id: branchId } = await getBranch(tx, input.branchId);
    tx.acquireLock(`investor-shares:${branchId}`);
    const current = (await listInvestorShares(tx, branchId)).find((share) => share.investorId === investorId);
    if (!current) throw new ApiError('not_found');

    const { availablePct } = await tx.queryRow<{ availablePct: number }>(sql`
      select 100 - coalesce(sum(percent), 0) as available_pct
      from investor_shares where branch_id = ${branchId} and investor_id <> ${investorId}`);
    if (percent > availablePct) throw new ApiError('shares_exceed_total', { availablePct });

    tx.send(sql`
      insert into investor_shares (branch_id, investor_id, role_assignment_id, percent)
      select ${branchId}, user_id, id, ${percent} from role_assignments
      where user_id = ${investorId} and role = 'investor' and (branch_id = ${branchId} or branch_id is null)
      order by branch_id nulls last limit 1
      on conflict (branch_id, investor_id) do update set percent = excluded.percent`);
    recordAudit(tx, {
      action: 'investor_share_changed',
      byUserId: scope.userId,
      branchId,
      subjectUserId: investorId,
      before: current.percent,
      after: percent,
    });
    tx.markStale(['statements'], { branchId });
    return { ...current, percent };
  },
};
