import { sumBy } from '@/contract/rules/money';
import { addDays, toLocalDate } from '@/contract/rules/time';
import type { Handlers } from '../handler';
import { filterByScope, filterRecords, toPage, toSinglePage } from '../records';
import { isUnfinished, listBranchAppointments } from './appointments';
import { calculateTotals, listReportBranches, listReportEntries } from './finance';
import { getStockTotals } from './stock';

export const dashboardHandlers: Handlers = {
  getDashboard(context) {
    const { store, scope, input } = context;
    const today = toLocalDate(store.now);
    const appointments = listBranchAppointments(store, scope, { ...input, from: today, to: today });
    const leaveRequests = filterByScope(store.leaveRequests, scope, input.branchId);
    return {
      bookingsToday: appointments.filter(({ status }) => status !== 'cancelled').length,
      completedToday: filterRecords(appointments, { status: 'completed' }).length,
      revenueTodayVnd: calculateTotals(listReportEntries(context, today)).incomeVnd,
      revenueLastWeekVnd: calculateTotals(listReportEntries(context, addDays(today, -7))).incomeVnd,
      lowStockCount: sumBy(listReportBranches(context), ({ id }) => getStockTotals(store, id).lowStockCount),
      pendingLeaveCount: filterRecords(leaveRequests, { status: 'pending' }).length,
    };
  },

  getSetupProgress: ({ store }) => ({
    hasBranch: store.branches.length > 0,
    hasService: store.services.length > 0,
    hasTherapist: store.employees.some(({ job }) => job === 'therapist'),
  }),

  listBranchStock: (context) =>
    toSinglePage(
      listReportBranches(context).map(({ id, name }) => ({ id, name, ...getStockTotals(context.store, id) })),
    ),

  listUnfinishedAppointments: ({ store, scope, input }) =>
    toPage(listBranchAppointments(store, scope, input).filter(isUnfinished), input),
};
