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
import { claimCourseSession, consumeCourseSession } from '../courses/visits';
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

  const { courseId } = current;
  const isRevived = current.status === 'no_show' && status === 'confirmed';
  // A no-show gave its session back, and another visit may have taken it or its share of the price since.
  const priceVnd = isRevived && courseId ? await claimCourseSession(tx, courseId, current) : current.priceVnd;
  // Starting the service implies arrival, and so does reviving a no-show, which the sweep would otherwise repeat.
  const hasArrived = status === 'in_service' || isRevived;
  const appointment: Appointment = {
    ...current,
    status,
    priceVnd,
    checkedInAt: current.checkedInAt ?? (hasArrived ? tx.now.toISOString() : null),
    needsHandover: current.needsHandover && isAwaitingService(status),
  };
  tx.send(sql`
    update appointments
    set status = ${status}, status_changed_at = ${tx.now}, price_vnd = ${priceVnd},
      checked_in_at = ${appointment.checkedInAt}, needs_handover = ${appointment.needsHandover}
    where id = ${appointment.id}`);

  if (status === 'completed') {
    if (courseId) await consumeCourseSession(tx, courseId, appointment, initiator.userId);
    await settleCharge(
      tx,
      appointment,
      { previousVnd: 0, currentVnd: appointment.priceVnd },
      initiator.userId,
    );
  }
  recordAppointmentEvent(tx, { type: status, appointment, byUserId: initiator.userId });
  return appointment;
}

/** `current` comes from `lockAppointment`. */
export function checkInAppointment(tx: Transaction, current: Appointment, byUserId: string): Appointment {
  if (current.checkedInAt) return current;
  if (!canCheckIn(current, tx.now)) throw new ApiError('invalid_transition');

  tx.send(sql`update appointments set checked_in_at = ${tx.now} where id = ${current.id}`);
  const appointment = { ...current, checkedInAt: tx.now.toISOString() };
  recordAppointmentEvent(tx, { type: 'checked_in', appointment, byUserId });
  return appointment;
}
