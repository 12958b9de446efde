import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

export async function eraseWaitlistEntries(tx: Transaction, customerId: string): Promise<void> {
  await tx.execute(sql`delete from waitlist_entries where customer_id = ${customerId}`);
}
