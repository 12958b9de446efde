import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

/** Adds the customer to the branch's list. Call it whenever they book, order or are added there. */
export async function linkCustomerToBranch(
  tx: Transaction,
  customerId: string,
  branchId: string,
): Promise<void> {
  const insertedCount = await tx.execute(sql`
    insert into branch_customers (customer_id, branch_id, search_name, created_at)
    select id, ${branchId}, search_name, ${tx.now} from users where id = ${customerId} and deleted_at is null
    on conflict do nothing`);
  if (insertedCount > 0) tx.markStale(['customers'], { branchId });
}
