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

const SMS_EVENT_TYPES: readonly AppointmentEvent['type'][] = ['moved', 'reassigned', 'cancelled'];

/** A change that the branch makes ahead of the visit also goes by SMS. A customer at the counter is told there. */
function shouldSendSms({ type, appointment, byUserId }: AppointmentChange, now: Date): boolean {
  const isByBranch = byUserId !== null && byUserId !== appointment.customerId;
  const isAheadOfVisit = new Date(appointment.startAt) > now && !appointment.checkedInAt;
  return SMS_EVENT_TYPES.includes(type) && isByBranch && isAheadOfVisit;
}

/** Writes the history row, tells the customer and the therapist, and refreshes open screens. */
export async function recordAppointmentEvent(tx: Transaction, change: AppointmentChange): Promise<void> {
  const { type, appointment, previous, byUserId } = change;
  const { id: refId, branchId } = appointment;
  const userIds = [appointment.customerId, appointment.therapistId];

  tx.send(sql`
    insert into appointment_events (appointment_id, type, by_user_id, at)
    values (${refId}, ${type}, ${byUserId}, ${tx.now})`);
  if (isAppointmentMessage(type)) {
    await sendNotification(tx, {
      userIds,
      kind: 'appointment',
      refId,
      texts: describeAppointment(type, appointment),
      smsUserIds: shouldSendSms(change, tx.now) ? [appointment.customerId] : [],
      keepsUnsentSms: type === 'confirmed',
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
