import type { Transaction } from '@/server/db/database';
import { empty, type Sql, sql } from '@/server/db/sql';
import { queueMessages } from './outgoing-messages';
import { fromMessageRecipients, type Message, type NotificationTexts } from './recipients';

export type { NotificationTexts };

export interface NewNotification extends Message {
  /** Those of `userIds` who also get `texts` by SMS, outside the quiet hours. */
  smsUserIds?: readonly string[];
  /** A notification supersedes its readers' unsent SMS about `refId`. True when it outdates none. */
  keepsUnsentSms?: boolean;
  /** Also sends an e-mail, with `title` as its subject, to the readers who have a confirmed address. */
  emailTexts?: NotificationTexts;
}

/** A WITH clause that deletes the unsent SMS which `notifications` supersede, if there can be any. */
function buildSupersedingClause(notifications: readonly NewNotification[]): Sql {
  const keys = notifications
    .filter(({ refId, keepsUnsentSms }) => refId && !keepsUnsentSms)
    .flatMap(({ userIds, refId }) => userIds.map((userId) => ({ userId, refId })));
  if (keys.length === 0) return empty;
  const userIds = keys.map((key) => key.userId);
  // The first condition repeats part of the last, so that the index applies however long the queue is.
  return sql`with superseded as (
    delete from outgoing_messages
    where user_id = any(${userIds}) and channel = 'sms'
      and (user_id, ref_id) in (select * from unnest(${userIds}::uuid[], ${keys.map((key) => key.refId)}::uuid[])))`;
}

/** Notifies the users whose settings allow each `kind`. Each channel takes one statement for the whole list. */
export function sendNotifications(tx: Transaction, notifications: readonly NewNotification[]): void {
  if (notifications.every(({ userIds }) => userIds.length === 0)) return;
  tx.send(sql`
    ${buildSupersedingClause(notifications)}
    insert into notifications (user_id, kind, ref_id, branch_id, subject_user_id, texts, created_at)
    select recipient.id, kind, "refId", "branchId", "subjectUserId", texts, ${tx.now}
    ${fromMessageRecipients(notifications)}`);
  for (const { userIds } of notifications) tx.markStale(['notifications'], { userIds });

  const smsMessages = notifications.flatMap((notification) =>
    notification.smsUserIds ? [{ ...notification, userIds: notification.smsUserIds }] : [],
  );
  const emailMessages = notifications.flatMap((notification) =>
    notification.emailTexts ? [{ ...notification, texts: notification.emailTexts }] : [],
  );
  queueMessages(tx, 'sms', smsMessages);
  queueMessages(tx, 'email', emailMessages);
}

export function sendNotification(tx: Transaction, notification: NewNotification): void {
  sendNotifications(tx, [notification]);
}
