import type { Employee, employeesRoutes } from '@/contract/routes/employees';
import { queryPage } from '@/server/db/pagination';
import { matchOptional, matchSearch, sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { getEmployee, SELECT_EMPLOYEES } from './employees';

export const employeeHandlers: Handlers<typeof employeesRoutes> = {
  listEmployees({ db, scope, input }) {
    const query = sql`
      ${SELECT_EMPLOYEES}
      where ${scope.matchBranch(sql`e.branch_id`, input.branchId)} and ${matchSearch(sql`u.search_name`, input.q)}
        and ${matchOptional(sql`(e.end_date is null)`, input.status && input.status === 'current')}`;
    return queryPage<Employee>(db, query, { ...input, sortBy: 'name', order: 'asc' });
  },

  getEmployee: ({ db, scope, input }) => getEmployee(db, scope, input.id),
};
