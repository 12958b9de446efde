import { createMutationHook } from '@/lib/query/mutation-hook';
import { createQueryHook } from '@/lib/query/query-hooks';

export const useProfile = createQueryHook('getProfile', { topics: ['profile'], isSavedOffline: true });
export const useUpdateProfile = createMutationHook('updateProfile', ['profile', 'notifications']);
