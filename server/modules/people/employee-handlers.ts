import type { Employee, employeesRoutes } from '@/contract/routes/employees';
import { queryPage } from '@/server/db/pagination';
import { sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { hireEmployee, SELECT_EMPLOYEES } from './employees';

export const employeeHandlers: Handlers<typeof employeesRoutes> = {
  listEmployees: ({ db, scope, input }) =>
    queryPage<Employee>(
      db,
      sql`${SELECT_EMPLOYEES} where ${scope.matchBranch(sql`e.branch_id`, input.branchId)}`,
      {
        ...input,
        sortBy: 'name',
        order: 'asc',
      },
    ),

  createEmployee: ({ tx, scope, input }) => hireEmployee(tx, scope, input),
};
