import { sql } from '@/server/db/sql';
import type { LedgerCheck } from '@/server/jobs/verify';
import { HOLDS_SESSION } from './queries';

export const courseLedgerChecks: LedgerCheck[] = [
  {
    name: 'course balances',
    selectMismatches: sql`
      select c.id, c.sessions_open, ledger.sessions as ledger_sessions, c.balance_vnd, ledger.amount_vnd as ledger_vnd
      from courses c
      left join (
        select course_id, sum(session_delta) as sessions, sum(amount_vnd) as amount_vnd
        from course_entries group by course_id) ledger on ledger.course_id = c.id
      where c.sessions_open is distinct from ledger.sessions or c.balance_vnd is distinct from ledger.amount_vnd
        or (c.sessions_open = 0 and c.balance_vnd <> 0)`,
  },
  {
    name: 'booked course visits',
    selectMismatches: sql`
      select c.id, c.sessions_open, count(*) as held_sessions, c.balance_vnd, sum(a.price_vnd) as held_vnd
      from courses c join appointments a on a.course_id = c.id and ${HOLDS_SESSION}
      group by c.id
      having count(*) > c.sessions_open or sum(a.price_vnd) > c.balance_vnd`,
  },
  {
    name: 'used course visits',
    selectMismatches: sql`
      select appointment_id, visit.price_vnd, -entry.amount_vnd as ledger_vnd
      from (
        select id as appointment_id, price_vnd from appointments
        where course_id is not null and status = 'completed') visit
      full join (select appointment_id, amount_vnd from course_entries where type = 'used') entry
        using (appointment_id)
      where visit.price_vnd is distinct from -entry.amount_vnd`,
  },
  {
    name: 'expired course income',
    selectMismatches: sql`
      select course_id, expired.amount_vnd as expired_vnd, posted.amount_vnd as posted_vnd
      from (
        select course_id, -sum(amount_vnd) as amount_vnd from course_entries
        where type in ('expired', 'reinstated') group by course_id) expired
      full join (
        select source_id as course_id, sum(amount_vnd) as amount_vnd from finance_entries
        where source_type = 'course' group by source_id) posted using (course_id)
      where coalesce(expired.amount_vnd, 0) <> coalesce(posted.amount_vnd, 0)`,
  },
];
