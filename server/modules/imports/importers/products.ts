import { routes } from '@/contract/routes';
import { priceSchema } from '@/contract/schemas';
import { createItem } from '../../catalog/items';
import { hasName, listItemsByName } from '../catalog-lookup';
import { createIntegerParser, parseName, parseNote } from '../cell-parsers';
import type { Importer } from '../importer';

interface ProductRow {
  product: string;
  category: string;
  priceVnd: number;
  description: string;
}

/** A product whose name the catalog already has stays unchanged. */
export function createProductImporter(byUserId: string): Importer<ProductRow, ProductRow> {
  return {
    kind: 'products',
    branchId: null,
    cellParsers: {
      product: parseName,
      category: parseName,
      priceVnd: createIntegerParser(priceSchema),
      description: parseNote,
    },
    defaults: { description: '' },
    uniqueFields: ['product'],

    async planChanges(db, rows) {
      const products = rows.map((row) => row.values);
      const items = await listItemsByName(
        db,
        'product',
        products.map((row) => row.product),
      );
      return {
        changes: products.filter((row) => !items.some((item) => hasName(item, row.product))),
        problems: [],
      };
    },

    async applyChanges(tx, rows) {
      for (const { product, ...fields } of rows) {
        await createItem(
          tx,
          'product',
          routes.createProduct.input.parse({ name: product, ...fields }),
          byUserId,
        );
      }
    },
  };
}
