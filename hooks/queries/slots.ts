import { createFullListHook } from '@/lib/query/query-hooks';

export const useSlots = createFullListHook('listSlots', { topics: ['slots'], staleTime: 0 });
export const useSlotDays = createFullListHook('listSlotDays', {
  topics: ['slots'],
  staleTime: 0,
  keepsPreviousData: true,
});
export const useTherapists = createFullListHook('listTherapists', { topics: ['employees', 'rota'] });
