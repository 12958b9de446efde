import { createMutationHook } from '@/lib/query/mutation-hook';
import { createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

// A change of the caller's roles changes which branches are summed.
const financeReport = { topics: ['finance', 'profile'], keepsPreviousData: true } as const;

export const useFinanceSummary = createQueryHook('getFinanceSummary', financeReport);
export const useCategoryTotals = createQueryHook('listCategoryTotals', financeReport);
export const useBranchTotals = createQueryHook('listBranchTotals', financeReport);
export const useTopSellers = createQueryHook('getTopSellers', financeReport);
export const useFinanceEntries = createPagedHook('listFinanceEntries', { topics: ['finance'] });

export const useCreateFinanceEntry = createMutationHook('createFinanceEntry', ['finance', 'audit']);
export const useReverseFinanceEntry = createMutationHook('reverseFinanceEntry', ['finance', 'audit']);
