import { createMutationHook } from '@/lib/query/mutation-hook';
import { createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

export const useCustomers = createPagedHook('listCustomers', {
  topics: ['customers', 'points'],
  keepsPreviousData: true,
});
export const useCustomer = createQueryHook('getCustomer', {
  topics: ['customers', 'points', 'appointments'],
});
export const useCustomerPointEntries = createPagedHook('listCustomerPointEntries', { topics: ['points'] });

export const useCreateCustomer = createMutationHook('createCustomer', ['customers']);
export const useChangeCustomerPhone = createMutationHook('changeCustomerPhone', ['customers', 'audit']);
export const useCreateCustomerNote = createMutationHook('createCustomerNote', ['customers']);
export const useDeleteCustomerNote = createMutationHook('deleteCustomerNote', ['customers']);
