import { createMutationHook } from '@/lib/query/mutation-hook';
import { createFullListHook, createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

const stockLevels = { topics: ['stock', 'catalog'] } as const;

export const useStockLevels = createPagedHook('listStock', { ...stockLevels, keepsPreviousData: true });
export const useAllStockLevels = createFullListHook('listStock', stockLevels);
export const useStockLevel = createQueryHook('getStockLevel', stockLevels);
export const useStockTotals = createQueryHook('getStockTotals', stockLevels);
export const useStockMoves = createPagedHook('listStockMoves', { topics: ['stock'] });

export const useCreateStockMove = createMutationHook('createStockMove', ['stock', 'finance']);
export const useCreateStocktake = createMutationHook('createStocktake', ['stock']);
export const useUpdateStockLevel = createMutationHook('updateStockLevel', ['stock']);
