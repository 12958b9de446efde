import { ACCESS } from '@/contract/access';
import type { Appointment } from '@/contract/routes/appointments';
import { findFreeTherapistIds } from '@/contract/rules/slots';
import { toLocalDate } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { matchOptional, sql } from '@/server/db/sql';
import { sendNotification } from '../notifications/send-notification';
import { listBranchUserIds } from '../people/roles';
import { isBookable, loadCalendar, lockBranchCalendar } from './calendar';
import { recordAppointmentEvent } from './events';
import { describeAppointment } from './messages';
import { matchStartDates, SELECT_APPOINTMENTS } from './queries';

interface WorkingTimeChange {
  branchId: string;
  therapistId?: string;
  firstDate?: string;
  lastDate?: string;
  byUserId: string;
}

async function findAvailableTherapistIds(tx: Transaction, appointment: Appointment): Promise<string[]> {
  const { branchId, serviceId, startAt } = appointment;
  const date = toLocalDate(startAt);
  const calendar = await loadCalendar(tx, {
    branchId,
    serviceId,
    firstDate: date,
    lastDate: date,
    moving: appointment,
  });
  return isBookable(calendar) ? findFreeTherapistIds(calendar, startAt, calendar.durationMin) : [];
}

async function assignTherapist(
  tx: Transaction,
  previous: Appointment,
  therapistId: string,
  byUserId: string,
): Promise<void> {
  await tx.execute(
    sql`update appointments set therapist_id = ${therapistId}, needs_handover = false where id = ${previous.id}`,
  );
  await recordAppointmentEvent(tx, {
    type: 'reassigned',
    appointment: { ...previous, therapistId },
    previous,
    byUserId,
  });
}

async function setNeedsHandover(
  tx: Transaction,
  appointment: Appointment,
  needsHandover: boolean,
): Promise<void> {
  if (appointment.needsHandover === needsHandover) return;
  const { id: refId, branchId, customerId } = appointment;
  await tx.execute(sql`update appointments set needs_handover = ${needsHandover} where id = ${refId}`);
  tx.markStale(['appointments'], { userIds: [customerId], branchId });
  if (!needsHandover) return;

  const texts = describeAppointment('needs_handover', appointment);
  await sendNotification(tx, { userIds: [customerId], kind: 'appointment', refId, texts });
  const deskUserIds = await listBranchUserIds(tx, branchId, ACCESS.desk);
  await sendNotification(tx, { userIds: deskUserIds, kind: 'handover', refId, texts });
}

/**
 * Call after writing any change to working time. Of the appointments that can no longer be served, those
 * booked with "any therapist" go to a free colleague and the rest are flagged for the desk.
 */
export async function handOverAppointments(
  tx: Transaction,
  change: WorkingTimeChange,
): Promise<{ reassignedCount: number; flaggedCount: number }> {
  await lockBranchCalendar(tx, change.branchId);
  const appointments = await tx.queryRows<Appointment>(sql`
    ${SELECT_APPOINTMENTS}
    where a.branch_id = ${change.branchId} and a.status in ('pending', 'confirmed') and a.end_at > ${tx.now}
      and ${matchStartDates(change.firstDate ?? toLocalDate(tx.now), change.lastDate)}
      and ${matchOptional(sql`a.therapist_id`, change.therapistId)}
    order by a.start_at, a.id
    for no key update of a`);

  const result = { reassignedCount: 0, flaggedCount: 0 };
  for (const appointment of appointments) {
    const therapistIds = await findAvailableTherapistIds(tx, appointment);
    const [colleagueId] = therapistIds;
    if (therapistIds.includes(appointment.therapistId)) {
      await setNeedsHandover(tx, appointment, false);
    } else if (appointment.anyTherapist && colleagueId) {
      await assignTherapist(tx, appointment, colleagueId, change.byUserId);
      result.reassignedCount += 1;
    } else {
      await setNeedsHandover(tx, appointment, true);
      result.flaggedCount += 1;
    }
  }
  tx.markStale(['slots'], { branchId: change.branchId });
  return result;
}
