import { createMutationHook } from '@/lib/query/mutation-hook';
import { createFullListHook, createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

export const useMyLeaveBalance = createQueryHook('getMyLeaveBalance', {
  topics: ['leave'],
  isSavedOffline: true,
});
export const useMyLeaveRequests = createPagedHook('listMyLeaveRequests', {
  topics: ['leave'],
  isSavedOffline: true,
});
export const useEmployeeLeaveBalance = createQueryHook('getEmployeeLeaveBalance', { topics: ['leave'] });
export const useLeaveRequests = createPagedHook('listLeaveRequests', { topics: ['leave'] });
export const useAllLeaveRequests = createFullListHook('listLeaveRequests', { topics: ['leave'] });
export const useLeaveRequest = createQueryHook('getLeaveRequest', { topics: ['leave'] });
export const useLeaveImpact = createQueryHook('getLeaveImpact', {
  topics: ['leave', 'rota', 'appointments'],
});
export const useHolidays = createFullListHook('listHolidays', { topics: ['leave'], isSavedOffline: true });

export const useCreateLeaveRequest = createMutationHook('createLeaveRequest', ['leave']);
export const useSetLeaveRequestStatus = createMutationHook('setLeaveRequestStatus', [
  'leave',
  'rota',
  'slots',
  'appointments',
]);
export const useCreateHolidays = createMutationHook('createHolidays', ['leave']);
export const useDeleteHoliday = createMutationHook('deleteHoliday', ['leave']);
