import { createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

export const useProducts = createPagedHook('listProducts', {
  topics: ['catalog'],
  isSavedOffline: (input) => !input.q,
  keepsPreviousData: true,
});
export const useProduct = createQueryHook('getProduct', { topics: ['catalog'], isSavedOffline: true });
