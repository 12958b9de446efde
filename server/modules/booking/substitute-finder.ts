import type { Appointment } from '@/contract/routes/appointments';
import { findFreeTherapistIds, type MinuteRange, toEpochMinute } from '@/contract/rules/slots';
import { toLocalDate } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { loadCalendar, type ServiceCalendar } from './calendar';

function toMinuteRange({ startAt, endAt }: Appointment): MinuteRange {
  return [toEpochMinute(startAt), toEpochMinute(endAt)];
}

/** A copy of `calendar` in which `appointment` takes the time of `therapistId`, or nobody's when that is null. */
function moveBooking(
  calendar: ServiceCalendar,
  appointment: Appointment,
  therapistId: string | null,
): ServiceCalendar {
  const range = toMinuteRange(appointment);
  const therapists = calendar.therapists.map((therapist) => {
    if (therapist.id === therapistId) return { ...therapist, bookings: [...therapist.bookings, range] };
    if (therapist.id !== appointment.therapistId) return therapist;
    return { ...therapist, bookings: therapist.bookings.filter(([start]) => start !== range[0]) };
  });
  return { ...calendar, therapists };
}

/** Decides in memory who can serve each of a branch's appointments. */
class SubstituteFinder {
  constructor(private readonly calendarsByServiceId: Map<string, ServiceCalendar>) {}

  /**
   * The appointment's own therapist, or else a free colleague if the customer chose nobody.
   * `absentTherapistId` previews an absence that is not stored yet.
   */
  findTherapistId(appointment: Appointment, absentTherapistId?: string): string | undefined {
    const calendar = this.calendarsByServiceId.get(appointment.serviceId);
    // `isServiceActive` is ignored: a booked service is still honoured after it leaves the catalog.
    if (!calendar?.isBranchActive) return undefined;

    const [start, end] = toMinuteRange(appointment);
    const releasedCalendar = moveBooking(calendar, appointment, null);
    const freeIds = findFreeTherapistIds(releasedCalendar, appointment.startAt, end - start).filter(
      (id) => id !== absentTherapistId,
    );
    if (freeIds.includes(appointment.therapistId)) return appointment.therapistId;
    return appointment.anyTherapist ? freeIds[0] : undefined;
  }

  /** Makes later searches count `appointment` as booked with `therapistId`, a colleague of its therapist. */
  recordReassignment(appointment: Appointment, therapistId: string): void {
    for (const [serviceId, calendar] of this.calendarsByServiceId) {
      this.calendarsByServiceId.set(serviceId, moveBooking(calendar, appointment, therapistId));
    }
  }
}

/** Reads one calendar per service. `appointments` are of one branch and in start order. */
export async function loadSubstituteFinder(db: Db, appointments: Appointment[]): Promise<SubstituteFinder> {
  const calendarsByServiceId = new Map<string, ServiceCalendar>();
  for (const first of appointments) {
    const { branchId, serviceId } = first;
    if (calendarsByServiceId.has(serviceId)) continue;
    const last = appointments.findLast((appointment) => appointment.serviceId === serviceId) ?? first;
    const dates = { firstDate: toLocalDate(first.startAt), lastDate: toLocalDate(last.startAt) };
    calendarsByServiceId.set(serviceId, await loadCalendar(db, { branchId, serviceId, ...dates }));
  }
  return new SubstituteFinder(calendarsByServiceId);
}
