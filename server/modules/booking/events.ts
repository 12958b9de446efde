import type { Appointment, AppointmentEvent } from '@/contract/routes/appointments';
import type { Transaction } from '@/server/db/database';
import { insertRows, sql } from '@/server/db/sql';
import { type NewNotification, sendNotifications } from '../notifications/send-notification';
import { describeAppointment, isAppointmentMessage } from './messages';

interface AppointmentChange {
  type: AppointmentEvent['type'];
  appointment: Omit<Appointment, 'therapistName'>;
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

function listNotifications(change: AppointmentChange, now: Date): NewNotification[] {
  const { type, appointment, previous } = change;
  const notifications: NewNotification[] = [];
  if (isAppointmentMessage(type)) {
    notifications.push({
      userIds: [appointment.customerId, appointment.therapistId],
      kind: 'appointment',
      refId: appointment.id,
      texts: describeAppointment(type, appointment),
      smsUserIds: shouldSendSms(change, now) ? [appointment.customerId] : undefined,
      keepsUnsentSms: type === 'pending' || type === 'confirmed',
    });
  }
  if (previous && previous.therapistId !== appointment.therapistId) {
    // No refId: the previous therapist can no longer open the appointment.
    const texts = describeAppointment('unassigned', previous);
    notifications.push({ userIds: [previous.therapistId], kind: 'appointment', texts });
  }
  return notifications;
}

/** Writes the history rows, tells the customers and the therapists, and refreshes open screens. */
export function recordAppointmentEvents(tx: Transaction, changes: readonly AppointmentChange[]): void {
  if (changes.length === 0) return;
  const events = changes.map(({ type, appointment, byUserId }) => ({
    appointmentId: appointment.id,
    type,
    byUserId,
    at: tx.now,
  }));
  tx.send(insertRows(sql`appointment_events`, events));
  sendNotifications(
    tx,
    changes.flatMap((change) => listNotifications(change, tx.now)),
  );

  for (const { appointment } of changes) {
    const audience = {
      userIds: [appointment.customerId, appointment.therapistId],
      branchId: appointment.branchId,
    };
    tx.markStale(['appointments', 'slots'], audience);
    if (appointment.courseId) tx.markStale(['courses'], audience);
  }
}

export function recordAppointmentEvent(tx: Transaction, change: AppointmentChange): void {
  recordAppointmentEvents(tx, [change]);
}
