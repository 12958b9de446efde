import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

/** For a deleted account. A shipped order keeps its address until `transitionOrder` closes it. */
export async function eraseDeliveryDetails(tx: Transaction, customerId: string): Promise<void> {
  await tx.execute(sql`delete from addresses where user_id = ${customerId}`);
  await tx.execute(sql`
    update orders set address_text = null, recipient_name = null, recipient_phone = null
    where customer_id = ${customerId} and address_text is not null and status <> 'shipped'`);
}
