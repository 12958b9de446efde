import { createMutationHook } from '@/lib/query/mutation-hook';
import { createQueryHook } from '@/lib/query/query-hooks';

export const useDayBoard = createQueryHook('getDayBoard', {
  topics: ['appointments', 'slots', 'rota', 'employees'],
  isSavedOffline: true,
});
export const useDeskCounts = createQueryHook('getDeskCounts', { topics: ['appointments', 'orders'] });

export const useStartWalkIn = createMutationHook('startWalkIn', ['appointments', 'slots', 'courses']);
