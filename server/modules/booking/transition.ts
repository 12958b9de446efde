import { ApiError } from '@/contract/api-error';
import type { Appointment } from '@/contract/routes/appointments';
import {
  type AppointmentActor,
  type AppointmentStatus,
  canCheckIn,
  checkAppointmentTransition,
  isAwaitingService,
} from '@/contract/rules/appointment-status';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { settleCharge } from './charge';
import { recordAppointmentEvent } from './events';

interface Initiator {
  actors: readonly AppointmentActor[];
  userId: string | null;
}

export const SYSTEM_INITIATOR: Initiator = { actors: ['system'], userId: null };

/** The one place where an appointment's status changes. `current` comes from `lockAppointment`. */
export async function transitionAppointment(
  tx: Transaction,
  current: Appointment,
  status: AppointmentStatus,
  initiator: Initiator,
): Promise<Appointment> {
  const refusal = checkAppointmentTransition(current, status, initiator.actors, tx.now);
  // A repeated request succeeds and moves nothing a second time.
  if (current.status === status && refusal !== 'forbidden') return current;
  if (refusal) throw new ApiError(refusal);

  // Starting the service implies arrival, and so does reviving a no-show, which the sweep would otherwise repeat.
  const hasArrived = status === 'in_service' || (current.status === 'no_show' && status === 'confirmed');
  const appointment: Appointment = {
    ...current,
    status,
    checkedInAt: current.checkedInAt ?? (hasArrived ? tx.now.toISOString() : null),
    needsHandover: current.needsHandover && isAwaitingService(status),
  };
  await tx.execute(sql`
    update appointments
    set status = ${status}, status_changed_at = ${tx.now},
      checked_in_at = ${appointment.checkedInAt}, needs_handover = ${appointment.needsHandover}
    where id = ${appointment.id}`);

  if (status === 'completed') {
    await settleCharge(
      tx,
      appointment,
      { previousVnd: 0, currentVnd: appointment.priceVnd },
      initiator.userId,
    );
  }
  await recordAppointmentEvent(tx, { type: status, appointment, byUserId: initiator.userId });
  return appointment;
}

/** `current` comes from `lockAppointment`. */
export async function checkInAppointment(
  tx: Transaction,
  current: Appointment,
  byUserId: string,
): Promise<Appointment> {
  if (current.checkedInAt) return current;
  if (!canCheckIn(current, tx.now)) throw new ApiError('invalid_transition');

  await tx.execute(sql`update appointments set checked_in_at = ${tx.now} where id = ${current.id}`);
  const appointment = { ...current, checkedInAt: tx.now.toISOString() };
  await recordAppointmentEvent(tx, { type: 'checked_in', appointment, byUserId });
  return appointment;
}
