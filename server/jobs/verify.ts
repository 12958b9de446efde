import type { Db } from '../db/database';
import { type Sql, sql } from '../db/sql';

const MAX_MISMATCHES_PER_CHECK = 20;

export interface LedgerCheck {
  name: string;
  /** Selects one row per mismatch. A single statement sees one snapshot, so it can run on a live database. */
  selectMismatches: Sql;
}

export async function findLedgerMismatches(db: Db, checks: readonly LedgerCheck[]): Promise<string[]> {
  const mismatches: string[] = [];
  for (const check of checks) {
    const rows = await db.queryRows(
      sql`select * from (${check.selectMismatches}) mismatch limit ${MAX_MISMATCHES_PER_CHECK}`,
    );
    mismatches.push(...rows.map((row) => `Mismatch in ${check.name}: ${JSON.stringify(row)}`));
  }
  return mismatches;
}
