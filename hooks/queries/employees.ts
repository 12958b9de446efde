import { createMutationHook } from '@/lib/query/mutation-hook';
import { createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

const EMPLOYMENT_TOPICS = ['employees', 'roles', 'leave', 'slots', 'appointments'] as const;

export const useEmployees = createPagedHook('listEmployees', {
  topics: ['employees'],
  keepsPreviousData: true,
});
export const useEmployee = createQueryHook('getEmployee', { topics: ['employees'] });

export const useCreateEmployee = createMutationHook('createEmployee', EMPLOYMENT_TOPICS);
export const useUpdateEmployee = createMutationHook('updateEmployee', EMPLOYMENT_TOPICS);
export const useEndEmployment = createMutationHook('endEmployment', EMPLOYMENT_TOPICS);
