import type { FinanceCategory, FinanceKind, FinanceSourceType } from '@/contract/routes/finance';
import { sumBy } from '@/contract/rules/money';
import { toLocalDate, toLocalMonth } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { insertRows, sql } from '@/server/db/sql';
import { isMonthClosed, lockMonth } from './closed-months';

/** What the entries of one event share. */
interface Posting {
  branchId: string;
  kind: FinanceKind;
  category: FinanceCategory;
  /** Today when omitted. A date in a closed month becomes today. */
  date?: string;
  note?: string | null;
  /** Set on automatic entries. */
  sourceType?: FinanceSourceType;
  /** Null for a sweep or a payment callback. */
  byUserId: string | null;
}

interface PostingLine {
  /** Negative for a refund or a reversal. */
  amountVnd: number;
  sourceId?: string;
  reversesId?: string;
}

async function resolvePostingDate(tx: Transaction, branchId: string, date?: string): Promise<string> {
  const today = toLocalDate(tx.now);
  if (!date) return today;
  const month = date.slice(0, 7);
  // Only a month that has ended can be closed.
  if (month >= toLocalMonth(tx.now)) return date;
  lockMonth(tx, branchId, month, 'shared');
  return (await isMonthClosed(tx, branchId, month)) ? today : date;
}

/** The one writer of the finance ledger and its monthly totals. Returns the id of each line's entry. */
export async function postFinanceEntries(
  tx: Transaction,
  posting: Posting,
  lines: readonly PostingLine[],
): Promise<string[]> {
  if (lines.length === 0) return [];
  const { branchId, kind, category } = posting;
  const date = await resolvePostingDate(tx, branchId, posting.date);
  const month = date.slice(0, 7);
  const rows = lines.map((line) => ({ ...posting, ...line, date, createdAt: tx.now }));
  const entries = await tx.queryRows<{ id: string }>(
    sql`${insertRows(sql`finance_entries`, rows)} returning id`,
  );

  tx.deferUntilCommit(
    `finance-total:${branchId}:${month}:${kind}:${category}`,
    sql`
      insert into finance_totals as total (branch_id, month, kind, category, amount_vnd, entry_count)
      values (${branchId}, ${month}, ${kind}, ${category}, ${sumBy(lines, (line) => line.amountVnd)}, ${lines.length})
      on conflict (branch_id, month, kind, category) do update
      set amount_vnd = total.amount_vnd + excluded.amount_vnd, entry_count = total.entry_count + excluded.entry_count`,
  );
  tx.markStale(['finance'], { branchId });
  return entries.map((entry) => entry.id);
}

/** Returns the entry's id. */
export async function postFinanceEntry(
  tx: Transaction,
  { amountVnd, sourceId, reversesId, ...posting }: Posting & PostingLine,
): Promise<string> {
  const [id] = await postFinanceEntries(tx, posting, [{ amountVnd, sourceId, reversesId }]);
  if (!id) throw new Error(`no finance entry was inserted for branchId ${posting.branchId}`);
  return id;
}
