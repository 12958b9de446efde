import type { Db, Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

/** A change that leaves no record by which a second import could recognise it. */
export interface KeyedChange {
  rowKey: string;
}

export async function excludeImportedRows<Change extends KeyedChange>(
  db: Db,
  branchId: string,
  changes: Change[],
): Promise<Change[]> {
  const importedRows = await db.queryRows<KeyedChange>(sql`
    select row_key from imported_rows
    where branch_id = ${branchId} and row_key = any(${changes.map((change) => change.rowKey)})`);
  const importedKeys = new Set(importedRows.map((row) => row.rowKey));
  return changes.filter((change) => !importedKeys.has(change.rowKey));
}

export async function recordImportedRows(
  tx: Transaction,
  branchId: string,
  changes: KeyedChange[],
): Promise<void> {
  await tx.execute(sql`
    insert into imported_rows (branch_id, row_key)
    select ${branchId}, unnest(${changes.map((change) => change.rowKey)}::text[])`);
}
