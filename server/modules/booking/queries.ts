import { ACCESS } from '@/contract/access';
import type { Appointment } from '@/contract/routes/appointments';
import { addDays, toInstant } from '@/contract/rules/time';
import type { Db, Transaction } from '@/server/db/database';
import { empty, type Sql, sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { lockUser } from '../people/users';

export const APPOINTMENT_COLUMNS = sql`
  a.id, a.customer_id, a.branch_id, a.service_id, a.therapist_id, a.any_therapist, a.start_at, a.end_at,
  a.status, a.note, a.price_vnd, a.course_id, a.needs_handover, a.checked_in_at, a.created_at,
  (select name from users where id = a.customer_id) as customer_name,
  (select name from users where id = a.therapist_id) as therapist_name,
  b.name as branch_name, b.address_text as branch_address, b.phone as branch_phone,
  s.name as service_name, s.category as service_category`;

export const FROM_APPOINTMENTS = sql`
  from appointments a
  join branches b on b.id = a.branch_id
  join services s on s.id = a.service_id`;

/** Selects from the alias `a`. */
export const SELECT_APPOINTMENTS = sql`select ${APPOINTMENT_COLUMNS} ${FROM_APPOINTMENTS}`;

/** Appointments that start on the local dates `from` to `to`, both included and both optional. */
export function matchStartDates(from?: string, to?: string): Sql {
  return sql`true
    ${from ? sql`and a.start_at >= ${toInstant(from)}` : empty}
    ${to ? sql`and a.start_at < ${toInstant(addDays(to, 1))}` : empty}`;
}

/** An appointment is visible to its customer, its therapist and its branch's desk. */
export function getVisibleAppointment(db: Db, scope: Scope, id: string): Promise<Appointment> {
  return db.queryRow(sql`
    ${SELECT_APPOINTMENTS}
    where a.id = ${id} and (
      a.customer_id = ${scope.userId}
      or (a.therapist_id = ${scope.userId} and ${scope.matchBranch(sql`a.branch_id`)})
      or ${scope.narrowTo(ACCESS.desk).matchBranch(sql`a.branch_id`)})`);
}

/** Applies no scope: for a record that the caller was already allowed to change. */
export function getAppointment(db: Db, id: string): Promise<Appointment> {
  return db.queryRow(sql`${SELECT_APPOINTMENTS} where a.id = ${id}`);
}

/** Locks the customer, then the appointment, and returns its current state. Applies no scope. */
export function lockAppointment(tx: Transaction, id: string): Promise<Appointment> {
  lockUser(tx, sql`(select customer_id from appointments where id = ${id})`);
  return tx.queryRow(sql`${SELECT_APPOINTMENTS} where a.id = ${id} for no key update of a`);
}
