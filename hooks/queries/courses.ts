import { createMutationHook } from '@/lib/query/mutation-hook';
import { createFullListHook, createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

export const useCoursePlans = createFullListHook('listCoursePlans', {
  topics: ['catalog'],
  isSavedOffline: true,
});
export const useCreateCoursePlan = createMutationHook('createCoursePlan', ['catalog']);
export const useUpdateCoursePlan = createMutationHook('updateCoursePlan', ['catalog']);

export const useMyCourses = createFullListHook('listMyCourses', {
  topics: ['courses'],
  isSavedOffline: true,
});
export const useCustomerCourses = createFullListHook('listCustomerCourses', { topics: ['courses'] });
export const useBranchCourses = createPagedHook('listBranchCourses', { topics: ['courses'] });
export const useCourse = createQueryHook('getCourse', { topics: ['courses', 'appointments'] });
export const useCourseTotals = createQueryHook('getCourseTotals', { topics: ['courses'] });
export const useExtendCourse = createMutationHook('extendCourse', ['courses', 'finance']);

// Treatment notes are health data, so they are never saved on the device.
export const useTreatmentNotes = createQueryHook('getTreatmentNotes', { topics: ['courses'], staleTime: 0 });
export const useSaveTreatmentNote = createMutationHook('saveTreatmentNote', ['courses']);
export const useTreatmentConsent = createQueryHook('getTreatmentConsent', { topics: ['courses'] });
export const useSetTreatmentConsent = createMutationHook('setTreatmentConsent', ['courses']);
