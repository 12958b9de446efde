import type { NotificationKind } from '@/contract/routes/notifications';
import type { Transaction } from '@/server/db/database';
import { matchAnyId, sql } from '@/server/db/sql';
import { type NotificationTexts, queueMessages } from './outgoing-messages';
import { selectRecipients } from './recipients';

export type { NotificationTexts };

export interface NewNotification {
  userIds: readonly string[];
  kind: NotificationKind;
  refId?: string;
  /** The branch to open the record in, where `refId` does not imply one. */
  branchId?: string;
  /** Required when `texts` names someone other than the reader, so that account deletion finds it. */
  subjectUserId?: string;
  texts: NotificationTexts;
  /** Those of `userIds` who also get `texts` by SMS, outside the quiet hours. */
  smsUserIds?: readonly string[];
  /** A notification supersedes its readers' unsent SMS about `refId`. True when that SMS is still accurate. */
  keepsUnsentSms?: boolean;
  /** Also sends an e-mail, with `title` as its subject, to the readers who have a confirmed address. */
  emailTexts?: NotificationTexts;
}

/** Notifies the users whose settings allow `kind`. Without SMS or e-mail it takes one statement. */
export async function sendNotification(tx: Transaction, notification: NewNotification): Promise<void> {
  const {
    kind,
    refId,
    branchId,
    subjectUserId,
    texts,
    smsUserIds = [],
    keepsUnsentSms,
    emailTexts,
  } = notification;
  const userIds = [...new Set(notification.userIds)];
  if (userIds.length === 0) return;

  const supersededRefId = keepsUnsentSms ? null : refId;
  tx.send(sql`
    with superseded as (
      delete from outgoing_messages where ${matchAnyId(sql`user_id`, userIds)} and ref_id = (select ${supersededRefId}::uuid) and channel = 'sms'
    )
    insert into notifications (user_id, kind, ref_id, branch_id, subject_user_id, texts, created_at)
    select id, ${kind}, ${refId}, ${branchId}, ${subjectUserId}, ${JSON.stringify(texts)}, ${tx.now}
    from (${selectRecipients(userIds, kind)}) recipient`);
  tx.markStale(['notifications'], { userIds });

  if (smsUserIds.length > 0)
    await queueMessages(tx, { ...notification, channel: 'sms', userIds: smsUserIds });
  if (emailTexts) await queueMessages(tx, { ...notification, channel: 'email', texts: emailTexts });
}
