import { createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

export const useDashboard = createQueryHook('getDashboard', {
  topics: ['appointments', 'finance', 'stock', 'leave', 'catalog'],
});
export const useUnfinishedAppointments = createPagedHook('listUnfinishedAppointments', {
  topics: ['appointments'],
});
export const useSetupProgress = createQueryHook('getSetupProgress', { topics: ['catalog', 'employees'] });
export const useBranchStockSummaries = createQueryHook('listBranchStock', {
  topics: ['stock', 'catalog', 'profile'],
});
