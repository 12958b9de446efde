import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

export async function eraseAppointmentNotes(tx: Transaction, customerId: string): Promise<void> {
  await tx.execute(
    sql`update appointments set note = null where customer_id = ${customerId} and note is not null`,
  );
}
