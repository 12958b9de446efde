import type { ScreenTable } from '@/lib/navigation';

export interface CoursesParams {
  Courses: undefined;
  Course: { id: string };
  CoursePlans: undefined;
  BranchCourses: { branchId?: string; month?: string } | undefined;
}

export const coursesScreens: ScreenTable<CoursesParams> = {};
