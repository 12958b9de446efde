import { ApiError } from '@/contract/api-error';
import type { Appointment } from '@/contract/routes/appointments';
import { assertBookingLimit } from '@/contract/rules/booking-limit';
import {
  type Booker,
  BOOKING_LEAD_MINUTES,
  BOOKING_WINDOW_DAYS,
  checkStartTime,
} from '@/contract/rules/booking-window';
import { findFreeTherapistIds, toEpochMinute } from '@/contract/rules/slots';
import { addMinutes, MINUTE_MS, toEpochMs, toLocalDate } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { isBookable, loadCalendar, lockBranchDays } from './calendar';

export interface SlotRequest {
  customerId: string;
  branchId: string;
  serviceId: string;
  /** Null or omitted for any therapist. */
  therapistId?: string | null;
  startAt: string;
  courseId?: string | null;
  booker: Booker;
  moving?: Appointment;
}

export interface ClaimedSlot {
  therapistId: string;
  startAt: Date;
  endAt: Date;
}

async function countFutureAppointments(
  tx: Transaction,
  customerId: string,
  movingId?: string,
): Promise<number> {
  const { count } = await tx.queryRow<{ count: number }>(sql`
    select count(*) from appointments
    where customer_id = ${customerId} and start_at > ${tx.now} and status in ('pending', 'confirmed')
      and id is distinct from ${movingId}`);
  return count;
}

/**
 * Applies every booking rule to a new or moved appointment and picks its therapist. The caller holds the
 * customer's lock. The branch-day stays locked, so the slot is the caller's until the transaction ends.
 */
export async function claimSlot(tx: Transaction, request: SlotRequest): Promise<ClaimedSlot> {
  const { booker, moving } = request;
  // The desk's "now" carries seconds, and the calendar works in whole minutes.
  const startAt = new Date(booker === 'desk' ? toEpochMinute(request.startAt) * MINUTE_MS : request.startAt);
  const date = toLocalDate(startAt);

  lockBranchDays(tx, request.branchId, moving ? [date, toLocalDate(moving.startAt)] : [date]);
  const [calendar, futureCount] = await Promise.all([
    loadCalendar(tx, { ...request, firstDate: date, lastDate: date }),
    countFutureAppointments(tx, request.customerId, moving?.id),
  ]);
  if (!isBookable(calendar)) throw new ApiError('not_bookable');

  const isTimeUnchanged = moving !== undefined && toEpochMs(moving.startAt) === startAt.getTime();
  const refusal = isTimeUnchanged
    ? null
    : checkStartTime({ startAt, openTime: calendar.openTime, booker, now: tx.now });
  if (refusal)
    throw new ApiError(refusal, { leadMinutes: BOOKING_LEAD_MINUTES, windowDays: BOOKING_WINDOW_DAYS });
  if (startAt > tx.now) assertBookingLimit(futureCount);

  const [therapistId] = findFreeTherapistIds(calendar, startAt, calendar.durationMin);
  if (!therapistId) throw new ApiError('slot_taken');
  return { therapistId, startAt, endAt: addMinutes(startAt, calendar.durationMin) };
}
