import { createMutationHook } from '@/lib/query/mutation-hook';
import { createPagedHook } from '@/lib/query/query-hooks';

export const useRoleAssignments = createPagedHook('listRoleAssignments', {
  topics: ['roles', 'employees'],
  keepsPreviousData: true,
});

export const useGrantRole = createMutationHook('createRoleAssignment', ['roles', 'profile', 'audit']);
export const useRemoveRole = createMutationHook('deleteRoleAssignment', [
  'roles',
  'profile',
  'employees',
  'appointments',
  'audit',
]);
