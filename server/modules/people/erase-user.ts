import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

/** Keeps the row, which ledgers refer to, and frees the phone for a new sign-up. */
export async function eraseUser(tx: Transaction, userId: string): Promise<void> {
  await tx.execute(
    sql`delete from sign_in_codes where phone = (select phone from users where id = ${userId})`,
  );
  await tx.execute(sql`delete from sessions where user_id = ${userId}`);
  await tx.execute(sql`
    update users set phone = null, name = '', search_name = '', birthday = null, avatar_url = null, deleted_at = ${tx.now}
    where id = ${userId}`);

  const links = await tx.queryRows<{ branchId: string }>(
    sql`delete from branch_customers where customer_id = ${userId} returning branch_id`,
  );
  for (const { branchId } of links) tx.markStale(['customers', 'appointments', 'orders'], { branchId });
  tx.markStale(['profile'], { userIds: [userId] });
}
