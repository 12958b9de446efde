import type { ParsedInput } from '@/contract/routes';
import type { Holiday } from '@/contract/routes/leave';
import { type DatePeriod, listWorkingDates } from '@/contract/rules/leave';
import { listDates } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { matchActiveLeave } from './queries';

const HOLIDAYS_LOCK = 'holidays';

type ActiveLeave = DatePeriod & { id: string };

/** Returns every holiday's date. The list cannot change until the transaction ends. */
export async function lockHolidayDates(tx: Transaction): Promise<string[]> {
  tx.acquireLock(HOLIDAYS_LOCK, 'shared');
  const holidays = await tx.queryRows<{ date: string }>(sql`select date from holidays`);
  return holidays.map((holiday) => holiday.date);
}

/** Holds back new leave requests, and returns the pending and approved ones that overlap `period`. */
function lockActiveLeave(tx: Transaction, period: DatePeriod): Promise<ActiveLeave[]> {
  tx.acquireLock(HOLIDAYS_LOCK);
  return tx.queryRows(
    sql`select id, start_date, end_date from leave_requests l where ${matchActiveLeave(period)}`,
  );
}

/** Recomputes `working_dates` after a change of holidays. */
async function recountLeave(tx: Transaction, requests: ActiveLeave[]): Promise<void> {
  tx.markStale(['leave'], { allBranches: true });
  if (requests.length === 0) return;
  const holidayDates = await lockHolidayDates(tx);
  const recounts = requests.map(({ id, startDate, endDate }) => ({
    id,
    dates: listWorkingDates(startDate, endDate, holidayDates),
  }));
  tx.send(sql`
    update leave_requests l set working_dates = recount.dates
    from jsonb_to_recordset(${JSON.stringify(recounts)}) as recount (id uuid, dates date[])
    where l.id = recount.id`);
}

/** A date that is already a holiday takes the new name. */
export async function createHolidays(
  tx: Transaction,
  input: ParsedInput<'createHolidays'>,
): Promise<Holiday[]> {
  const [requests, holidays] = await Promise.all([
    lockActiveLeave(tx, input),
    tx.queryRows<Holiday>(sql`
      insert into holidays (date, name)
      select unnest(${listDates(input.startDate, input.endDate)}::date[]), ${input.name}
      on conflict (date) do update set name = excluded.name
      returning *`),
  ]);
  await recountLeave(tx, requests);
  return holidays;
}

export async function deleteHoliday(tx: Transaction, id: string): Promise<Holiday> {
  const { date } = await tx.queryRow<Holiday>(sql`select * from holidays where id = ${id}`);
  const [requests, holiday] = await Promise.all([
    lockActiveLeave(tx, { startDate: date, endDate: date }),
    tx.queryRow<Holiday>(sql`delete from holidays where id = ${id} returning *`),
  ]);
  await recountLeave(tx, requests);
  return holiday;
}
