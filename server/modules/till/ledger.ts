import type { TenderMethod } from '@/contract/rules/till';
import { toLocalDate } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { sql, toInsertValues } from '@/server/db/sql';

type NewTillEntry = { branchId: string; method: TenderMethod; amountVnd: number } & (
  { billId: string } | { refundId: string }
);

/** The one writer of the till's ledger. An `amountVnd` of 0 writes nothing. */
export function postTillEntry(tx: Transaction, entry: NewTillEntry): void {
  if (entry.amountVnd === 0) return;
  tx.send(sql`insert into till_entries ${toInsertValues({ ...entry, date: toLocalDate(tx.now) })}`);
}
