import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

export async function eraseCustomerNotes(tx: Transaction, customerId: string): Promise<void> {
  await tx.execute(sql`delete from customer_notes where customer_id = ${customerId}`);
}
