import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { Product } from '@/contract/routes/catalog';
import { callApi } from '@/lib/api/client';
import { createFullListHook, createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

const savedCatalog = { topics: ['catalog'], isSavedOffline: true } as const;

export const useProducts = createPagedHook('listProducts', {
  topics: ['catalog'],
  isSavedOffline: (input) => !input.q,
  keepsPreviousData: true,
});
export const useProduct = createQueryHook('getProduct', savedCatalog);
export const useProductCategories = createFullListHook('listProductCategories', savedCatalog);

/** One query per id, on the cache entries of `useProduct`, so a change to `ids` fetches only the new products. */
export function useProductQueries(ids: readonly string[]): UseQueryResult<Product>[] {
  return useQueries({
    queries: ids.map((id) => ({
      queryKey: ['getProduct', { id }],
      queryFn: ({ signal }: { signal: AbortSignal }) => callApi('getProduct', { id }, { signal }),
      meta: savedCatalog,
      gcTime: Infinity,
    })),
  });
}
