import type { AvailabilityQuery } from '@/contract/routes/slots';
import { getEarliestStart, getLastBookableDate } from '@/contract/rules/booking-window';
import { getLeaveRange } from '@/contract/rules/leave';
import { type BranchCalendar, listFreeSlots, type MinuteRange, toEpochMinute } from '@/contract/rules/slots';
import { type Instant, listDates, toLocalDate } from '@/contract/rules/time';
import type { Handlers } from '../handler';
import { filterRecords, getRecord, toSinglePage } from '../records';
import type { Store } from '../store';

function toMinuteRange({ startAt, endAt }: { startAt: Instant; endAt: Instant }): MinuteRange {
  return [toEpochMinute(startAt), toEpochMinute(endAt)];
}

/** Every therapist performs every service and works all opening hours. */
export function buildCalendar(
  store: Store,
  { branchId, therapistId, appointmentId }: AvailabilityQuery,
): BranchCalendar {
  const { openTime, closeTime } = getRecord(store.branches, branchId);
  const employees = filterRecords(store.employees, { branchId, job: 'therapist', id: therapistId });
  const therapists = employees.map(({ id, hireDate }) => ({
    id,
    hireDate,
    shifts: null,
    bookings: filterRecords(store.appointments, { therapistId: id })
      .filter((appointment) => appointment.status !== 'cancelled' && appointment.id !== appointmentId)
      .map(toMinuteRange),
    absences: filterRecords(store.leaveRequests, { employeeId: id, status: 'approved' })
      .map(getLeaveRange)
      .map(toMinuteRange),
  }));
  return { openTime, closeTime, closures: [], therapists };
}

function listBookableDates(store: Store): string[] {
  return listDates(toLocalDate(store.now), getLastBookableDate(store.now));
}

function findSlots(store: Store, query: AvailabilityQuery, date: string): Date[] {
  return listFreeSlots(buildCalendar(store, query), {
    date,
    durationMin: getRecord(store.services, query.serviceId).durationMin,
    earliestStart: getEarliestStart(store.now, query.booker ?? 'customer'),
  });
}

export const slotHandlers: Handlers = {
  listSlots({ store, input }) {
    const slots = listBookableDates(store).includes(input.date) ? findSlots(store, input, input.date) : [];
    return toSinglePage(slots.map((startAt) => ({ startAt: startAt.toISOString() })));
  },

  listSlotDays: ({ store, input }) =>
    toSinglePage(
      listBookableDates(store).map((date) => ({
        date,
        hasFreeSlot: findSlots(store, input, date).length > 0,
      })),
    ),

  listTherapists: ({ store, input }) =>
    toSinglePage(filterRecords(store.employees, { branchId: input.branchId, job: 'therapist' })),
};
