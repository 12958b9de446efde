import { z } from 'zod';
import { ACCESS } from '../access';
import { LIMITS } from '../limits';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import {
  createPageSchema,
  idSchema,
  instantSchema,
  noteSchema,
  pageInputSchema,
  priceSchema,
  queryBooleanSchema,
  searchSchema,
} from '../schemas';

const MAX_STOCK_QUANTITY = 10_000_000;
const MAX_STOCKTAKE_LINES = 1_000;

const STOCK_READERS = ['receptionist', ...ACCESS.owner] as const;

export const stockQuantitySchema = z.int().min(0).max(MAX_STOCK_QUANTITY);
const stockKeySchema = z.object({ branchId: idSchema, productId: idSchema });

const stockLevelSchema = stockKeySchema.extend({
  /** Equal to `productId`. */
  id: idSchema,
  name: z.string(),
  searchName: z.string(),
  category: z.string(),
  imageUrl: z.string().nullable(),
  priceVnd: z.int(),
  active: z.boolean(),
  quantity: z.int(),
  reserved: z.int(),
  available: z.int(),
  lowThreshold: z.int(),
  isLow: z.boolean(),
});
export type StockLevel = z.output<typeof stockLevelSchema>;

const stockMoveSchema = stockKeySchema.extend({
  id: idSchema,
  type: z.enum(['in', 'out', 'transfer_out', 'transfer_in', 'stocktake', 'sale']),
  /** The units moved, or counted by a stocktake. */
  qty: z.int(),
  /** The signed change on the shelf; for a stocktake, its variance. */
  delta: z.int(),
  quantityAfter: z.int(),
  unitCostVnd: z.int().nullable(),
  /** The order of a sale or a return, or the `transfer_out` move of a `transfer_in`. */
  refId: idSchema.nullable(),
  /** The other end of a transfer. */
  otherBranchName: z.string().nullable(),
  note: z.string().nullable(),
  byUserId: idSchema.nullable(),
  byUserName: z.string().nullable(),
  at: instantSchema,
});
export type StockMove = z.output<typeof stockMoveSchema>;

const stockMoveInputSchema = stockKeySchema
  .extend({
    type: z.enum(['in', 'out', 'transfer', 'stocktake']),
    qty: stockQuantitySchema,
    toBranchId: idSchema.nullish(),
    unitCostVnd: priceSchema.nullish(),
    note: noteSchema.optional(),
  })
  .refine((move) => move.type === 'stocktake' || move.qty > 0, { path: ['qty'], error: 'zero_quantity' })
  .refine((move) => move.type !== 'transfer' || !!move.toBranchId, {
    path: ['toBranchId'],
    error: 'required',
  })
  .refine((move) => move.toBranchId !== move.branchId, { path: ['toBranchId'], error: 'same_branch' })
  .refine((move) => move.qty * (move.unitCostVnd ?? 0) <= LIMITS.amountVnd, {
    path: ['unitCostVnd'],
    error: 'total_cost_too_big',
  });

const stocktakeInputSchema = z.object({
  branchId: idSchema,
  lines: z
    .array(z.object({ productId: idSchema, qty: stockQuantitySchema }))
    .min(1)
    .max(MAX_STOCKTAKE_LINES),
  note: noteSchema.optional(),
});

export const stockErrors = { not_enough_stock: 409 } as const satisfies ErrorTable;

export const stockRoutes = {
  listStock: {
    method: 'GET',
    path: '/stock',
    summary: "List a branch's stock by product name",
    access: STOCK_READERS,
    input: pageInputSchema.extend({
      branchId: idSchema,
      q: searchSchema.optional(),
      lowOnly: queryBooleanSchema.default(false),
    }),
    output: createPageSchema(stockLevelSchema),
  },
  getStockTotals: {
    method: 'GET',
    path: '/stock-totals',
    summary: "Sum up a branch's stock",
    access: ACCESS.owner,
    input: z.object({ branchId: idSchema }),
    output: z.object({
      productCount: z.int(),
      lowStockCount: z.int(),
      unitCount: z.int(),
      retailValueVnd: z.number(),
    }),
  },
  getStockLevel: {
    method: 'GET',
    path: '/branches/:branchId/stock/:productId',
    summary: "Read one product's stock at a branch",
    access: STOCK_READERS,
    input: stockKeySchema,
    output: stockLevelSchema,
  },
  updateStockLevel: {
    method: 'PATCH',
    path: '/branches/:branchId/stock/:productId',
    summary: "Set one product's low-stock threshold at a branch",
    access: ACCESS.manager,
    input: stockKeySchema.extend({ lowThreshold: stockQuantitySchema }),
    output: stockLevelSchema,
  },
  listStockMoves: {
    method: 'GET',
    path: '/stock-moves',
    summary: "List one product's moves at a branch, latest first",
    access: ACCESS.manager,
    input: pageInputSchema.extend(stockKeySchema.shape),
    output: createPageSchema(stockMoveSchema),
  },
  createStockMove: {
    method: 'POST',
    path: '/stock-moves',
    summary: 'Record stock in, stock out, a transfer or the count of one product',
    access: ACCESS.manager,
    status: 201,
    input: stockMoveInputSchema,
    output: stockMoveSchema,
  },
  createStocktake: {
    method: 'POST',
    path: '/stocktakes',
    summary: 'Record the shelf count of many products',
    access: ACCESS.manager,
    status: 201,
    input: stocktakeInputSchema,
    output: createPageSchema(stockMoveSchema),
  },
} satisfies RouteTable;
