import { ApiError } from '@/contract/api-error';
import type { PointEntry } from '@/contract/routes/points';
import { sumBy } from '@/contract/rules/money';
import { allocatePoints, calculateEarnedPoints, getPointsExpiry } from '@/contract/rules/points';
import type { Transaction } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';
import { lockUser } from '../people/users';

const IS_OPENING_BALANCE = sql`reason = 'adjust' and lifetime_delta > 0`;

/** What a ledger row is about. */
interface PointSource {
  customerId: string;
  reason: PointEntry['reason'];
  refId?: string;
  branchId?: string;
  /** Shown in the ledger: the service name, the order code or the reason for an adjustment. */
  note?: string;
}

interface Allocation {
  lotId: string;
  points: number;
}

interface PointChange {
  customerId: string;
  delta: number;
}

/** The one writer of ledger entries. It skips a second opening balance, and returns the ids of the rest. */
async function insertEntries(
  tx: Transaction,
  source: Omit<PointSource, 'customerId'> & { isOpeningBalance?: true },
  changes: readonly PointChange[],
): Promise<string[]> {
  const { reason, refId, branchId, note, isOpeningBalance = false } = source;
  const countsTowardLifetime = reason === 'service' || reason === 'order' || isOpeningBalance;
  const customerIds = changes.map((change) => change.customerId);
  const entries = await tx.queryRows<{ id: string }>(sql`
    insert into point_entries (customer_id, delta, lifetime_delta, reason, ref_id, branch_id, note, at)
    select customer_id, delta, case when ${countsTowardLifetime} then delta else 0 end,
      ${reason}, ${refId}, ${branchId}, ${note}, ${tx.now}
    from unnest(${customerIds}::uuid[], ${changes.map((change) => change.delta)}::bigint[]) as change (customer_id, delta)
    on conflict (customer_id) where ${IS_OPENING_BALANCE} do nothing
    returning id`);
  tx.markStale(['points'], { userIds: customerIds, branchId });
  return entries.map((entry) => entry.id);
}

async function insertEntry(tx: Transaction, source: PointSource, delta: number): Promise<string> {
  const [entryId] = await insertEntries(tx, source, [{ customerId: source.customerId, delta }]);
  if (!entryId) throw new Error(`no point entry was inserted for customerId ${source.customerId}`);
  return entryId;
}

function insertLots(tx: Transaction, entryIds: string[]): void {
  tx.send(sql`
    insert into point_lots (id, customer_id, remaining, expires_at)
    select id, customer_id, delta, ${getPointsExpiry(tx.now)} from point_entries where id = any(${entryIds})`);
}

async function addLot(tx: Transaction, source: PointSource, points: number): Promise<string> {
  const entryId = await insertEntry(tx, source, points);
  insertLots(tx, [entryId]);
  return entryId;
}

/** Credits points brought from an earlier system, once per customer. They also count toward the tier. */
export async function addOpeningBalances(
  tx: Transaction,
  branchId: string,
  balances: readonly PointChange[],
): Promise<void> {
  insertLots(tx, await insertEntries(tx, { reason: 'adjust', branchId, isOpeningBalance: true }, balances));
}

export function selectHasOpeningBalance(customerId: Sql): Sql {
  return sql`exists (select 1 from point_entries where customer_id = ${customerId} and ${IS_OPENING_BALANCE})`;
}

/** Writes one entry that takes `allocations` out of their lots. Negative allocations put points back. */
async function applyAllocations(
  tx: Transaction,
  source: PointSource,
  allocations: Allocation[],
): Promise<string> {
  const entryId = await insertEntry(tx, source, -sumBy(allocations, (allocation) => allocation.points));
  const lotIds = allocations.map((allocation) => allocation.lotId);
  const amounts = allocations.map((allocation) => allocation.points);
  tx.send(sql`
    with allocation as (
      insert into point_allocations (entry_id, lot_id, points)
      select ${entryId}, * from unnest(${lotIds}::uuid[], ${amounts}::bigint[])
      returning lot_id, points)
    update point_lots set remaining = remaining - allocation.points
    from allocation where id = allocation.lot_id`);
  return entryId;
}

/** Locks the customer and takes up to `points` from unexpired lots: those of `source.refId` first, then the oldest. */
async function allocateSpendablePoints(
  tx: Transaction,
  source: PointSource,
  points: number,
): Promise<Allocation[]> {
  lockUser(tx, source.customerId);
  const lots = await tx.queryRows<{ id: string; remaining: number }>(sql`
    select lot.id, lot.remaining
    from point_lots lot join point_entries entry on entry.id = lot.id
    where lot.customer_id = ${source.customerId} and lot.remaining > 0 and lot.expires_at > ${tx.now}
    order by (entry.ref_id = ${source.refId}) is true desc, lot.expires_at, lot.id`);
  return allocatePoints(lots, points);
}

/** Adds or spends exactly `delta` points, or refuses with `not_enough_points`. Returns the entry's id. */
export async function changePoints(
  tx: Transaction,
  source: PointSource & { reason: 'redeem' | 'adjust' },
  delta: number,
): Promise<string> {
  if (delta > 0) return addLot(tx, source, delta);
  const allocations = await allocateSpendablePoints(tx, source, -delta);
  const balance = sumBy(allocations, (allocation) => allocation.points);
  if (balance < -delta) throw new ApiError('not_enough_points', { balance });
  return applyAllocations(tx, source, allocations);
}

/** Follows a charge from `previousVnd` (0 at first) to `currentVnd`. Taking points back stops at zero. */
export async function settleEarnedPoints(
  tx: Transaction,
  source: PointSource & { reason: 'service' | 'order' },
  charge: { previousVnd: number; currentVnd: number },
): Promise<void> {
  const delta = calculateEarnedPoints(charge.currentVnd) - calculateEarnedPoints(charge.previousVnd);
  if (delta > 0) await addLot(tx, source, delta);
  if (delta >= 0) return;
  const allocations = await allocateSpendablePoints(tx, source, -delta);
  if (allocations.length > 0) await applyAllocations(tx, source, allocations);
}

/** Gives back up to `points` of those redeemed on `source.refId`, with their original expiry. */
export async function restoreRedeemedPoints(
  tx: Transaction,
  source: PointSource & { reason: 'redeem'; refId: string },
  points: number,
): Promise<void> {
  lockUser(tx, source.customerId);
  const spentLots = await tx.queryRows<{ id: string; remaining: number }>(sql`
    select allocation.lot_id as id, sum(allocation.points) as remaining
    from point_entries entry join point_allocations allocation on allocation.entry_id = entry.id
    where entry.customer_id = ${source.customerId} and entry.reason = 'redeem' and entry.ref_id = ${source.refId}
    group by allocation.lot_id having sum(allocation.points) > 0
    order by allocation.lot_id desc`);
  const restorations = allocatePoints(spentLots, points).map((allocation) => ({
    ...allocation,
    points: -allocation.points,
  }));
  if (restorations.length === 0) return;
  await applyAllocations(tx, source, restorations);
  await expirePoints(tx, source.customerId);
}

export async function expirePoints(tx: Transaction, customerId: string): Promise<void> {
  lockUser(tx, customerId);
  const allocations = await tx.queryRows<Allocation>(sql`
    select id as lot_id, remaining as points from point_lots
    where customer_id = ${customerId} and remaining > 0 and expires_at <= ${tx.now}`);
  if (allocations.length > 0) await applyAllocations(tx, { customerId, reason: 'expire' }, allocations);
}
