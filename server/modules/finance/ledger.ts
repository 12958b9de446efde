import type { FinanceCategory, FinanceKind, FinanceSourceType } from '@/contract/routes/finance';
import { toLocalDate, toLocalMonth } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { sql, toInsertValues } from '@/server/db/sql';
import { lockMonth } from './closed-months';

interface NewFinanceEntry {
  branchId: string;
  kind: FinanceKind;
  category: FinanceCategory;
  /** Negative for a refund or a reversal. */
  amountVnd: number;
  /** Today when omitted. A date in a closed month becomes today. */
  date?: string;
  note?: string | null;
  /** Set on automatic entries. */
  sourceType?: FinanceSourceType;
  sourceId?: string;
  reversesId?: string;
  /** Null for a sweep or a payment callback. */
  byUserId: string | null;
}

async function resolvePostingDate(tx: Transaction, branchId: string, date?: string): Promise<string> {
  const today = toLocalDate(tx.now);
  if (!date) return today;
  const month = date.slice(0, 7);
  // Only a month that has ended can be closed.
  if (month >= toLocalMonth(tx.now)) return date;
  return (await lockMonth(tx, branchId, month, 'shared')).isClosed ? today : date;
}

/** The one writer of the finance ledger and its monthly totals. Returns the entry's id. */
export async function postFinanceEntry(tx: Transaction, entry: NewFinanceEntry): Promise<string> {
  const { branchId, kind, category, amountVnd } = entry;
  const date = await resolvePostingDate(tx, branchId, entry.date);
  const month = date.slice(0, 7);
  const { id } = await tx.queryRow<{ id: string }>(sql`
    insert into finance_entries ${toInsertValues({ ...entry, date, createdAt: tx.now })} returning id`);

  tx.deferUntilCommit(`finance-total:${branchId}:${month}:${kind}:${category}`, () =>
    tx.execute(sql`
      insert into finance_totals as total (branch_id, month, kind, category, amount_vnd, entry_count)
      values (${branchId}, ${month}, ${kind}, ${category}, ${amountVnd}, 1)
      on conflict (branch_id, month, kind, category) do update
      set amount_vnd = total.amount_vnd + excluded.amount_vnd, entry_count = total.entry_count + 1`),
  );
  tx.markStale(['finance'], { branchId });
  return id;
}
