import type { FinanceEntry, financeEntryRoutes } from '@/contract/routes/finance';
import { getMonthBounds } from '@/contract/rules/time';
import { queryPage } from '@/server/db/pagination';
import { empty, matchOptional, sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { createManualEntry, reverseManualEntry } from './manual-entries';
import { getFinanceEntry, SELECT_FINANCE_ENTRIES } from './queries';

export const entryHandlers: Handlers<typeof financeEntryRoutes> = {
  listFinanceEntries({ db, scope, input }) {
    const bounds = input.month && getMonthBounds(input.month);
    const query = sql`
      ${SELECT_FINANCE_ENTRIES}
      where ${scope.matchBranch(sql`f.branch_id`, input.branchId)} and ${matchOptional(sql`f.date`, input.date)}
        and ${matchOptional(sql`f.kind`, input.kind)} and ${matchOptional(sql`f.category`, input.category)}
        ${bounds ? sql`and f.date between ${bounds.firstDate} and ${bounds.lastDate}` : empty}`;
    return queryPage<FinanceEntry>(db, query, { ...input, sortBy: 'date', order: 'desc' });
  },

  async createFinanceEntry({ tx, scope, input }) {
    scope.requireBranch(input.branchId);
    return getFinanceEntry(tx, scope, await createManualEntry(tx, input, scope.userId));
  },

  async reverseFinanceEntry({ tx, scope, input }) {
    return getFinanceEntry(tx, scope, await reverseManualEntry(tx, scope, input));
  },
};
