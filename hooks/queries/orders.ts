import { createMutationHook } from '@/lib/query/mutation-hook';
import { createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

export const useOrder = createQueryHook('getOrder', { topics: ['orders'], isSavedOffline: true });
export const useMyOrders = createPagedHook('listMyOrders', { topics: ['orders'], isSavedOffline: true });
export const useBranchOrders = createPagedHook('listOrders', { topics: ['orders'] });
export const useOrderCounts = createQueryHook('getOrderCounts', { topics: ['orders'] });

export const useCheckoutOptions = createQueryHook('getCheckoutOptions', {
  topics: ['catalog', 'stock'],
  keepsPreviousData: true,
  staleTime: 0,
});
export const useOrderQuote = createQueryHook('quoteOrder', {
  topics: ['catalog', 'stock', 'points'],
  keepsPreviousData: true,
  staleTime: 0,
});

export const useCreateOrder = createMutationHook('createOrder', ['orders', 'stock', 'points']);
export const useSetOrderStatus = createMutationHook('setOrderStatus', [
  'orders',
  'stock',
  'points',
  'finance',
]);
export const useCreateOrderPayment = createMutationHook('createOrderPayment', ['orders']);
export const useRetryOrderRefund = createMutationHook('retryOrderRefund', ['orders']);
