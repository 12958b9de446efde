import { ApiError } from '@/contract/api-error';
import type { PointEntry } from '@/contract/routes/points';
import { sumBy } from '@/contract/rules/money';
import { allocatePoints, calculateEarnedPoints, getPointsExpiry } from '@/contract/rules/points';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { lockUser } from '../people/users';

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

async function insertEntry(tx: Transaction, source: PointSource, delta: number): Promise<string> {
  const { customerId, reason, refId, branchId, note } = source;
  const lifetimeDelta = reason === 'service' || reason === 'order' ? delta : 0;
  const { id } = await tx.queryRow<{ id: string }>(sql`
    insert into point_entries (customer_id, delta, lifetime_delta, reason, ref_id, branch_id, note, at)
    values (${customerId}, ${delta}, ${lifetimeDelta}, ${reason}, ${refId}, ${branchId}, ${note}, ${tx.now})
    returning id`);
  tx.markStale(['points'], { userIds: [customerId], branchId });
  return id;
}

async function addLot(tx: Transaction, source: PointSource, points: number): Promise<string> {
  const entryId = await insertEntry(tx, source, points);
  await tx.execute(sql`
    insert into point_lots (id, customer_id, remaining, expires_at)
    values (${entryId}, ${source.customerId}, ${points}, ${getPointsExpiry(tx.now)})`);
  return entryId;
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
  await tx.execute(sql`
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
  await lockUser(tx, source.customerId);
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
  await lockUser(tx, source.customerId);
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
  await lockUser(tx, customerId);
  const allocations = await tx.queryRows<Allocation>(sql`
    select id as lot_id, remaining as points from point_lots
    where customer_id = ${customerId} and remaining > 0 and expires_at <= ${tx.now}`);
  if (allocations.length > 0) await applyAllocations(tx, { customerId, reason: 'expire' }, allocations);
}
