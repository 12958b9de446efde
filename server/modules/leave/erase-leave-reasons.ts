import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

export async function eraseLeaveReasons(tx: Transaction, employeeId: string): Promise<void> {
  await tx.execute(
    sql`update leave_requests set reason = '', decision_note = null where employee_id = ${employeeId}`,
  );
}
