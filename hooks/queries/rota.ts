import { createMutationHook } from '@/lib/query/mutation-hook';
import { createFullListHook, createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

const WORKING_TIME_TOPICS = ['rota', 'slots', 'appointments'] as const;

export const useRotas = createFullListHook('listRotas', { topics: ['rota', 'employees'] });
export const useRota = createQueryHook('getRota', { topics: ['rota', 'employees'] });
export const useClosures = createPagedHook('listClosures', { topics: ['rota'] });
export const useHandovers = createPagedHook('listHandovers', { topics: ['appointments'] });

export const useUpdateRota = createMutationHook('updateRota', WORKING_TIME_TOPICS);
export const useCreateAbsence = createMutationHook('createAbsence', WORKING_TIME_TOPICS);
export const useDeleteAbsence = createMutationHook('deleteAbsence', WORKING_TIME_TOPICS);
export const useCreateClosure = createMutationHook('createClosure', WORKING_TIME_TOPICS);
export const useDeleteClosure = createMutationHook('deleteClosure', WORKING_TIME_TOPICS);
