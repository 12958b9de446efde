import { ApiError } from '@/contract/api-error';
import type { Course, CourseAppointment, soldCourseRoutes, OwnCourse } from '@/contract/routes/courses';
import { shiftMonth, toInstant } from '@/contract/rules/time';
import { queryPage } from '@/server/db/pagination';
import { sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { getHolderScope } from '../finance/report-scope';
import { matchFigureBranch } from '../report-totals/queries';
import { getCourse, lockCourse, selectCourses } from './queries';
import { selectCourseTotals } from './totals';
import { extendCourse } from './validity';
import { assertCourseVisible } from './visibility';

const NEWEST_FIRST = { sortBy: 'createdAt', order: 'desc' } as const;

export const soldCourseHandlers: Handlers<typeof soldCourseRoutes> = {
  listMyCourses({ db, scope, input }) {
    const query = sql`
      select course.*, coalesce(
        (select a.branch_id from appointments a
          where a.course_id = course.id and a.status <> 'cancelled' order by a.start_at desc limit 1),
        course.branch_id) as last_branch_id
      from (${selectCourses(db.now)} where c.customer_id = ${scope.userId}) course`;
    return queryPage<OwnCourse>(db, query, { ...input, ...NEWEST_FIRST });
  },

  listCustomerCourses: ({ db, input }) =>
    queryPage<Course>(db, sql`${selectCourses(db.now)} where c.customer_id = ${input.id}`, {
      ...input,
      ...NEWEST_FIRST,
    }),

  listBranchCourses({ db, scope, input }) {
    const { branchId, month } = input;
    const branchCourses = sql`${selectCourses(db.now)} where ${scope.matchBranch(sql`c.branch_id`, branchId)}`;
    if (!month) {
      const owedCourses = sql`${branchCourses} and c.sessions_open > 0`;
      return queryPage<Course>(db, owedCourses, { ...input, sortBy: 'expiresOn', order: 'asc' });
    }
    const soldCourses = sql`
      ${branchCourses} and c.created_at >= ${toInstant(`${month}-01`)}
        and c.created_at < ${toInstant(`${shiftMonth(month, 1)}-01`)}`;
    return queryPage<Course>(db, soldCourses, { ...input, ...NEWEST_FIRST });
  },

  async getCourse({ db, scope, input }) {
    const course = await getCourse(db, input.id);
    assertCourseVisible(scope, course);
    const appointments = await db.queryRows<CourseAppointment>(sql`
      select a.id, a.start_at, a.status, a.branch_id, b.name as branch_name
      from appointments a join branches b on b.id = a.branch_id
      where a.course_id = ${course.id} and a.status <> 'cancelled'
        and (a.customer_id = ${scope.userId} or ${scope.matchBranch(sql`a.branch_id`)})
      order by a.start_at`);
    return { ...course, appointments };
  },

  async extendCourse({ tx, scope, input }) {
    const course = await lockCourse(tx, input.id);
    if (!scope.hasBranch(course.branchId)) throw new ApiError('not_found');
    await extendCourse(tx, course, input, scope.userId);
    return getCourse(tx, course.id);
  },

  getCourseTotals: ({ db, scope, input }) =>
    db.queryRow(
      selectCourseTotals(matchFigureBranch(getHolderScope(scope, input), input.branchId), input.month),
    ),
};
