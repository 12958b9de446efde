import type { WaitlistEntry } from '@/contract/routes/waitlist';
import { getEarliestStart } from '@/contract/rules/booking-window';
import { isInQuietHours } from '@/contract/rules/quiet-hours';
import { toLocalDate } from '@/contract/rules/time';
import type { Database, Db, Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { describeAppointment } from '../booking/messages';
import { sendNotification } from '../notifications/send-notification';
import { findFreeStartAt, matchEnded, SELECT_WAITLIST } from './entries';

export async function deletePastEntries(database: Database): Promise<void> {
  await database.runTransaction((tx) =>
    tx.execute(sql`delete from waitlist_entries where date < ${toLocalDate(tx.now)}`),
  );
}

/** The conditional update lets only one of two concurrent sweeps notify the customer. */
async function offerSlot(tx: Transaction, entry: WaitlistEntry, startAt: string): Promise<void> {
  const updatedCount = await tx.execute(sql`
    update waitlist_entries set offered_start_at = ${startAt} where id = ${entry.id} and offered_start_at is null`);
  if (updatedCount === 0) return;
  const userIds = [entry.customerId];
  const texts = describeAppointment('slot_freed', { ...entry, startAt });
  sendNotification(tx, { userIds, kind: 'waitlist', refId: entry.id, texts });
  tx.markStale(['waitlist'], { userIds });
}

/** Moves an offer to another slot, or withdraws it with null, without a notification. */
async function updateOffer(tx: Transaction, entry: WaitlistEntry, startAt: string | null): Promise<void> {
  await tx.execute(sql`
    update waitlist_entries set offered_start_at = ${startAt}
    where id = ${entry.id} and offered_start_at = ${entry.offeredStartAt}`);
  tx.markStale(['waitlist'], { userIds: [entry.customerId] });
}

/** The entries for the days of `checkIds`, and those whose offered slot is now too near to book. */
function listDueEntries(db: Db, checkIds: number[]): Promise<WaitlistEntry[]> {
  return db.queryRows(sql`
    ${SELECT_WAITLIST}
    where not ${matchEnded(db.now)} and w.id = any(array(
      select entry.id from waitlist_checks queued join waitlist_entries entry using (branch_id, date)
      where queued.id = any(${checkIds})
      union
      select id from waitlist_entries where offered_start_at < ${getEarliestStart(db.now, 'customer')}))
    order by w.id`);
}

/** Tells everyone waiting for a day that has a free slot, and again only if the day fills up in between. */
export async function offerFreedSlots(database: Database): Promise<void> {
  const db = database.getReader();
  if (isInQuietHours(db.now)) return;
  const checks = await db.queryRows<{ id: number }>(sql`select id from waitlist_checks`);
  const checkIds = checks.map(({ id }) => id);

  for (const entry of await listDueEntries(db, checkIds)) {
    const startAt = await findFreeStartAt(db, entry);
    if (startAt === entry.offeredStartAt) continue;
    await database.runTransaction((tx) =>
      startAt && !entry.offeredStartAt ? offerSlot(tx, entry, startAt) : updateOffer(tx, entry, startAt),
    );
  }
  // Deleted last and by id, so that a failed sweep is repeated and a check queued meanwhile is kept.
  await db.execute(sql`delete from waitlist_checks where id = any(${checkIds})`);
}
