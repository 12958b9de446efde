import { ApiError } from '@/contract/api-error';
import type { Appointment } from '@/contract/routes/appointments';
import type { TreatmentConsent, TreatmentNote, treatmentNoteRoutes } from '@/contract/routes/treatment-notes';
import type { Db, Transaction } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import type { Scope } from '@/server/http/scope';
import { lockActiveUser } from '../people/users';

type CourseVisit = Pick<Appointment, 'customerId' | 'branchId' | 'startAt' | 'status'> & { courseId: string };

const SELECT_NOTES = sql`
  select note.appointment_id, a.start_at as visit_at, author.name as author_name, note.text
  from treatment_notes note
  join appointments a on a.id = note.appointment_id
  join users author on author.id = note.author_id`;

/** A therapist's access ends when the visit is cancelled or passed on, or when they leave the branch. */
function matchOwnVisit(scope: Scope): Sql {
  return sql`(therapist_id = ${scope.userId} and status <> 'cancelled' and ${scope.matchBranch(sql`branch_id`)})`;
}

function getCourseVisit(db: Db, appointmentId: string, accessCondition: Sql): Promise<CourseVisit> {
  return db.queryRow(sql`
    select customer_id, branch_id, start_at, status, course_id from appointments
    where id = ${appointmentId} and course_id is not null and (${accessCondition})`);
}

function getConsent(db: Db, customerId: string): Promise<TreatmentConsent> {
  return db.queryRow(sql`select (select given_at from treatment_consents where customer_id = ${customerId})`);
}

function recordConsent(tx: Transaction, customerId: string, byUserId: string): void {
  tx.send(sql`
    insert into treatment_consents (customer_id, recorded_by_user_id, given_at)
    values (${customerId}, ${byUserId}, ${tx.now}) on conflict do nothing`);
  tx.markStale(['courses'], { userIds: [customerId] });
}

/** Withdraws the customer's consent. The foreign key erases their notes with it. */
export async function eraseTreatmentNotes(tx: Transaction, customerId: string): Promise<void> {
  tx.send(sql`delete from treatment_consents where customer_id = ${customerId}`);
  const therapists = await tx.queryRows<{ id: string }>(sql`
    select distinct therapist_id as id from appointments where customer_id = ${customerId} and course_id is not null`);
  tx.markStale(['courses'], { userIds: [customerId, ...therapists.map((therapist) => therapist.id)] });
}

export const treatmentNoteHandlers: Handlers<typeof treatmentNoteRoutes> = {
  async getTreatmentNotes({ db, scope, input }) {
    const visit = await getCourseVisit(
      db,
      input.id,
      sql`customer_id = ${scope.userId} or ${matchOwnVisit(scope)}`,
    );
    const { givenAt } = await getConsent(db, visit.customerId);
    const notes = await db.queryRows<TreatmentNote>(sql`
      ${SELECT_NOTES} where a.course_id = ${visit.courseId} and a.start_at <= ${visit.startAt}
      order by a.start_at desc`);
    return { hasConsent: givenAt !== null, notes };
  },

  async saveTreatmentNote({ tx, scope, input }) {
    const { customerId, branchId, status } = await getCourseVisit(tx, input.id, matchOwnVisit(scope));
    if (status !== 'completed') throw new ApiError('invalid_transition');
    await lockActiveUser(tx, customerId);
    if (input.recordsConsent) recordConsent(tx, customerId, scope.userId);
    if (!(await getConsent(tx, customerId)).givenAt) throw new ApiError('consent_required');

    tx.send(sql`
      insert into treatment_notes (appointment_id, customer_id, author_id, text, written_at)
      values (${input.id}, ${customerId}, ${scope.userId}, ${input.text}, ${tx.now})
      on conflict (appointment_id) do update set text = excluded.text, written_at = excluded.written_at`);
    tx.markStale(['courses'], { userIds: [customerId], branchId });
    return tx.queryRow(sql`${SELECT_NOTES} where note.appointment_id = ${input.id}`);
  },

  getTreatmentConsent: ({ db, scope }) => getConsent(db, scope.userId),

  async setTreatmentConsent({ tx, scope: { userId }, input }) {
    await lockActiveUser(tx, userId);
    if (input.isGiven) recordConsent(tx, userId, userId);
    else await eraseTreatmentNotes(tx, userId);
    return getConsent(tx, userId);
  },
};
