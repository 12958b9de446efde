import { sql } from '@/server/db/sql';
import type { ServerModule } from '@/server/module';
import { statementsHandlers } from './handlers';

export const statementsModule = {
  handlers: statementsHandlers,
  ledgerChecks: [
    {
      name: 'statements',
      selectMismatches: sql`
        select s.branch_id, s.month, s.income_vnd, s.expense_vnd, s.royalty_vnd, ledger.*
        from statements s,
          lateral (
            select coalesce(sum(amount_vnd) filter (where kind = 'income'), 0) as ledger_income_vnd,
              coalesce(sum(amount_vnd) filter (where kind = 'expense'), 0) as ledger_expense_vnd,
              coalesce(sum(amount_vnd) filter (where category = 'royalty'), 0) as ledger_royalty_vnd
            from finance_totals where branch_id = s.branch_id and month = s.month) ledger
        where s.status = 'closed'
          and (s.income_vnd, s.expense_vnd, s.royalty_vnd) <> (ledger_income_vnd, ledger_expense_vnd, ledger_royalty_vnd)`,
    },
  ],
} satisfies ServerModule;
