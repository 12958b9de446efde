import { sql } from '@/server/db/sql';
import type { ServerModule } from '@/server/module';
import { stockHandlers } from './handlers';

export const stockModule = {
  handlers: stockHandlers,
  ledgerChecks: [
    {
      name: 'stock quantities',
      selectMismatches: sql`
        select branch_id, product_id, ledger.total as ledger_total, level.quantity
        from (select branch_id, product_id, sum(delta) as total from stock_moves group by 1, 2) ledger
        full join stock_levels level using (branch_id, product_id)
        where coalesce(ledger.total, 0) <> coalesce(level.quantity, 0)`,
    },
  ],
} satisfies ServerModule;
