import type { ImportProblem } from '@/contract/routes/imports';
import { stockQuantitySchema } from '@/contract/routes/stock';
import type { StockLine } from '@/contract/rules/stock';
import { postManualMoves, setLowThreshold } from '../../stock/manual-moves';
import { listItemsByName, resolveItem } from '../catalog-lookup';
import { CellProblem, createIntegerParser, parseName } from '../cell-parsers';
import { excludeImportedRows, type KeyedChange, recordImportedRows } from '../imported-rows';
import type { Importer } from '../importer';

interface StockRow {
  product: string;
  quantity: number;
  lowThreshold: number | null;
}

interface StockChange extends StockLine, KeyedChange {
  lowThreshold: number | null;
}

/** Opening stock is a stocktake: it sets the shelf quantity and posts no expense. */
export function createStockImporter(branchId: string, byUserId: string): Importer<StockRow, StockChange> {
  const parseQuantity = createIntegerParser(stockQuantitySchema);
  return {
    kind: 'stock',
    branchId,
    cellParsers: { product: parseName, quantity: parseQuantity, lowThreshold: parseQuantity },
    uniqueFields: ['product'],

    async planChanges(db, rows) {
      const items = await listItemsByName(
        db,
        'product',
        rows.map((row) => row.values.product),
      );
      const changes: StockChange[] = [];
      const problems: ImportProblem[] = [];
      for (const { rowNumber, values } of rows) {
        const { product, quantity, lowThreshold } = values;
        const item = resolveItem(items, product);
        if (item instanceof CellProblem) {
          problems.push({ row: rowNumber, column: 'product', code: item.code, value: product });
        } else {
          const rowKey = ['stock', item.id, quantity].join(':');
          changes.push({ rowKey, productId: item.id, qty: quantity, lowThreshold });
        }
      }
      return { changes: await excludeImportedRows(db, branchId, changes), problems };
    },

    async applyChanges(tx, changes) {
      await postManualMoves(tx, 'stocktake', { branchId, byUserId }, changes);
      for (const { productId, lowThreshold } of changes) {
        if (lowThreshold !== null) setLowThreshold(tx, { branchId, productId, lowThreshold });
      }
      await recordImportedRows(tx, branchId, changes);
    },
  };
}
