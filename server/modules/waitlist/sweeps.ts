import type { WaitlistEntry } from '@/contract/routes/waitlist';
import { isInQuietHours } from '@/contract/rules/quiet-hours';
import type { Database, Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { describeAppointment } from '../booking/messages';
import { sendNotification } from '../notifications/send-notification';
import { findFreeStartAt, matchEnded, SELECT_WAITLIST } from './entries';

export async function deleteEndedEntries(database: Database): Promise<void> {
  await database.runTransaction((tx) =>
    tx.execute(sql`delete from waitlist_entries w where ${matchEnded(tx.now)}`),
  );
}

/** The conditional update lets only one of two concurrent sweeps notify the customer. */
async function offerSlot(tx: Transaction, entry: WaitlistEntry, startAt: string): Promise<void> {
  const updatedCount = await tx.execute(sql`
    update waitlist_entries set offered_start_at = ${startAt} where id = ${entry.id} and offered_start_at is null`);
  if (updatedCount === 0) return;
  const userIds = [entry.customerId];
  const texts = describeAppointment('slot_freed', { ...entry, startAt });
  await sendNotification(tx, { userIds, kind: 'waitlist', refId: entry.id, texts });
  tx.markStale(['waitlist'], { userIds });
}

async function withdrawOffer(tx: Transaction, entry: WaitlistEntry): Promise<void> {
  await tx.execute(sql`update waitlist_entries set offered_start_at = null where id = ${entry.id}`);
  tx.markStale(['waitlist'], { userIds: [entry.customerId] });
}

/**
 * Tells everyone waiting for a day that has a free slot, and again only if the day fills up in between. It reads
 * the calendar, so any cause counts: a cancellation, a move, a new therapist, withdrawn leave.
 */
export async function offerFreedSlots(database: Database): Promise<void> {
  const db = database.getReader();
  if (isInQuietHours(db.now)) return;
  const entries = await db.queryRows<WaitlistEntry>(sql`${SELECT_WAITLIST} order by w.id`);
  for (const entry of entries) {
    const startAt = await findFreeStartAt(db, entry);
    if (startAt && !entry.offeredStartAt)
      await database.runTransaction((tx) => offerSlot(tx, entry, startAt));
    if (!startAt && entry.offeredStartAt) await database.runTransaction((tx) => withdrawOffer(tx, entry));
  }
}
