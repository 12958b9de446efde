import { createFieldError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { StockLevel, StockMove, stockRoutes } from '@/contract/routes/stock';
import type { Transaction } from '@/server/db/database';
import { queryPage, toSinglePage } from '@/server/db/pagination';
import { matchSearch, type Sql, sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import type { PostedMove } from './ledger';
import { postManualMoves, receiveStock, setLowThreshold, transferStock } from './manual-moves';
import { getStockLevel, IS_STOCK_LISTED, SELECT_STOCK_LEVELS, SELECT_STOCK_MOVES } from './queries';

function postRequestedMove(
  tx: Transaction,
  { type, branchId, productId, qty, toBranchId, unitCostVnd, note }: ParsedInput<'createStockMove'>,
  byUserId: string,
): Promise<PostedMove[]> {
  const source = { branchId, byUserId, note };
  const line = { productId, qty };
  if (type === 'in') return receiveStock(tx, { ...source, unitCostVnd }, line);
  if (type !== 'transfer') return postManualMoves(tx, type, source, [line]);
  if (!toBranchId) throw createFieldError('toBranchId', 'required');
  return transferStock(tx, source, toBranchId, line);
}

function selectPostedMoves(moves: PostedMove[]): Sql {
  return sql`${SELECT_STOCK_MOVES} where move.id = any(${moves.map((move) => move.id)}) order by move.id`;
}

export const stockHandlers: Handlers<typeof stockRoutes> = {
  listStock: ({ db, scope, input }) =>
    queryPage<StockLevel>(
      db,
      sql`
      ${SELECT_STOCK_LEVELS}
      where ${scope.matchBranch(sql`stock.branch_id`, input.branchId)}
        and ${input.lowOnly ? sql`stock.is_low` : IS_STOCK_LISTED}
        and ${matchSearch(sql`stock.search_name`, input.q)}`,
      { ...input, sortBy: 'searchName', order: 'asc' },
    ),

  getStockTotals: ({ db, scope, input }) =>
    db.queryRow(sql`
      select count(*) as product_count,
        count(*) filter (where is_low) as low_stock_count,
        coalesce(sum(quantity), 0) as unit_count,
        coalesce(sum(quantity::numeric * price_vnd), 0) as retail_value_vnd
      from branch_stock stock
      where ${scope.matchBranch(sql`stock.branch_id`, input.branchId)} and ${IS_STOCK_LISTED}`),

  getStockLevel({ db, scope, input }) {
    scope.requireBranch(input.branchId);
    return getStockLevel(db, input.branchId, input.productId);
  },

  async updateStockLevel({ tx, scope, input }) {
    scope.requireBranch(input.branchId);
    setLowThreshold(tx, input);
    return getStockLevel(tx, input.branchId, input.productId);
  },

  listStockMoves: ({ db, scope, input }) =>
    queryPage<StockMove>(
      db,
      sql`
      ${SELECT_STOCK_MOVES}
      where ${scope.matchBranch(sql`move.branch_id`, input.branchId)} and move.product_id = ${input.productId}`,
      { ...input, sortBy: 'at', order: 'desc' },
    ),

  async createStockMove({ tx, scope, input }) {
    scope.requireBranch(input.branchId);
    const moves = await postRequestedMove(tx, input, scope.userId);
    return tx.queryRow(selectPostedMoves(moves));
  },

  async createStocktake({ tx, scope, input: { branchId, lines, note } }) {
    scope.requireBranch(branchId);
    const moves = await postManualMoves(tx, 'stocktake', { branchId, byUserId: scope.userId, note }, lines);
    return toSinglePage(await tx.queryRows<StockMove>(selectPostedMoves(moves)));
  },
};
