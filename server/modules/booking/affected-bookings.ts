import { getLastBookableDate } from '@/contract/rules/booking-window';
import type { DatePeriod } from '@/contract/rules/leave';
import { findFreeTherapistIds, type MinuteRange } from '@/contract/rules/slots';
import { MINUTE_MS, toLocalDate } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { matchOptional, sql } from '@/server/db/sql';
import { listServiceTherapists, loadStaffCalendar, type StaffCalendar } from './calendar';
import { matchStartDates } from './queries';

export interface WorkingTimeChange {
  branchId: string;
  /** Omitted when the change concerns every therapist. */
  therapistId?: string;
  /** Omitted when the change has no end. */
  period?: DatePeriod;
  byUserId: string;
}

/** As little of an appointment as is needed to check it, since a change can concern thousands. */
export interface Booking {
  id: string;
  therapistId: string;
  serviceId: string;
  range: MinuteRange;
  needsHandover: boolean;
}

/** Other bookings are left out of the check, because a therapist's bookings never overlap. */
function canOwnTherapistServe(calendar: StaffCalendar, { therapistId, serviceId, range }: Booking): boolean {
  const therapist = listServiceTherapists(calendar, serviceId).find(({ id }) => id === therapistId);
  if (!therapist) return false;
  const [start, end] = range;
  const ownCalendar = { ...calendar, therapists: [{ ...therapist, bookings: [] }] };
  return findFreeTherapistIds(ownCalendar, start * MINUTE_MS, end - start).length > 0;
}

/**
 * The open bookings, in start order, that their therapist can no longer serve after `change`, and the flagged ones.
 * A colleague's flagged booking for any therapist counts too: the therapist may have gained the time to take it.
 */
export async function listAffectedBookings(db: Db, change: WorkingTimeChange): Promise<Booking[]> {
  const { branchId, therapistId, period } = change;
  const firstDate = period?.startDate ?? toLocalDate(db.now);
  const lastDate = period?.endDate ?? getLastBookableDate(db.now);
  const selectOpenBookings = sql`
    select id, therapist_id as "therapistId", service_id as "serviceId", needs_handover as "needsHandover",
      array[epoch_minute(start_at), epoch_minute(end_at)] as range
    from appointments a
    where branch_id = ${branchId} and status in ('pending', 'confirmed') and end_at > ${db.now}
      and ${matchStartDates(firstDate, lastDate)}`;
  const isOwnBooking = matchOptional(sql`therapist_id`, therapistId);

  const [calendar, { bookings }] = await Promise.all([
    loadStaffCalendar(db, { branchId, therapistId, firstDate, lastDate }),
    db.queryRow<{ bookings: Booking[] }>(sql`
      select coalesce(json_agg(booking), '[]') as bookings from (
        ${selectOpenBookings} and ${isOwnBooking}
        union all
        ${selectOpenBookings} and not ${isOwnBooking} and needs_handover and any_therapist) booking`),
  ]);
  return bookings
    .filter((booking) => booking.needsHandover || !canOwnTherapistServe(calendar, booking))
    .sort((first, second) => first.range[0] - second.range[0]);
}
