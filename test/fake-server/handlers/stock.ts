import { ApiError } from '@/contract/api-error';
import type { StockLevel, StockMove } from '@/contract/routes/stock';
import { sumBy } from '@/contract/rules/money';
import { isOrderOpen } from '@/contract/rules/order-status';
import { getProductQuantity } from '@/contract/rules/order-totals';
import { calculateAvailable, type StockLine } from '@/contract/rules/stock';
import { matchesSearch } from '@/contract/rules/text';
import type { Handlers } from '../handler';
import { filterByScope, filterRecords, getRecord, insertRecord, toPage } from '../records';
import type { Store } from '../store';

const LOW_THRESHOLD = 5;

type NewStockMove = Pick<StockMove, 'branchId' | 'productId' | 'type' | 'qty' | 'delta'> &
  Partial<StockMove> & { byUserId: string };

export function getStockLevel(store: Store, branchId: string, productId: string): StockLevel {
  const openOrders = filterRecords(store.orders, { branchId }).filter(({ status }) => isOrderOpen(status));
  const quantity = sumBy(filterRecords(store.stockMoves, { branchId, productId }), (move) => move.delta);
  const reserved = sumBy(openOrders, (order) => getProductQuantity(order.lines, productId));
  return {
    ...getRecord(store.products, productId),
    branchId,
    productId,
    quantity,
    reserved,
    available: calculateAvailable({ quantity, reserved }),
    lowThreshold: LOW_THRESHOLD,
    isLow: quantity <= LOW_THRESHOLD,
  };
}

function listStockLevels(store: Store, branchId: string): StockLevel[] {
  return store.products.map((product) => getStockLevel(store, branchId, product.id));
}

export function getStockTotals(store: Store, branchId: string) {
  const levels = listStockLevels(store, branchId);
  return {
    productCount: levels.length,
    lowStockCount: filterRecords(levels, { isLow: true }).length,
    unitCount: sumBy(levels, (level) => level.quantity),
    retailValueVnd: sumBy(levels, (level) => level.quantity * level.priceVnd),
  };
}

export function assertAvailable(store: Store, branchId: string, { productId, qty }: StockLine): void {
  const { available } = getStockLevel(store, branchId, productId);
  if (qty > available) throw new ApiError('not_enough_stock', { productId, available });
}

export function postStockMove(store: Store, move: NewStockMove): StockMove {
  return insertRecord(store.stockMoves, {
    ...move,
    quantityAfter: getStockLevel(store, move.branchId, move.productId).quantity + move.delta,
    unitCostVnd: move.unitCostVnd ?? null,
    refId: move.refId ?? null,
    otherBranchName: move.otherBranchName ?? null,
    note: move.note || null,
    byUserName: getRecord(store.users, move.byUserId).name,
    at: store.timestamp,
  });
}

function transferStock(
  store: Store,
  move: Omit<NewStockMove, 'type' | 'delta'>,
  toBranchId: string,
): StockMove {
  const sentMove = postStockMove(store, {
    ...move,
    type: 'transfer_out',
    delta: -move.qty,
    otherBranchName: getRecord(store.branches, toBranchId).name,
  });
  postStockMove(store, {
    ...move,
    branchId: toBranchId,
    type: 'transfer_in',
    delta: move.qty,
    refId: sentMove.id,
    otherBranchName: getRecord(store.branches, move.branchId).name,
  });
  return sentMove;
}

export const stockHandlers: Handlers = {
  createStockMove({ store, scope, input: { type, toBranchId, ...fields } }) {
    const { branchId, productId, qty } = fields;
    scope.requireBranch(branchId);
    const move = { ...fields, byUserId: scope.userId };
    if (type === 'in') return postStockMove(store, { ...move, type, delta: qty });
    if (type === 'stocktake') {
      const { quantity } = getStockLevel(store, branchId, productId);
      return postStockMove(store, { ...move, type, delta: qty - quantity });
    }
    assertAvailable(store, branchId, move);
    if (type === 'transfer' && toBranchId) return transferStock(store, move, toBranchId);
    return postStockMove(store, { ...move, type: 'out', delta: -qty });
  },

  getStockLevel({ store, scope, input }) {
    scope.requireBranch(input.branchId);
    return getStockLevel(store, input.branchId, input.productId);
  },

  getStockTotals({ store, scope, input }) {
    scope.requireBranch(input.branchId);
    return getStockTotals(store, input.branchId);
  },

  listStock({ store, scope, input }) {
    scope.requireBranch(input.branchId);
    const levels = listStockLevels(store, input.branchId).filter(
      ({ name, isLow }) => matchesSearch(name, input.q ?? '') && (isLow || !input.lowOnly),
    );
    return toPage(levels, input);
  },

  listStockMoves({ store, scope, input }) {
    const moves = filterByScope(store.stockMoves, scope, input.branchId);
    return toPage(filterRecords(moves, { productId: input.productId }).toReversed(), input);
  },
};
