import { ApiError } from '@/contract/api-error';
import type { StockMove } from '@/contract/routes/stock';
import {
  calculateAvailable,
  hasCrossedThreshold,
  mergeStockLines,
  type StockLine,
} from '@/contract/rules/stock';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { notifyLowStock } from './low-stock';

/** What the moves of one event share. */
export interface MoveSource {
  branchId: string;
  /** Null for a sweep or a payment callback. */
  byUserId: string | null;
  refId?: string;
  /** Shown in the history: the order code or the reason. */
  note?: string;
  otherBranchId?: string;
  unitCostVnd?: number | null;
}

/** A line with the stock level that it found. */
interface LockedLine extends StockLine {
  quantity: number;
  reserved: number;
  lowThreshold: number;
}

export type PostedMove = Pick<StockMove, 'id' | 'productId' | 'delta' | 'quantityAfter'> & {
  productName: string;
};

/**
 * Adds up the lines of each product and locks their levels in product order, creating the missing ones.
 * Adds `reservedPerUnit` times each line's qty to `reserved`, and returns the levels as they were before.
 */
async function lockLines(
  tx: Transaction,
  branchId: string,
  lines: readonly StockLine[],
  reservedPerUnit: -1 | 0 | 1,
): Promise<LockedLine[]> {
  const mergedLines = mergeStockLines(lines);
  const productIds = mergedLines.map((line) => line.productId);
  const quantities = mergedLines.map((line) => line.qty);
  tx.markStale(['stock'], { branchId });
  // PostgreSQL checks `reserved >= 0` on the proposed row before it sees the conflict, hence abs().
  return tx.queryRows(sql`
    with line as (
      select product_id, qty, qty * ${reservedPerUnit} as reserved_delta
      from unnest(${productIds}::uuid[], ${quantities}::bigint[]) as line (product_id, qty)),
    locked as (
      insert into stock_levels as level (branch_id, product_id, reserved)
      select ${branchId}, product_id, abs(reserved_delta) from line order by product_id
      on conflict (branch_id, product_id) do update
      set reserved = level.reserved + excluded.reserved * ${reservedPerUnit}
      returning product_id, quantity, reserved, low_threshold)
    select product_id, qty, quantity, reserved - reserved_delta as reserved, low_threshold
    from locked join line using (product_id) order by product_id`);
}

function requireStock({ productId, qty }: StockLine, available: number): void {
  if (qty > available) throw new ApiError('not_enough_stock', { productId, available });
}

/** The change on the shelf. Refuses with `not_enough_stock` when the move takes more than it may. */
function resolveDelta(type: StockMove['type'], line: LockedLine): number {
  switch (type) {
    case 'in':
    case 'transfer_in':
      return line.qty;
    case 'out':
    case 'transfer_out':
      requireStock(line, calculateAvailable(line));
      return -line.qty;
    case 'sale':
      requireStock(line, line.quantity);
      return -line.qty;
    case 'stocktake':
      return line.qty - line.quantity;
  }
}

/** Locks one product's level, for a caller that must take its locks in a set order. */
export async function lockStockLevel(tx: Transaction, branchId: string, productId: string): Promise<void> {
  await lockLines(tx, branchId, [{ productId, qty: 0 }], 0);
}

/** Holds `lines` for an order, or refuses with `not_enough_stock {productId, available}`. */
export async function reserveStock(
  tx: Transaction,
  branchId: string,
  lines: readonly StockLine[],
): Promise<void> {
  for (const line of await lockLines(tx, branchId, lines, 1)) requireStock(line, calculateAvailable(line));
}

/** Ends the reservation of an order that is cancelled before its goods have left. */
export async function releaseStock(
  tx: Transaction,
  branchId: string,
  lines: readonly StockLine[],
): Promise<void> {
  await lockLines(tx, branchId, lines, -1);
}

/** The one writer of the stock ledger and of shelf quantities. A `sale` also ends its reservation. */
export async function postStockMoves(
  tx: Transaction,
  type: StockMove['type'],
  source: MoveSource,
  lines: readonly StockLine[],
): Promise<PostedMove[]> {
  const { branchId, byUserId, refId, note, otherBranchId, unitCostVnd } = source;
  const lockedLines = await lockLines(tx, branchId, lines, type === 'sale' ? -1 : 0);
  const changes = lockedLines.map((line) => ({ ...line, delta: resolveDelta(type, line) }));

  const moves = await tx.queryRows<PostedMove>(sql`
    with changed as (
      update stock_levels level set quantity = level.quantity + line.delta
      from unnest(
        ${changes.map((change) => change.productId)}::uuid[],
        ${changes.map((change) => change.qty)}::bigint[],
        ${changes.map((change) => change.delta)}::bigint[]) as line (product_id, qty, delta)
      where level.branch_id = ${branchId} and level.product_id = line.product_id
      returning line.product_id, line.qty, line.delta, level.quantity)
    insert into stock_moves as move (
      branch_id, product_id, type, qty, delta, quantity_after, unit_cost_vnd, ref_id, other_branch_id, note, by_user_id, at)
    select ${branchId}, product_id, ${type}, qty, delta, quantity,
      ${unitCostVnd}, ${refId}, ${otherBranchId}, ${note || null}, ${byUserId}, ${tx.now}
    from changed
    returning id, product_id, delta, quantity_after,
      (select name from products where id = move.product_id) as product_name`);

  for (const { productId, quantity, delta, lowThreshold } of changes) {
    if (hasCrossedThreshold(quantity, quantity + delta, lowThreshold))
      await notifyLowStock(tx, branchId, productId);
  }
  return moves;
}

/** Takes reserved goods off the shelf. Refuses with `not_enough_stock` when a stocktake found too few. */
export async function sellStock(
  tx: Transaction,
  source: MoveSource,
  lines: readonly StockLine[],
): Promise<void> {
  await postStockMoves(tx, 'sale', source, lines);
}

/** Puts sold goods back on the shelf. */
export async function returnStock(
  tx: Transaction,
  source: MoveSource,
  lines: readonly StockLine[],
): Promise<void> {
  await postStockMoves(tx, 'in', source, lines);
}
