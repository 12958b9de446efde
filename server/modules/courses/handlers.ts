import type { Course, CourseAppointment, courseQueryRoutes, OwnCourse } from '@/contract/routes/courses';
import { shiftMonth, toInstant } from '@/contract/rules/time';
import { queryPage } from '@/server/db/pagination';
import { matchOptional, type Sql, sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { getCourse, selectCourses } from './queries';
import { getCourseTotals } from './totals';
import { assertCourseVisible } from './visibility';

const NEWEST_FIRST = { sortBy: 'createdAt', order: 'desc' } as const;

/** The FROM and WHERE of one customer's courses (alias `course`). */
function fromCustomerCourses(now: Date, customerId: string, status?: Course['status']): Sql {
  return sql`
    from (${selectCourses(now)}) course
    where course.customer_id = ${customerId} and ${matchOptional(sql`course.status`, status)}`;
}

export const courseQueryHandlers: Handlers<typeof courseQueryRoutes> = {
  listMyCourses({ db, scope, input }) {
    const query = sql`
      select course.*, coalesce(
        (select a.branch_id from appointments a
          where a.course_id = course.id and a.status <> 'cancelled' order by a.start_at desc limit 1),
        course.branch_id) as last_branch_id
      ${fromCustomerCourses(db.now, scope.userId, input.status)}`;
    return queryPage<OwnCourse>(db, query, { ...input, ...NEWEST_FIRST });
  },

  listCustomerCourses: ({ db, input }) =>
    queryPage<Course>(db, sql`select course.* ${fromCustomerCourses(db.now, input.id, input.status)}`, {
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
      select a.id, a.start_at, a.status, a.branch_id, b.name as branch_name, a.price_vnd
      from appointments a join branches b on b.id = a.branch_id
      where a.course_id = ${course.id} and a.status <> 'cancelled'
        and (a.customer_id = ${scope.userId} or ${scope.matchBranch(sql`a.branch_id`)})
      order by a.start_at`);
    return { ...course, appointments };
  },

  getCourseTotals: ({ db, scope, input }) =>
    getCourseTotals(db, scope.matchBranch(sql`branch_id`, input.branchId), input.month),
};
