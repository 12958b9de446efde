import { createMutationHook } from '@/lib/query/mutation-hook';
import { createFullListHook, createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

export const useMonthClose = createQueryHook('getMonthClose', {
  topics: ['statements', 'finance', 'appointments', 'payslips', 'bills', 'courses'],
});
export const useStatement = createQueryHook('getStatement', { topics: ['statements'] });
export const useStatements = createPagedHook('listStatements', { topics: ['statements'] });
export const useInterBranchVisits = createPagedHook('listInterBranchVisits', { topics: ['courses'] });
export const useRoyalties = createFullListHook('listRoyalties', { topics: ['statements', 'catalog'] });
export const useMyShares = createFullListHook('listMyShares', { topics: ['statements'] });
export const useFranchiseTerms = createQueryHook('getFranchiseTerms', { topics: ['statements', 'roles'] });

export const useCloseMonth = createMutationHook('closeMonth', ['statements', 'finance']);
export const useReopenMonth = createMutationHook('reopenMonth', ['statements', 'finance']);
export const useSetRoyaltyReceived = createMutationHook('setRoyaltyReceived', ['statements']);
export const useSetRoyaltyRate = createMutationHook('setRoyaltyRate', ['statements']);
export const useDeleteRoyaltyRate = createMutationHook('deleteRoyaltyRate', ['statements']);
export const useSetInvestorShare = createMutationHook('setInvestorShare', ['statements']);
