import type { Appointment } from '@/contract/routes/appointments';
import { findFreeTherapistIds, toMinuteRange } from '@/contract/rules/slots';
import { listServiceTherapists, type StaffCalendar } from './calendar';

/** A copy of `calendar` in which `appointment` takes the time of `therapistId`, or nobody's when that is null. */
function moveBooking(
  calendar: StaffCalendar,
  appointment: Appointment,
  therapistId: string | null,
): StaffCalendar {
  const range = toMinuteRange(appointment);
  const therapists = calendar.therapists.map((therapist) => {
    if (therapist.id === therapistId) return { ...therapist, bookings: [...therapist.bookings, range] };
    if (therapist.id !== appointment.therapistId) return therapist;
    return { ...therapist, bookings: therapist.bookings.filter(([start]) => start !== range[0]) };
  });
  return { ...calendar, therapists };
}

/** Decides in memory who can serve each of a branch's appointments. `calendar` covers all of their dates. */
export class SubstituteFinder {
  constructor(private calendar: StaffCalendar) {}

  /**
   * The appointment's own therapist, or else a free colleague if the customer chose nobody.
   * `absentTherapistId` previews an absence that is not stored yet.
   */
  findTherapistId(appointment: Appointment, absentTherapistId?: string): string | undefined {
    const calendar = moveBooking(this.calendar, appointment, null);
    const therapists = listServiceTherapists(calendar, appointment.serviceId).filter(
      ({ id }) => id !== absentTherapistId,
    );
    const [start, end] = toMinuteRange(appointment);
    const freeIds = findFreeTherapistIds({ ...calendar, therapists }, appointment.startAt, end - start);
    if (freeIds.includes(appointment.therapistId)) return appointment.therapistId;
    return appointment.anyTherapist ? freeIds[0] : undefined;
  }

  /** Makes later searches count `appointment` as booked with `therapistId`, a colleague of its therapist. */
  recordReassignment(appointment: Appointment, therapistId: string): void {
    this.calendar = moveBooking(this.calendar, appointment, therapistId);
  }
}
