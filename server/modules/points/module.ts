import { sql } from '@/server/db/sql';
import { matchDue } from '@/server/jobs/match-due';
import { createRowSweep } from '@/server/jobs/sweep';
import type { ServerModule } from '@/server/module';
import { pointsHandlers } from './handlers';
import { expirePoints } from './ledger';

const expireDuePoints = createRowSweep(
  (now) =>
    sql`select distinct customer_id as id from point_lots where remaining > 0 and ${matchDue(sql`expires_at`, now)}`,
  expirePoints,
);

export const pointsModule = {
  handlers: pointsHandlers,
  sweeps: [expireDuePoints],
  ledgerChecks: [
    {
      name: 'points balances',
      selectMismatches: sql`
        select customer_id, ledger.total as ledger_total, lots.total as lot_total
        from (select customer_id, sum(delta) as total from point_entries group by customer_id) ledger
        full join (select customer_id, sum(remaining) as total from point_lots group by customer_id) lots
          using (customer_id)
        where coalesce(ledger.total, 0) <> coalesce(lots.total, 0)`,
    },
  ],
} satisfies ServerModule;
