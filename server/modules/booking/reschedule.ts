import { ApiError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { Appointment } from '@/contract/routes/appointments';
import { checkReschedule } from '@/contract/rules/appointment-status';
import { toEpochMs } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { empty, sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { assertCourseAllowsMove } from '../courses/visits';
import { lockUser } from '../people/users';
import { lockBranchDays } from './calendar';
import { claimSlot } from './claim-slot';
import { recordAppointmentEvent } from './events';
import { getAppointment, getVisibleAppointment } from './queries';

/** Keeps the id and the price. A new time returns to `pending`; a new therapist alone keeps the status. */
export async function rescheduleAppointment(
  tx: Transaction,
  scope: Scope,
  input: ParsedInput<'rescheduleAppointment'>,
): Promise<Appointment> {
  const { id, customerId, branchId, serviceId } = await getVisibleAppointment(tx, scope, input.id);
  // Every other writer of this appointment holds the customer's lock or the whole branch calendar's.
  lockUser(tx, customerId);
  lockBranchDays(tx, branchId, []);
  const previous = await getAppointment(tx, id);

  const booker = scope.hasBranch(branchId) ? 'desk' : 'customer';
  const refusal = checkReschedule(previous, booker, tx.now);
  if (refusal) throw new ApiError(refusal);
  if (previous.courseId) await assertCourseAllowsMove(tx, previous.courseId, { id, startAt: input.startAt });

  const previousChoice = previous.anyTherapist ? null : previous.therapistId;
  const therapistId = input.therapistId === undefined ? previousChoice : input.therapistId;
  const slot = await claimSlot(tx, {
    customerId,
    branchId,
    serviceId,
    therapistId,
    startAt: input.startAt,
    booker,
    moving: previous,
  });

  const isMoved = slot.startAt.getTime() !== toEpochMs(previous.startAt);
  tx.send(sql`
    update appointments
    set therapist_id = ${slot.therapistId}, any_therapist = ${therapistId === null},
      start_at = ${slot.startAt}, end_at = ${slot.endAt}, needs_handover = false
      ${isMoved ? sql`, status = 'pending', status_changed_at = ${tx.now}, checked_in_at = null` : empty}
    where id = ${id}`);

  const appointment = await getAppointment(tx, id);
  if (isMoved || slot.therapistId !== previous.therapistId) {
    recordAppointmentEvent(tx, {
      type: isMoved ? 'moved' : 'reassigned',
      appointment,
      previous,
      byUserId: scope.userId,
    });
  }
  return appointment;
}
