import type { QueryState } from '@/components/ui/query-view';
import type { Product } from '@/contract/routes/catalog';
import { getProductQuantity } from '@/contract/rules/order-totals';
import { useCartStore } from '@/stores/useCartStore';
import { useProductQueries } from './queries/products';

export interface CartLine {
  product: Product;
  qty: number;
}

/** The cart's lines with their current catalog data, as one query. */
export function useCartLines(): QueryState<CartLine[]> {
  const lines = useCartStore((state) => state.lines);
  const queries = useProductQueries(lines.map((line) => line.productId));
  const loadedLines = queries.flatMap(({ data: product }) =>
    product ? [{ product, qty: getProductQuantity(lines, product.id) }] : [],
  );
  return {
    data: loadedLines.length === lines.length ? loadedLines : undefined,
    error: queries.find((query) => query.error)?.error ?? null,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
