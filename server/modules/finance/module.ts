import { sql } from '@/server/db/sql';
import type { ServerModule } from '@/server/module';
import { entryHandlers } from './entry-handlers';
import { reportHandlers } from './report-handlers';

export const financeModule = {
  handlers: { ...entryHandlers, ...reportHandlers },
  ledgerChecks: [
    {
      name: 'monthly finance totals',
      selectMismatches: sql`
        select branch_id, month, kind, category, ledger.amount_vnd as ledger_vnd, total.amount_vnd as total_vnd
        from (
          select branch_id, to_char(date, 'YYYY-MM') as month, kind, category, sum(amount_vnd) as amount_vnd
          from finance_entries group by 1, 2, 3, 4) ledger
        full join finance_totals total using (branch_id, month, kind, category)
        where coalesce(ledger.amount_vnd, 0) <> coalesce(total.amount_vnd, 0)`,
    },
  ],
} satisfies ServerModule;
