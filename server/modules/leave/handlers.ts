import type { Holiday, LeaveRequest, leaveRoutes } from '@/contract/routes/leave';
import { queryPage, toSinglePage } from '@/server/db/pagination';
import { matchOptional, sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { getEmployee } from '../people/employees';
import { getLeaveBalance } from './balance';
import { createHolidays, deleteHoliday } from './holidays';
import { getVisibleLeaveRequest, SELECT_LEAVE_REQUESTS } from './queries';
import { requestLeave } from './request-leave';

export const leaveHandlers: Handlers<typeof leaveRoutes> = {
  getMyLeaveBalance: ({ db, scope, input }) => getLeaveBalance(db, scope.userId, input.year),

  async getEmployeeLeaveBalance({ db, scope, input }) {
    const employee = await getEmployee(db, scope, input.id);
    return getLeaveBalance(db, employee.id, input.year);
  },

  listMyLeaveRequests({ db, scope, input }) {
    const query = sql`${SELECT_LEAVE_REQUESTS} where l.employee_id = ${scope.userId}`;
    return queryPage<LeaveRequest>(db, query, { ...input, sortBy: 'startDate', order: 'desc' });
  },

  listLeaveRequests({ db, scope, input }) {
    const query = sql`
      ${SELECT_LEAVE_REQUESTS}
      where ${scope.matchBranch(sql`e.branch_id`, input.branchId)} and ${matchOptional(sql`l.status`, input.status)}
        and ${matchOptional(sql`l.employee_id`, input.employeeId)}`;
    const order = input.status === 'pending' ? 'asc' : 'desc';
    return queryPage<LeaveRequest>(db, query, { ...input, sortBy: 'startDate', order });
  },

  getLeaveRequest: ({ db, scope, input }) => getVisibleLeaveRequest(db, scope, input.id),

  createLeaveRequest: ({ tx, scope, input }) => requestLeave(tx, scope.userId, input),

  listHolidays({ db, input }) {
    const query = sql`select * from holidays where ${matchOptional(sql`extract(year from date)`, input.year)}`;
    return queryPage<Holiday>(db, query, { ...input, sortBy: 'date', order: 'asc' });
  },

  createHolidays: async ({ tx, input }) => toSinglePage(await createHolidays(tx, input)),

  deleteHoliday: ({ tx, input }) => deleteHoliday(tx, input.id),
};
