import { createFieldError } from '@/contract/api-error';
import type { StockMove } from '@/contract/routes/stock';
import type { StockLine } from '@/contract/rules/stock';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { recordAudits } from '../audit/audit-log';
import { getBranch } from '../catalog/branches';
import { postFinanceEntry } from '../finance/ledger';
import { lockStockLevel, type MoveSource, type PostedMove, postStockMoves } from './ledger';

/** Posts moves that a person entered, and audits each one that changes the shelf. */
export async function postManualMoves(
  tx: Transaction,
  type: Exclude<StockMove['type'], 'sale'>,
  source: MoveSource,
  lines: readonly StockLine[],
): Promise<PostedMove[]> {
  const moves = await postStockMoves(tx, type, source, lines);
  const shelfChanges = moves.filter(({ delta }) => delta !== 0);
  recordAudits(
    tx,
    shelfChanges.map((move) => ({
      action: 'stock_changed',
      byUserId: source.byUserId,
      branchId: source.branchId,
      subjectName: move.productName,
      refId: move.productId,
      before: move.quantityAfter - move.delta,
      after: move.quantityAfter,
      note: source.note || null,
    })),
  );
  return moves;
}

/** Stock in. With `source.unitCostVnd` it also posts the `stock` expense. */
export async function receiveStock(
  tx: Transaction,
  source: MoveSource,
  line: StockLine,
): Promise<PostedMove[]> {
  const { branchId, byUserId, unitCostVnd } = source;
  const moves = await postManualMoves(tx, 'in', source, [line]);
  if (!unitCostVnd) return moves;
  for (const move of moves) {
    await postFinanceEntry(tx, {
      branchId,
      kind: 'expense',
      category: 'stock',
      amountVnd: move.delta * unitCostVnd,
      note: `${move.productName} × ${move.delta}`,
      sourceType: 'stock_move',
      sourceId: move.id,
      byUserId,
    });
  }
  return moves;
}

/** Writes both ends of a transfer and returns the sender's move. */
export async function transferStock(
  tx: Transaction,
  source: MoveSource,
  toBranchId: string,
  line: StockLine,
): Promise<PostedMove[]> {
  if (!(await getBranch(tx, toBranchId)).active) throw createFieldError('toBranchId', 'invalid');
  // Locking in branch order keeps two opposite transfers from deadlocking.
  for (const branchId of [source.branchId, toBranchId].sort())
    await lockStockLevel(tx, branchId, line.productId);
  const sentMoves = await postManualMoves(tx, 'transfer_out', { ...source, otherBranchId: toBranchId }, [
    line,
  ]);
  const receiver = {
    ...source,
    branchId: toBranchId,
    otherBranchId: source.branchId,
    refId: sentMoves[0]?.id,
  };
  await postManualMoves(tx, 'transfer_in', receiver, [line]);
  return sentMoves;
}

export function setLowThreshold(
  tx: Transaction,
  { branchId, productId, lowThreshold }: { branchId: string; productId: string; lowThreshold: number },
): void {
  tx.send(sql`
    insert into stock_levels (branch_id, product_id, low_threshold) values (${branchId}, ${productId}, ${lowThreshold})
    on conflict (branch_id, product_id) do update set low_threshold = excluded.low_threshold`);
  tx.markStale(['stock'], { branchId });
}
