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
  Courses: { component: CoursesScreen, path: 'courses', access: ACCESS.signedIn },
  Course: { component: CourseScreen, path: 'courses/:id', access: ACCESS.signedIn },
  CoursePlans: { component: CoursePlansScreen, path: 'course-plans', access: ACCESS.admin },
  CoursePlanForm: { component: CoursePlanFormScreen, path: 'course-plans/edit', access: ACCESS.admin },
  BranchCourses: { component: BranchCoursesScreen, path: 'branch-courses', access: ACCESS.manager },
};
