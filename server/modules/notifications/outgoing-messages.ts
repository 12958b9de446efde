import { isInQuietHours } from '@/contract/rules/quiet-hours';
import { addMinutes, DAY_MINUTES } from '@/contract/rules/time';
import { idInputSchema, type Language } from '@/contract/schemas';
import type { Database, Db, Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { enqueueJobs, type Job } from '@/server/jobs/job';
import type { Services } from '@/server/services';
import { fromMessageRecipients, type Message, type Recipient, selectRecipients } from './recipients';

/** A message that is still unsent after its time to live is dropped. */
const CHANNELS = {
  sms: { addressColumn: sql`phone`, timeToLiveMinutes: DAY_MINUTES },
  email: { addressColumn: sql`email`, timeToLiveMinutes: 3 * DAY_MINUTES },
};

const EMAIL_FOOTERS: Record<Language, string> = {
  vi: 'Senlam\nĐể ngừng nhận e-mail, mở Cá nhân > Cài đặt thông báo trong ứng dụng.',
  en: 'Senlam\nTo stop these e-mails, open Profile > Notification settings in the app.',
};

type Channel = keyof typeof CHANNELS;
type OutgoingMessage = Pick<Message, 'kind' | 'texts'> & { userId: string; channel: Channel };

/** The `sending` status commits before the gateway is called, so a job that reruns after a crash sends nothing. */
async function claimMessage(db: Db, id: string): Promise<OutgoingMessage | undefined> {
  if (isInQuietHours(db.now)) {
    await db.execute(sql`
      update outgoing_messages set status = 'deferred' where id = ${id} and channel = 'sms' and status = 'queued'`);
  }
  return db.findRow(sql`
    update outgoing_messages set status = 'sending'
    where id = ${id} and status = 'queued' and expires_at > ${db.now}
    returning user_id, channel, kind, texts`);
}

/** Reads the recipient's settings again, because they may have changed since the message was queued. */
async function sendMessage(message: OutgoingMessage, { database, sms, mail }: Services): Promise<void> {
  const recipient = await database
    .getReader()
    .findRow<Recipient>(selectRecipients(sql`${[message.userId]}`, sql`${message.kind}::text`));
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
    const db = services.database.getReader();
    const message = await claimMessage(db, id);
    if (!message) return;
    try {
      await sendMessage(message, services);
    } catch (error) {
      await db.execute(sql`update outgoing_messages set status = 'queued' where id = ${id}`);
      throw error;
    }
    await db.execute(sql`delete from outgoing_messages where id = ${id}`);
  },
};

const RETURNING_JOB_PAYLOAD = sql`returning json_build_object('id', id) as payload`;

/** Stores each message once for each of its `userIds` whose settings allow its kind and `channel`. */
export function queueMessages(tx: Transaction, channel: Channel, messages: readonly Message[]): void {
  if (messages.length === 0) return;
  const { addressColumn, timeToLiveMinutes } = CHANNELS[channel];
  const status = channel === 'sms' && isInQuietHours(tx.now) ? 'deferred' : 'queued';
  const insertMessages = sql`
    insert into outgoing_messages (user_id, channel, status, kind, ref_id, subject_user_id, texts, expires_at)
    select recipient.id, ${channel}, ${status}, kind, "refId", "subjectUserId", texts,
      ${addMinutes(tx.now, timeToLiveMinutes)}
    ${fromMessageRecipients(messages)}
    where ${addressColumn} is not null`;
  if (status === 'deferred') tx.send(insertMessages);
  else enqueueJobs(tx, deliverMessageJob, sql`${insertMessages} ${RETURNING_JOB_PAYLOAD}`);
}

export async function queueDeferredMessages(database: Database): Promise<void> {
  await database.runTransaction(async (tx) => {
    if (isInQuietHours(tx.now)) return;
    enqueueJobs(
      tx,
      deliverMessageJob,
      sql`update outgoing_messages set status = 'queued' where status = 'deferred' ${RETURNING_JOB_PAYLOAD}`,
    );
  });
}

export async function deleteExpiredMessages(database: Database): Promise<void> {
  await database.runTransaction((tx) =>
    tx.execute(sql`delete from outgoing_messages where expires_at <= ${tx.now}`),
  );
}
