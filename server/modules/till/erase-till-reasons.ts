import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

/** The reason for a discount or a refund is free text about the customer. */
export async function eraseTillReasons(tx: Transaction, customerId: string): Promise<void> {
  await tx.execute(
    sql`update bills set discount_reason = null where customer_id = ${customerId} and discount_reason is not null`,
  );
  await tx.execute(sql`
    update refunds set reason = '' where source_id in (
      select id from appointments where customer_id = ${customerId}
      union all select id from orders where customer_id = ${customerId}
      union all select id from courses where customer_id = ${customerId})`);
}
