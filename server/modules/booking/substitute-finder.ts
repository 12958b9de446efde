import type { Appointment } from '@/contract/routes/appointments';
import { findFreeTherapistIds, type MinuteRange, toEpochMinute } from '@/contract/rules/slots';
import { toLocalDate } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { fromTherapists, loadCalendar, type ServiceCalendar } from './calendar';

/** Services that the same therapists perform, and so share a calendar. */
interface ServiceGroup {
  serviceIds: [string, ...string[]];
  calendar: ServiceCalendar;
}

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
  constructor(private readonly groups: ServiceGroup[]) {}

  /**
   * The appointment's own therapist, or else a free colleague if the customer chose nobody.
   * `absentTherapistId` previews an absence that is not stored yet.
   */
  findTherapistId(appointment: Appointment, absentTherapistId?: string): string | undefined {
    const calendar = this.groups.find(({ serviceIds }) =>
      serviceIds.includes(appointment.serviceId),
    )?.calendar;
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
    for (const group of this.groups) group.calendar = moveBooking(group.calendar, appointment, therapistId);
  }
}

/** Reads one calendar per group of services. `appointments` are of one branch and in start order. */
export async function loadSubstituteFinder(db: Db, appointments: Appointment[]): Promise<SubstituteFinder> {
  const [first, last] = [appointments[0], appointments.at(-1)];
  if (!first || !last) return new SubstituteFinder([]);
  const { branchId } = first;
  const bookedServiceIds = [...new Set(appointments.map(({ serviceId }) => serviceId))];
  const rows = await db.queryRows<Pick<ServiceGroup, 'serviceIds'>>(sql`
    select array_agg(service_id) as service_ids from unnest(${bookedServiceIds}::uuid[]) service_id
    group by array(select e.user_id ${fromTherapists(branchId)} and service_id = any(rota.service_ids) order by 1)`);

  const dates = { firstDate: toLocalDate(first.startAt), lastDate: toLocalDate(last.startAt) };
  const groups = rows.map(async ({ serviceIds }) => ({
    serviceIds,
    calendar: await loadCalendar(db, { branchId, serviceId: serviceIds[0], ...dates }),
  }));
  return new SubstituteFinder(await Promise.all(groups));
}
