import type { NotificationKind } from '@/contract/routes/notifications';
import type { Language } from '@/contract/schemas';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

export type NotificationTexts = Record<Language, { title: string; body: string }>;

export interface NewNotification {
  userIds: readonly string[];
  kind: NotificationKind;
  refId?: string;
  /** The branch to open the record in, where `refId` does not imply one. */
  branchId?: string;
  /** Required when `texts` names someone other than the reader, so that account deletion finds it. */
  subjectUserId?: string;
  texts: NotificationTexts;
}

export async function sendNotification(tx: Transaction, notification: NewNotification): Promise<void> {
  const { kind, refId, branchId, subjectUserId, texts } = notification;
  const userIds = [...new Set(notification.userIds)];
  if (userIds.length === 0) return;
  await tx.execute(sql`
    insert into notifications (user_id, kind, ref_id, branch_id, subject_user_id, texts, created_at)
    select id, ${kind}, ${refId}, ${branchId}, ${subjectUserId}, ${JSON.stringify(texts)}, ${tx.now}
    from users where id = any(${userIds}) and deleted_at is null`);
  tx.markStale(['notifications'], { userIds });
}
