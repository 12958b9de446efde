import type { Db, Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

// An import is one transaction, whose writes nobody else can read. Its connection's application_name is
// visible to every server process at once, and reverts by itself when the transaction ends.

export async function reportImportProgress(
  tx: Transaction,
  userId: string,
  writtenRowCount: number,
): Promise<void> {
  await tx.execute(
    sql`select set_config('application_name', ${`import ${userId} ${writtenRowCount}`}, true)`,
  );
}

export function getImportProgress(db: Db, userId: string): Promise<{ writtenRowCount: number }> {
  return db.queryRow(sql`
    select coalesce(max(split_part(application_name, ' ', 3)::integer), 0) as written_row_count
    from pg_stat_activity where starts_with(application_name, ${`import ${userId} `})`);
}
