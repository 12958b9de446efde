import { createMutationHook } from '@/lib/query/mutation-hook';
import { createFullListHook, createQueryHook } from '@/lib/query/query-hooks';

export const useBranches = createFullListHook('listBranches', {
  topics: ['catalog', 'profile'],
  isSavedOffline: true,
});
export const useServices = createFullListHook('listServices', { topics: ['catalog'], isSavedOffline: true });
export const useAllProducts = createFullListHook('listProducts', { topics: ['catalog'] });

const recordToEdit = { topics: ['catalog'], staleTime: 0 } as const;

export const useBranchToEdit = createQueryHook('getBranch', recordToEdit);
export const useServiceToEdit = createQueryHook('getService', recordToEdit);
export const useProductToEdit = createQueryHook('getProduct', recordToEdit);

export const useCreateBranch = createMutationHook('createBranch', ['catalog']);
export const useUpdateBranch = createMutationHook('updateBranch', ['catalog', 'slots', 'appointments']);
export const useCreateService = createMutationHook('createService', ['catalog', 'audit']);
export const useUpdateService = createMutationHook('updateService', ['catalog', 'slots', 'audit']);
export const useCreateProduct = createMutationHook('createProduct', ['catalog', 'audit']);
export const useUpdateProduct = createMutationHook('updateProduct', ['catalog', 'audit']);
