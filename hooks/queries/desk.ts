import { toLocalDate } from '@/contract/rules/time';
import { createMutationHook } from '@/lib/query/mutation-hook';
import { createQueryHook } from '@/lib/query/query-hooks';

export const useDayBoard = createQueryHook('getDayBoard', {
  topics: ['appointments', 'slots', 'rota', 'employees'],
  isSavedOffline: ({ date }) => date === toLocalDate(new Date()),
});
export const useDeskCounts = createQueryHook('getDeskCounts', { topics: ['appointments', 'orders'] });

export const useStartWalkIn = createMutationHook('startWalkIn', ['appointments', 'slots', 'courses']);
