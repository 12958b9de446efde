import { addDays, addMinutes, DAY_MINUTES } from '@/contract/rules/time';
import { sql } from '@/server/db/sql';
import type { SampleChain } from '../chain';

export const OPENING_CASH_VND = 2_000_000;
const UNREAD_DAY_COUNT = 2;

/** Closes the till of every day before yesterday, with no difference. */
export async function closePastTills({ api, today }: SampleChain): Promise<void> {
  await api.database.runTransaction((tx) =>
    tx.execute(sql`
    insert into cash_closes (branch_id, date, opening_cash_vnd, expected_vnd, counted_vnd, movement_count, by_user_id, closed_at)
    select branch_id, date, ${OPENING_CASH_VND}, amounts, amounts, movement_count, user_id,
      (date + time '21:10') at time zone 'Asia/Ho_Chi_Minh'
    from (
      select branch_id, date, count(*) as movement_count,
        jsonb_build_object(
          'cash', coalesce(sum(amount_vnd) filter (where method = 'cash'), 0) + ${OPENING_CASH_VND},
          'transfer', coalesce(sum(amount_vnd) filter (where method = 'transfer'), 0),
          'terminal', coalesce(sum(amount_vnd) filter (where method = 'terminal'), 0)) as amounts
      from till_movements where date < ${addDays(today, -1)} group by branch_id, date) till_day
    join employees using (branch_id)
    where job = 'receptionist'`),
  );
}

export async function markOldNotificationsRead({ api, now }: SampleChain): Promise<void> {
  const cutoff = addMinutes(now, -UNREAD_DAY_COUNT * DAY_MINUTES);
  await api.database.runTransaction((tx) =>
    tx.execute(
      sql`update notifications set read_at = created_at where read_at is null and created_at < ${cutoff}`,
    ),
  );
}

/** Keeps the reminders of made-up people from burying the sign-in codes in the outbox. */
export async function muteSampleSms({ api, logins }: SampleChain): Promise<void> {
  const loginIds = Object.values(logins).map(({ id }) => id);
  await api.database.runTransaction((tx) =>
    tx.execute(sql`
      insert into notification_settings (user_id, sms_enabled) select id, false from users where id <> all(${loginIds})`),
  );
}
