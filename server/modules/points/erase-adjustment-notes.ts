import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

export async function eraseAdjustmentNotes(tx: Transaction, customerId: string): Promise<void> {
  await tx.execute(
    sql`update point_entries set note = null where customer_id = ${customerId} and reason = 'adjust'`,
  );
}
