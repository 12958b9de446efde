import type { ParsedInput } from '@/contract/routes';
import type { Holiday } from '@/contract/routes/leave';
import { type DatePeriod, listWorkingDates } from '@/contract/rules/leave';
import { listDates } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { matchActiveLeave } from './queries';

const HOLIDAYS_LOCK = 'holidays';

/** Returns every holiday's date. The list cannot change until the transaction ends. */
export async function lockHolidayDates(tx: Transaction): Promise<string[]> {
  await tx.acquireLock(HOLIDAYS_LOCK, 'shared');
  const holidays = await tx.queryRows<{ date: string }>(sql`select date from holidays`);
  return holidays.map((holiday) => holiday.date);
}

/** Recomputes `working_dates` of the pending and approved requests that overlap `period`. */
async function recountLeave(tx: Transaction, period: DatePeriod): Promise<void> {
  const holidayDates = await lockHolidayDates(tx);
  const requests = await tx.queryRows<DatePeriod & { id: string }>(
    sql`select id, start_date, end_date from leave_requests l where ${matchActiveLeave(period)}`,
  );
  const recounts = requests.map(({ id, startDate, endDate }) => ({
    id,
    dates: listWorkingDates(startDate, endDate, holidayDates),
  }));
  await tx.execute(sql`
    update leave_requests l set working_dates = recount.dates
    from jsonb_to_recordset(${JSON.stringify(recounts)}) as recount (id uuid, dates date[])
    where l.id = recount.id`);
  tx.markStale(['leave'], { allBranches: true });
}

/** A date that is already a holiday takes the new name. */
export async function createHolidays(
  tx: Transaction,
  input: ParsedInput<'createHolidays'>,
): Promise<Holiday[]> {
  await tx.acquireLock(HOLIDAYS_LOCK);
  const holidays = await tx.queryRows<Holiday>(sql`
    insert into holidays (date, name)
    select unnest(${listDates(input.startDate, input.endDate)}::date[]), ${input.name}
    on conflict (date) do update set name = excluded.name
    returning *`);
  await recountLeave(tx, input);
  return holidays;
}

export async function deleteHoliday(tx: Transaction, id: string): Promise<Holiday> {
  await tx.acquireLock(HOLIDAYS_LOCK);
  const holiday = await tx.queryRow<Holiday>(sql`delete from holidays where id = ${id} returning *`);
  await recountLeave(tx, { startDate: holiday.date, endDate: holiday.date });
  return holiday;
}
