import { sql } from '@/server/db/sql';
import type { ServerModule } from '@/server/module';
import { entryHandlers } from './entry-handlers';
import { reportHandlers } from './report-handlers';

export const financeModule = {
  handlers: { ...entryHandlers, ...reportHandlers },
  ledgerChecks: [
    {
      name: 'monthly income and expense',
      selectMismatches: sql`
        select branch_id, month,
          coalesce(sum(amount_vnd) filter (where kind = 'income'), 0) as income_vnd,
          coalesce(sum(amount_vnd) filter (where kind = 'expense'), 0) as expense_vnd
        from finance_totals group by 1, 2
        except select branch_id, month, income_vnd, expense_vnd from finance_month_totals`,
    },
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
