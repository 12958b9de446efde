import { createMutationHook } from '@/lib/query/mutation-hook';
import { createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

const savedAppointments = { topics: ['appointments'], isSavedOffline: true } as const;

export const useAppointment = createQueryHook('getAppointment', savedAppointments);
export const useMyAppointments = createPagedHook('listMyAppointments', savedAppointments);
export const useMySchedule = createPagedHook('listMySchedule', savedAppointments);
export const useBranchAppointments = createPagedHook('listAppointments', {
  topics: ['appointments'],
  // One day of one branch, as on a receptionist's Schedule.
  isSavedOffline: ({ branchId, from, to }) => Boolean(branchId && from && from === to),
});

export const useCreateAppointment = createMutationHook('createAppointment', [
  'appointments',
  'slots',
  'courses',
]);
export const useRescheduleAppointment = createMutationHook('rescheduleAppointment', [
  'appointments',
  'slots',
]);
export const useCheckInAppointment = createMutationHook('checkInAppointment', ['appointments']);
export const useSetAppointmentStatus = createMutationHook('setAppointmentStatus', [
  'appointments',
  'slots',
  'points',
  'courses',
  'finance',
]);
