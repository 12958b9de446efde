import { ACCESS } from '@/contract/access';
import type { HandoverCounts } from '@/contract/routes/absences';
import type { Appointment } from '@/contract/routes/appointments';
import { formatDateTime, MINUTE_MS, toLocalDate } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import {
  type NewNotification,
  sendNotification,
  sendNotifications,
} from '../notifications/send-notification';
import { listBranchUserIds } from '../people/roles';
import { type Booking, listAffectedBookings, type WorkingTimeChange } from './affected-bookings';
import { loadStaffCalendar, lockBranchCalendar } from './calendar';
import { recordAppointmentEvents } from './events';
import { describeAppointment } from './messages';
import { SELECT_APPOINTMENTS } from './queries';
import { SubstituteFinder } from './substitute-finder';
import { queueWaitlistChecks } from './waitlist-checks';

/** An appointment before and after its therapist or its flag changes. */
interface Handover {
  previous: Appointment;
  appointment: Omit<Appointment, 'therapistName'>;
}

function isReassignment({ previous, appointment }: Handover): boolean {
  return appointment.therapistId !== previous.therapistId;
}

function getBookingDate({ range: [start] }: Booking): string {
  return toLocalDate(start * MINUTE_MS);
}

/** Locks the appointments of `bookings`, which are in start order, and decides who serves each. */
async function planHandovers(tx: Transaction, branchId: string, bookings: Booking[]): Promise<Handover[]> {
  const [first, last] = [bookings[0], bookings.at(-1)];
  if (!first || !last) return [];
  const [appointments, calendar] = await Promise.all([
    tx.queryRows<Appointment>(sql`
      ${SELECT_APPOINTMENTS}
      where a.id = any(${bookings.map(({ id }) => id)}) and a.status in ('pending', 'confirmed')
      order by a.start_at, a.id
      for no key update of a`),
    loadStaffCalendar(tx, { branchId, firstDate: getBookingDate(first), lastDate: getBookingDate(last) }),
  ]);

  const substituteFinder = new SubstituteFinder(calendar);
  const handovers: Handover[] = [];
  for (const previous of appointments) {
    const freeTherapistId = substituteFinder.findTherapistId(previous);
    const therapistId = freeTherapistId ?? previous.therapistId;
    const needsHandover = freeTherapistId === undefined;
    const handover = { previous, appointment: { ...previous, therapistId, needsHandover } };
    if (isReassignment(handover)) substituteFinder.recordReassignment(previous, therapistId);
    if (isReassignment(handover) || needsHandover !== previous.needsHandover) handovers.push(handover);
  }
  return handovers;
}

function describeFlagChange({ appointment }: Handover): NewNotification {
  const userIds = [appointment.customerId];
  const texts = describeAppointment(
    appointment.needsHandover ? 'needs_handover' : 'handover_cleared',
    appointment,
  );
  return { userIds, smsUserIds: userIds, kind: 'appointment', refId: appointment.id, texts };
}

function saveHandovers(
  tx: Transaction,
  handovers: Handover[],
  { branchId, byUserId }: WorkingTimeChange,
): void {
  if (handovers.length === 0) return;
  const appointments = handovers.map(({ appointment }) => appointment);
  tx.send(sql`
    update appointments a set therapist_id = handover.therapist_id, needs_handover = handover.needs_handover
    from unnest(
      ${appointments.map(({ id }) => id)}::uuid[],
      ${appointments.map(({ therapistId }) => therapistId)}::uuid[],
      ${appointments.map(({ needsHandover }) => needsHandover)}::boolean[]) as handover (id, therapist_id, needs_handover)
    where a.id = handover.id`);

  const reassignments = handovers.filter(isReassignment);
  const flagChanges = handovers.filter((handover) => !isReassignment(handover));
  recordAppointmentEvents(
    tx,
    reassignments.map((handover) => ({ ...handover, type: 'reassigned', byUserId })),
  );
  sendNotifications(tx, flagChanges.map(describeFlagChange));
  for (const { appointment } of flagChanges)
    tx.markStale(['appointments'], { userIds: [appointment.customerId], branchId });
}

/** Sends one notification for all of `flaggedHandovers`, which are of one branch and in start order. */
async function notifyDesk(tx: Transaction, flaggedHandovers: Handover[]): Promise<void> {
  const earliest = flaggedHandovers[0]?.appointment;
  if (!earliest) return;
  const { branchId, branchName } = earliest;
  const count = flaggedHandovers.length;
  const start = formatDateTime(earliest.startAt);
  sendNotification(tx, {
    userIds: await listBranchUserIds(tx, branchId, ACCESS.desk),
    kind: 'handover',
    branchId,
    texts: {
      vi: { title: `${count} lịch hẹn cần sắp xếp lại`, body: `${branchName} · từ ${start}` },
      en: {
        title: count === 1 ? '1 appointment needs rearranging' : `${count} appointments need rearranging`,
        body: `${branchName} · from ${start}`,
      },
    },
  });
}

/**
 * Call after writing any change to working time. Of the appointments that can no longer be served, those
 * booked with "any therapist" go to a free colleague and the rest are flagged for the desk. A flagged
 * appointment that can be served again loses its flag.
 */
export async function handOverAppointments(
  tx: Transaction,
  change: WorkingTimeChange,
): Promise<HandoverCounts> {
  const { branchId } = change;
  lockBranchCalendar(tx, branchId);
  const handovers = await planHandovers(tx, branchId, await listAffectedBookings(tx, change));
  saveHandovers(tx, handovers, change);

  const flaggedHandovers = handovers.filter(({ appointment }) => appointment.needsHandover);
  await notifyDesk(tx, flaggedHandovers);
  queueWaitlistChecks(tx, branchId);
  tx.markStale(['slots', 'rota'], { branchId });
  return { reassignedCount: handovers.filter(isReassignment).length, flaggedCount: flaggedHandovers.length };
}
