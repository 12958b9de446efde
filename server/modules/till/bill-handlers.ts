import type { Appointment } from '@/contract/routes/appointments';
import type { billRoutes, BillSummary } from '@/contract/routes/bills';
import { addDays, toInstant } from '@/contract/rules/time';
import { queryPage } from '@/server/db/pagination';
import { matchOptional, sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { SELECT_APPOINTMENTS } from '../booking/queries';
import { getVisibleBill, SELECT_BILL_SUMMARIES } from './bill-queries';
import { payBill } from './pay-bill';
import { priceBill } from './price-bill';

export const billHandlers: Handlers<typeof billRoutes> = {
  quoteBill: {
    async handleManually({ db, scope, input }) {
      scope.requireBranch(input.branchId);
      const bill = await priceBill(db, input);
      return { ...bill, lines: bill.lines.map(({ discountVnd, ...line }) => line) };
    },
  },

  createBill({ tx, scope, input }) {
    scope.requireBranch(input.branchId);
    return payBill(tx, { ...input, byUserId: scope.userId });
  },

  getBill: ({ db, scope, input }) => getVisibleBill(db, scope, input.id),

  listBills({ db, scope, input }) {
    const query = sql`
      ${SELECT_BILL_SUMMARIES}
      where ${scope.matchBranch(sql`bill.branch_id`, input.branchId)}
        and bill.paid_at >= ${toInstant(input.date)} and bill.paid_at < ${toInstant(addDays(input.date, 1))}`;
    return queryPage<BillSummary>(db, query, { ...input, sortBy: 'paidAt', order: 'desc' });
  },

  listMyBills({ db, scope, input }) {
    const query = sql`${SELECT_BILL_SUMMARIES} where bill.customer_id = ${scope.userId}`;
    return queryPage<BillSummary>(db, query, { ...input, sortBy: 'paidAt', order: 'desc' });
  },

  listUnpaidVisits({ db, scope, input }) {
    const query = sql`
      ${SELECT_APPOINTMENTS}
      where is_unpaid(a) and ${scope.matchBranch(sql`a.branch_id`, input.branchId)}
        and ${matchOptional(sql`a.customer_id`, input.customerId)}`;
    return queryPage<Appointment>(db, query, { ...input, sortBy: 'startAt', order: 'desc' });
  },
};
