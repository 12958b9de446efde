import type { Appointment, AppointmentEvent } from '@/contract/routes/appointments';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { sendNotification } from '../notifications/send-notification';
import { describeAppointment, isAppointmentMessage } from './messages';

interface AppointmentChange {
  type: AppointmentEvent['type'];
  appointment: Appointment;
  /** The state before a move or a reassignment. */
  previous?: Appointment;
  /** Null for the sweep. */
  byUserId: string | null;
}

/** Writes the history row, tells the customer and the therapist, and refreshes open screens. */
export async function recordAppointmentEvent(tx: Transaction, change: AppointmentChange): Promise<void> {
  const { type, appointment, previous, byUserId } = change;
  const { id: refId, branchId } = appointment;
  const userIds = [appointment.customerId, appointment.therapistId];

  await tx.execute(sql`
    insert into appointment_events (appointment_id, type, by_user_id, at)
    values (${refId}, ${type}, ${byUserId}, ${tx.now})`);
  if (isAppointmentMessage(type)) {
    await sendNotification(tx, {
      userIds,
      kind: 'appointment',
      refId,
      texts: describeAppointment(type, appointment),
    });
  }
  if (previous && previous.therapistId !== appointment.therapistId) {
    // No refId: the previous therapist can no longer open the appointment.
    const texts = describeAppointment('unassigned', previous);
    await sendNotification(tx, { userIds: [previous.therapistId], kind: 'appointment', texts });
  }
  tx.markStale(['appointments', 'slots'], { userIds, branchId });
  if (appointment.courseId) tx.markStale(['courses'], { userIds, branchId });
}
