import { ApiError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import { isEntryReversible, toProfitVnd } from '@/contract/rules/finance';
import type { Transaction } from '@/server/db/database';
import type { Scope } from '@/server/http/scope';
import { recordAudit } from '../audit/audit-log';
import { getBranch } from '../catalog/branches';
import { isMonthClosed, lockMonth } from './closed-months';
import { postFinanceEntry } from './ledger';
import { getFinanceEntry } from './queries';

/** Returns the entry's id. */
export async function createManualEntry(
  tx: Transaction,
  entry: ParsedInput<'createFinanceEntry'>,
  byUserId: string,
): Promise<string> {
  const { id: branchId } = await getBranch(tx, entry.branchId);
  const month = entry.date.slice(0, 7);
  lockMonth(tx, branchId, month, 'shared');
  if (await isMonthClosed(tx, branchId, month)) throw new ApiError('month_closed', { month });

  const note = entry.note || null;
  const id = await postFinanceEntry(tx, { ...entry, note, byUserId });
  recordAudit(tx, {
    action: 'finance_entry_added',
    byUserId,
    branchId,
    refId: id,
    after: toProfitVnd(entry),
    note,
  });
  return id;
}

/** Returns the reversal's id. */
export async function reverseManualEntry(
  tx: Transaction,
  scope: Scope,
  { id, note }: ParsedInput<'reverseFinanceEntry'>,
): Promise<string> {
  tx.acquireLock(`finance-entry:${id}`);
  const original = await getFinanceEntry(tx, scope, id);
  if (!isEntryReversible(original)) throw new ApiError('entry_not_reversible');

  const { branchId, kind, category, date } = original;
  const byUserId = scope.userId;
  recordAudit(tx, {
    action: 'finance_entry_reversed',
    byUserId,
    branchId,
    refId: id,
    before: toProfitVnd(original),
    note,
  });
  return postFinanceEntry(tx, {
    branchId,
    kind,
    category,
    date,
    note,
    byUserId,
    amountVnd: -original.amountVnd,
    reversesId: id,
  });
}
