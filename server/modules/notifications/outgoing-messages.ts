import type { NotificationKind } from '@/contract/routes/notifications';
import { isInQuietHours } from '@/contract/rules/quiet-hours';
import { addMinutes, DAY_MINUTES } from '@/contract/rules/time';
import { idInputSchema, type Language } from '@/contract/schemas';
import type { Database, Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { enqueueJob, type Job } from '@/server/jobs/job';
import type { Services } from '@/server/services';
import { type Recipient, selectRecipients } from './recipients';

/** A message that is still unsent after its time to live is dropped. */
const CHANNELS = {
  sms: { addressColumn: sql`phone`, timeToLiveMinutes: DAY_MINUTES },
  email: { addressColumn: sql`email`, timeToLiveMinutes: 3 * DAY_MINUTES },
};

const EMAIL_FOOTERS: Record<Language, string> = {
  vi: 'Senlam\nĐể ngừng nhận e-mail, mở Cá nhân > Cài đặt thông báo trong ứng dụng.',
  en: 'Senlam\nTo stop these e-mails, open Profile > Notification settings in the app.',
};

export type NotificationTexts = Record<Language, { title: string; body: string }>;

interface MessageContent {
  channel: keyof typeof CHANNELS;
  kind: NotificationKind;
  texts: NotificationTexts;
}

interface NewMessages extends MessageContent {
  userIds: readonly string[];
  refId?: string;
  subjectUserId?: string;
}

type OutgoingMessage = MessageContent & { userId: string };

/** The `sending` status commits before the gateway is called, so a job that reruns after a crash sends nothing. */
async function claimMessage(tx: Transaction, id: string): Promise<OutgoingMessage | undefined> {
  if (isInQuietHours(tx.now)) {
    await tx.execute(sql`
      update outgoing_messages set status = 'deferred' where id = ${id} and channel = 'sms' and status = 'queued'`);
  }
  return tx.findRow(sql`
    update outgoing_messages set status = 'sending'
    where id = ${id} and status = 'queued' and expires_at > ${tx.now}
    returning user_id, channel, kind, texts`);
}

/** Reads the recipient's settings again, because they may have changed since the message was queued. */
async function sendMessage(message: OutgoingMessage, { database, sms, mail }: Services): Promise<void> {
  const recipient = await database
    .getReader()
    .findRow<Recipient>(selectRecipients([message.userId], message.kind));
  if (!recipient) return;
  const { phone, email, language } = recipient;
  const { title, body } = message.texts[language];
  if (message.channel === 'sms' && phone) {
    await sms.sendSms({ to: phone, text: `Senlam: ${title}. ${body}` });
  }
  if (message.channel === 'email' && email) {
    await mail?.sendMail({ to: email, subject: title, text: `${body}\n\n${EMAIL_FOOTERS[language]}` });
  }
}

export const deliverMessageJob: Job<{ id: string }> = {
  name: 'deliver_message',
  payloadSchema: idInputSchema,
  async run({ id }, services) {
    const { database } = services;
    const message = await database.runTransaction((tx) => claimMessage(tx, id));
    if (!message) return;
    try {
      await sendMessage(message, services);
    } catch (error) {
      await database.runTransaction((tx) =>
        tx.execute(sql`update outgoing_messages set status = 'queued' where id = ${id}`),
      );
      throw error;
    }
    await database.runTransaction((tx) => tx.execute(sql`delete from outgoing_messages where id = ${id}`));
  },
};

/** Stores one message for each of `userIds` whose settings allow its kind and channel. */
export async function queueMessages(tx: Transaction, messages: NewMessages): Promise<void> {
  const { userIds, channel, kind, refId, subjectUserId, texts } = messages;
  const { addressColumn, timeToLiveMinutes } = CHANNELS[channel];
  const status = channel === 'sms' && isInQuietHours(tx.now) ? 'deferred' : 'queued';
  const rows = await tx.queryRows<{ id: string }>(sql`
    insert into outgoing_messages (user_id, channel, status, kind, ref_id, subject_user_id, texts, expires_at)
    select id, ${channel}, ${status}, ${kind}, ${refId}, ${subjectUserId}, ${JSON.stringify(texts)},
      ${addMinutes(tx.now, timeToLiveMinutes)}
    from (${selectRecipients(userIds, kind)}) recipient
    where ${addressColumn} is not null
    returning id`);
  if (status === 'deferred') return;
  for (const { id } of rows) await enqueueJob(tx, deliverMessageJob, { id });
}

export async function queueDeferredMessages(database: Database): Promise<void> {
  await database.runTransaction(async (tx) => {
    if (isInQuietHours(tx.now)) return;
    const rows = await tx.queryRows<{ id: string }>(
      sql`update outgoing_messages set status = 'queued' where status = 'deferred' returning id`,
    );
    for (const { id } of rows) await enqueueJob(tx, deliverMessageJob, { id });
  });
}

export async function deleteExpiredMessages(database: Database): Promise<void> {
  await database.runTransaction((tx) =>
    tx.execute(sql`delete from outgoing_messages where expires_at <= ${tx.now}`),
  );
}
