import { createMutationHook } from '@/lib/query/mutation-hook';
import { createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

const savedPayslips = { topics: ['payslips'], isSavedOffline: true } as const;

export const useMyPayslips = createPagedHook('listMyPayslips', savedPayslips);
export const usePayslip = createQueryHook('getPayslip', savedPayslips);
export const usePayslipCommissions = createPagedHook('listPayslipCommissions', savedPayslips);
export const usePayroll = createQueryHook('getPayroll', {
  topics: ['payslips', 'employees', 'leave', 'finance'],
});

export const useRunPayroll = createMutationHook('runPayroll', ['payslips']);
export const useCreatePayslip = createMutationHook('createPayslip', ['payslips']);
export const useDeletePayslip = createMutationHook('deletePayslip', ['payslips']);
export const useAddPayslipLine = createMutationHook('addPayslipLine', ['payslips']);
export const useDeletePayslipLine = createMutationHook('deletePayslipLine', ['payslips']);
export const usePublishPayroll = createMutationHook('publishPayroll', ['payslips', 'finance']);
export const usePublishPayslip = createMutationHook('publishPayslip', ['payslips', 'finance']);
export const useReopenPayslip = createMutationHook('reopenPayslip', ['payslips', 'finance']);
