import { createMutationHook } from '@/lib/query/mutation-hook';
import { createQueryHook } from '@/lib/query/query-hooks';

export const useDeletionPreview = createQueryHook('getDeletionPreview', {
  topics: ['profile', 'points', 'appointments', 'orders', 'courses'],
  staleTime: 0,
});
export const useDeleteAccount = createMutationHook('deleteAccount', []);
