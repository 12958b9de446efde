import { createMutationHook } from '@/lib/query/mutation-hook';
import { createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

const SALE_TOPICS = ['bills', 'appointments', 'orders', 'courses', 'stock', 'points', 'finance'] as const;

export const useBillQuote = createQueryHook('quoteBill', {
  topics: ['catalog', 'courses', 'stock', 'points'],
  keepsPreviousData: true,
  staleTime: 0,
});
export const useBill = createQueryHook('getBill', { topics: ['bills'] });
export const useBranchBills = createPagedHook('listBills', { topics: ['bills'] });
export const useMyBills = createPagedHook('listMyBills', { topics: ['bills'] });
export const useUnpaidVisits = createPagedHook('listUnpaidVisits', { topics: ['appointments'] });
export const useTillSettings = createQueryHook('getTillSettings', { topics: ['bills', 'employees'] });
export const useTillDay = createQueryHook('getTillDay', { topics: ['bills', 'orders'] });

export const useCreateBill = createMutationHook('createBill', SALE_TOPICS);
export const useRefundAppointment = createMutationHook('refundAppointment', SALE_TOPICS);
export const useRefundOrder = createMutationHook('refundOrder', SALE_TOPICS);
export const useRefundCourse = createMutationHook('refundCourse', SALE_TOPICS);
export const useSetBankAccount = createMutationHook('setBankAccount', ['bills']);
export const useCreateCashClose = createMutationHook('createCashClose', ['bills']);
