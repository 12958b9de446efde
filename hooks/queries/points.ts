import { createMutationHook } from '@/lib/query/mutation-hook';
import { createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

export const useMyPoints = createQueryHook('getMyPoints', { topics: ['points'], isSavedOffline: true });
export const useMyPointEntries = createPagedHook('listMyPointEntries', {
  topics: ['points'],
  isSavedOffline: true,
});
export const useAdjustPoints = createMutationHook('adjustPoints', ['points', 'customers', 'audit']);
