import { sql } from '@/server/db/sql';
import type { Sweep } from '@/server/jobs/sweep';
import type { ServerModule } from '@/server/module';

/** Adds each change to its branch's total and to the chain's. Reports are exact both before and after. */
const mergeReportChanges: Sweep = (database) =>
  database.runTransaction(async (tx) => {
    tx.acquireLock('report-totals');
    await tx.execute(sql`
      with change as (delete from report_changes returning *)
      insert into report_totals as total
      select metric, branch_id, date, item_id, sum(quantity), sum(amount_vnd) from change
      group by metric, rollup (branch_id), date, item_id
      on conflict (metric, branch_id, date, item_id) do update
      set quantity = total.quantity + excluded.quantity, amount_vnd = total.amount_vnd + excluded.amount_vnd`);
  });

export const reportTotalsModule = {
  handlers: {},
  sweeps: [mergeReportChanges],
  ledgerChecks: [
    {
      name: 'report totals',
      selectMismatches: sql`
        select metric, branch_id, date, item_id, sum(quantity) as excess_quantity, sum(amount_vnd) as excess_vnd
        from (
          select * from report_figures
          union all
          select metric, branch_id, date, item_id, -quantity, -amount_vnd from recalculated_report_totals) figure
        group by metric, branch_id, date, item_id
        having sum(quantity) <> 0 or sum(amount_vnd) <> 0`,
    },
  ],
} satisfies ServerModule;
