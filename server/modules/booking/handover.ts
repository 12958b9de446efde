import { ACCESS } from '@/contract/access';
import type { HandoverCounts } from '@/contract/routes/absences';
import type { Appointment } from '@/contract/routes/appointments';
import type { DatePeriod } from '@/contract/rules/leave';
import { formatDateTime, toLocalDate } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { matchOptional, sql } from '@/server/db/sql';
import { sendNotification } from '../notifications/send-notification';
import { listBranchUserIds } from '../people/roles';
import { lockBranchCalendar } from './calendar';
import { recordAppointmentEvent } from './events';
import { describeAppointment } from './messages';
import { getAppointment, matchStartDates, SELECT_APPOINTMENTS } from './queries';
import { loadSubstituteFinder } from './substitute-finder';
import { queueWaitlistChecks } from './waitlist-checks';

interface WorkingTimeChange {
  branchId: string;
  /** Omitted when the change concerns every therapist. */
  therapistId?: string;
  /** Omitted when the change has no end. */
  period?: DatePeriod;
  byUserId: string;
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
  const appointment = await getAppointment(tx, previous.id);
  await recordAppointmentEvent(tx, { type: 'reassigned', appointment, previous, byUserId });
}

async function setNeedsHandover(
  tx: Transaction,
  appointment: Appointment,
  needsHandover: boolean,
): Promise<void> {
  const { id: refId, branchId, customerId } = appointment;
  await tx.execute(sql`update appointments set needs_handover = ${needsHandover} where id = ${refId}`);
  const texts = describeAppointment(needsHandover ? 'needs_handover' : 'handover_cleared', appointment);
  await sendNotification(tx, {
    userIds: [customerId],
    smsUserIds: [customerId],
    kind: 'appointment',
    refId,
    texts,
  });
  tx.markStale(['appointments'], { userIds: [customerId], branchId });
}

/** Sends one notification for all of `flaggedAppointments`, which are of one branch and in start order. */
async function notifyDesk(tx: Transaction, flaggedAppointments: Appointment[]): Promise<void> {
  const [earliest] = flaggedAppointments;
  if (!earliest) return;
  const { branchId, branchName } = earliest;
  const count = flaggedAppointments.length;
  const start = formatDateTime(earliest.startAt);
  await sendNotification(tx, {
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

/** Includes colleagues' flagged appointments, which the therapist may be able to take once time is given back. */
function lockAffectedAppointments(
  tx: Transaction,
  { branchId, therapistId, period }: WorkingTimeChange,
): Promise<Appointment[]> {
  return tx.queryRows(sql`
    ${SELECT_APPOINTMENTS}
    where a.branch_id = ${branchId} and a.status in ('pending', 'confirmed') and a.end_at > ${tx.now}
      and ${matchStartDates(period?.startDate ?? toLocalDate(tx.now), period?.endDate)}
      and (${matchOptional(sql`a.therapist_id`, therapistId)} or a.needs_handover)
    order by a.start_at, a.id
    for no key update of a`);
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
  await lockBranchCalendar(tx, change.branchId);
  const appointments = await lockAffectedAppointments(tx, change);
  const substituteFinder = await loadSubstituteFinder(tx, appointments);
  const flaggedAppointments: Appointment[] = [];
  const clearedAppointments: Appointment[] = [];
  let reassignedCount = 0;

  for (const appointment of appointments) {
    const therapistId = substituteFinder.findTherapistId(appointment);
    const needsHandover = therapistId === undefined;
    if (therapistId && therapistId !== appointment.therapistId) {
      await assignTherapist(tx, appointment, therapistId, change.byUserId);
      substituteFinder.recordReassignment(appointment, therapistId);
      reassignedCount += 1;
    } else if (needsHandover !== appointment.needsHandover) {
      (needsHandover ? flaggedAppointments : clearedAppointments).push(appointment);
    }
  }
  // Issued together, so that the statements are pipelined while the calendar is locked.
  await Promise.all([
    ...flaggedAppointments.map((appointment) => setNeedsHandover(tx, appointment, true)),
    ...clearedAppointments.map((appointment) => setNeedsHandover(tx, appointment, false)),
  ]);
  await notifyDesk(tx, flaggedAppointments);
  await queueWaitlistChecks(tx, change.branchId);
  tx.markStale(['slots', 'rota'], { branchId: change.branchId });
  return { reassignedCount, flaggedCount: flaggedAppointments.length };
}
