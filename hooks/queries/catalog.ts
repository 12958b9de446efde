import { createFullListHook } from '@/lib/query/query-hooks';

export const useBranches = createFullListHook('listBranches', {
  topics: ['catalog', 'profile'],
  isSavedOffline: true,
});
export const useServices = createFullListHook('listServices', { topics: ['catalog'], isSavedOffline: true });
