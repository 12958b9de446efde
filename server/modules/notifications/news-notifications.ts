import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import type { NotificationTexts } from './send-notification';

export async function updateNewsNotifications(
  tx: Transaction,
  postId: string,
  texts: NotificationTexts,
): Promise<void> {
  await tx.execute(
    sql`update notifications set texts = ${JSON.stringify(texts)} where kind = 'news' and ref_id = ${postId}`,
  );
}

export async function deleteNewsNotifications(tx: Transaction, postId: string): Promise<void> {
  await tx.execute(sql`delete from notifications where kind = 'news' and ref_id = ${postId}`);
}

export async function markNewsNotificationRead(
  tx: Transaction,
  postId: string,
  userId: string,
): Promise<void> {
  await tx.execute(sql`
    update notifications set read_at = ${tx.now}
    where kind = 'news' and ref_id = ${postId} and user_id = ${userId} and read_at is null`);
}
