import type { FinanceCategory, FinanceKind, FinanceSourceType } from '@/contract/routes/finance';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { postFinanceEntry } from './ledger';

interface Reversal {
  reversesId: string;
  branchId: string;
  kind: FinanceKind;
  category: FinanceCategory;
  amountVnd: number;
  date: string;
  sourceType: FinanceSourceType;
}

/** Reverses each entry that the record `sourceId` posted and that is not yet reversed, on that entry's date. */
export async function reverseSourceEntries(
  tx: Transaction,
  sourceId: string,
  byUserId: string,
): Promise<void> {
  const reversals = await tx.queryRows<Reversal>(sql`
    select id as reverses_id, branch_id, kind, category, -amount_vnd as amount_vnd, date, source_type
    from finance_entries entry
    where source_id = ${sourceId} and reverses_id is null
      and not exists (select 1 from finance_entries reversal where reversal.reverses_id = entry.id)`);
  for (const reversal of reversals) await postFinanceEntry(tx, { ...reversal, sourceId, byUserId });
}
