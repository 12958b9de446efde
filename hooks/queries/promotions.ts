import { createMutationHook } from '@/lib/query/mutation-hook';
import { createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

export const usePromotions = createPagedHook('listPromotions', { topics: ['catalog'], isSavedOffline: true });
export const usePromotionToEdit = createQueryHook('getPromotion', { topics: ['catalog'], staleTime: 0 });

export const useCreatePromotion = createMutationHook('createPromotion', ['catalog', 'audit']);
export const useUpdatePromotion = createMutationHook('updatePromotion', ['catalog', 'audit']);
