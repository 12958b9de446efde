import type { StockLevel } from '@/contract/routes/stock';
import type { Db } from '@/server/db/database';
import { sql } from '@/server/db/sql';

export const SELECT_STOCK_LEVELS = sql`select stock.product_id as id, stock.* from branch_stock stock`;

/** A deactivated product stays listed while the branch still holds or owes some of it. */
export const IS_STOCK_LISTED = sql`(stock.active or stock.quantity > 0 or stock.reserved > 0)`;

export const SELECT_STOCK_MOVES = sql`
  select move.id, move.branch_id, move.product_id, move.type, move.qty, move.delta, move.quantity_after,
    move.unit_cost_vnd, move.ref_id, move.note, move.by_user_id, move.at,
    other_branch.name as other_branch_name, author.name as by_user_name
  from stock_moves move
  left join branches other_branch on other_branch.id = move.other_branch_id
  left join users author on author.id = move.by_user_id`;

export function getStockLevel(db: Db, branchId: string, productId: string): Promise<StockLevel> {
  return db.queryRow(
    sql`${SELECT_STOCK_LEVELS} where stock.branch_id = ${branchId} and stock.product_id = ${productId}`,
  );
}
