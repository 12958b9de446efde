import { createMutationHook } from '@/lib/query/mutation-hook';
import { createFullListHook } from '@/lib/query/query-hooks';

export const useMyAddresses = createFullListHook('listMyAddresses', {
  topics: ['addresses'],
  isSavedOffline: true,
});
export const useCreateAddress = createMutationHook('createAddress', ['addresses']);
export const useUpdateAddress = createMutationHook('updateAddress', ['addresses']);
export const useDeleteAddress = createMutationHook('deleteAddress', ['addresses']);
