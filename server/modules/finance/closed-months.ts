import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

/** A posting takes it `shared` and closing a month `exclusive`, so no entry slips in while a month closes. */
export function lockMonth(
  tx: Transaction,
  branchId: string,
  month: string,
  mode: 'shared' | 'exclusive',
): void {
  tx.acquireLock(`finance-month:${branchId}:${month}`, mode);
}

/** The caller holds the month's lock. */
export async function isMonthClosed(tx: Transaction, branchId: string, month: string): Promise<boolean> {
  const closedMonth = await tx.findRow(
    sql`select from closed_months where branch_id = ${branchId} and month = ${month}`,
  );
  return closedMonth !== undefined;
}

/** The caller holds the month's exclusive lock. */
export function setMonthClosed(
  tx: Transaction,
  { branchId, month }: { branchId: string; month: string },
  isClosed: boolean,
): void {
  tx.send(
    isClosed
      ? sql`insert into closed_months (branch_id, month) values (${branchId}, ${month})`
      : sql`delete from closed_months where branch_id = ${branchId} and month = ${month}`,
  );
  tx.markStale(['finance'], { branchId });
}
