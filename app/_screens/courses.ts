import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { CourseScreen } from '../customer/course';
import { CoursesScreen } from '../customer/courses';
import { BranchCoursesScreen } from '../manage/branch-courses';
import { CoursePlanFormScreen } from '../manage/course-plan-form';
import { CoursePlansScreen } from '../manage/course-plans';

export interface CoursesParams {
  Courses: undefined;
  Course: { id: string };
  CoursePlans: undefined;
  CoursePlanForm: { id?: string } | undefined;
  BranchCourses: { branchId?: string; month?: string } | undefined;
}

export const coursesScreens: ScreenTable<CoursesParams> = {
  Courses: { getComponent: () => CoursesScreen, path: 'courses', access: ACCESS.signedIn },
  Course: { getComponent: () => CourseScreen, path: 'courses/:id', access: ACCESS.signedIn },
  CoursePlans: { getComponent: () => CoursePlansScreen, path: 'course-plans', access: ACCESS.admin },
  CoursePlanForm: {
    getComponent: () => CoursePlanFormScreen,
    path: 'course-plans/edit',
    access: ACCESS.admin,
  },
  BranchCourses: { getComponent: () => BranchCoursesScreen, path: 'branch-courses', access: ACCESS.manager },
};
