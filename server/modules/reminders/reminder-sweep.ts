import { isInQuietHours } from '@/contract/rules/quiet-hours';
import { addDays, toInstant, toLocalDate } from '@/contract/rules/time';
import { type Sql, sql } from '@/server/db/sql';
import { createRowSweep, type Sweep } from '@/server/jobs/sweep';
import { type NewNotification, sendNotification } from '../notifications/send-notification';
import { lockUser } from '../people/users';

/** No reminder is due longer than this after its `targetAt`, so older records of sending can be deleted. */
export const MAX_OVERDUE_DAYS = 30;

/** A reminder is sent once for each `refId` and `targetAt`. */
export interface DueReminder {
  userId: string;
  refId: string;
  targetAt: string;
}

interface ReminderDefinition<Row extends DueReminder> {
  type: string;
  /** Selects the rows that are due at `now`, whether sent or not. */
  selectDue(now: Date): Sql;
  buildNotification(row: Row): Omit<NewNotification, 'userIds'>;
}

/** The record of sending commits with the notification, so neither a restart nor a second process repeats it. */
export function createReminderSweep<Row extends DueReminder>(definition: ReminderDefinition<Row>): Sweep {
  const { type, selectDue, buildNotification } = definition;
  const fromUnsent = (now: Date): Sql => sql`
    from (${selectDue(now)}) due
    where not exists (
      select 1 from sent_reminders sent
      where sent.ref_id = due.ref_id and sent.type = ${type} and sent.target_at = due.target_at)`;

  const sendDueReminders = createRowSweep(
    (now) => sql`select distinct due.user_id as id ${fromUnsent(now)}`,
    async (tx, userId) => {
      lockUser(tx, userId);
      const rows = await tx.queryRows<Row>(
        sql`select due.* ${fromUnsent(tx.now)} and due.user_id = ${userId}`,
      );
      for (const row of rows) {
        await tx.execute(sql`
          insert into sent_reminders (type, ref_id, target_at) values (${type}, ${row.refId}, ${row.targetAt})`);
        sendNotification(tx, { ...buildNotification(row), userIds: [userId] });
      }
    },
  );
  return async (database) => {
    if (!isInQuietHours(database.getReader().now)) await sendDueReminders(database);
  };
}

/** For reminders that depend only on the date: runs them until they have all succeeded once that day. */
export function createDailySweep(sweeps: readonly Sweep[]): Sweep {
  return async (database) => {
    const db = database.getReader();
    const today = toLocalDate(db.now);
    if (isInQuietHours(db.now)) return;
    if (await db.findRow(sql`select 1 from daily_reminder_runs where date = ${today}`)) return;

    for (const runSweep of sweeps) await runSweep(database);
    await database.runTransaction(async (tx) => {
      await tx.execute(sql`insert into daily_reminder_runs (date) values (${today}) on conflict do nothing`);
      await tx.execute(sql`delete from daily_reminder_runs where date <> ${today}`);
      await tx.execute(
        sql`delete from sent_reminders where target_at < ${toInstant(addDays(today, -MAX_OVERDUE_DAYS))}`,
      );
    });
  };
}
