import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

/** For account deletion: the user's inbox, settings, tokens and unsent messages, and others' that name the user. */
export async function eraseUserNotifications(tx: Transaction, userId: string): Promise<void> {
  const readers = await tx.queryRows<{ userId: string }>(sql`
    with erased as (
      delete from notifications where user_id = ${userId} or subject_user_id = ${userId} returning user_id
    )
    select distinct user_id from erased`);
  await tx.execute(
    sql`delete from outgoing_messages where user_id = ${userId} or subject_user_id = ${userId}`,
  );
  await tx.execute(sql`delete from notification_settings where user_id = ${userId}`);
  await tx.execute(sql`delete from device_tokens where user_id = ${userId}`);
  tx.markStale(['notifications'], { userIds: readers.map((reader) => reader.userId) });
}
