import { ACCESS } from '@/contract/access';
import { ApiError } from '@/contract/api-error';
import type { Appointment } from '@/contract/routes/appointments';
import {
  canCheckIn,
  checkAppointmentTransition,
  checkReschedule,
  getAppointmentActors,
  isAwaitingService,
} from '@/contract/rules/appointment-status';
import { assertBookingLimit } from '@/contract/rules/booking-limit';
import {
  BOOKING_LEAD_MINUTES,
  BOOKING_WINDOW_DAYS,
  type Booker,
  checkStartTime,
} from '@/contract/rules/booking-window';
import { findFreeTherapistIds } from '@/contract/rules/slots';
import { addMinutes, toLocalDate } from '@/contract/rules/time';
import type { Scope } from '@/server/http/scope';
import type { HandlerContext, Handlers } from '../handler';
import { filterByScope, filterRecords, getRecord, insertRecord, toPage } from '../records';
import type { Store } from '../store';
import { postIncome } from './finance';
import { earnPoints } from './points';
import { buildCalendar } from './slots';

interface SlotRequest extends Pick<Appointment, 'branchId' | 'serviceId' | 'startAt'> {
  therapistId?: string | null;
  /** The appointment being moved, whose own time counts as free. */
  appointmentId?: string;
}

function claimSlot(store: Store, request: SlotRequest, booker: Booker) {
  const calendar = buildCalendar(store, { ...request, therapistId: request.therapistId ?? undefined });
  const startAt = new Date(request.startAt);
  const refusal = checkStartTime({ startAt, openTime: calendar.openTime, booker, now: store.now });
  if (refusal)
    throw new ApiError(refusal, { leadMinutes: BOOKING_LEAD_MINUTES, windowDays: BOOKING_WINDOW_DAYS });

  const { durationMin } = getRecord(store.services, request.serviceId);
  const [therapistId] = findFreeTherapistIds(calendar, startAt, durationMin);
  if (!therapistId) throw new ApiError('slot_taken');
  return {
    therapistId,
    therapistName: getRecord(store.users, therapistId).name,
    anyTherapist: !request.therapistId,
    startAt: startAt.toISOString(),
    endAt: addMinutes(startAt, durationMin).toISOString(),
  };
}

function assertBelowBookingLimit(store: Store, customerId: string): void {
  const futureAppointments = filterRecords(store.appointments, { customerId }).filter(
    ({ status, startAt }) => isAwaitingService(status) && startAt > store.timestamp,
  );
  assertBookingLimit(futureAppointments.length);
}

function getActors(scope: Scope, appointment: Appointment) {
  const isDesk = scope.narrowTo(ACCESS.desk).hasBranch(appointment.branchId);
  return getAppointmentActors(appointment, { userId: scope.userId, isDesk });
}

function getVisibleAppointment({ store, scope, input }: HandlerContext<{ id: string }>) {
  return getRecord(store.appointments, input.id, (appointment) => getActors(scope, appointment).length > 0);
}

export function isUnfinished({ status }: Appointment): boolean {
  return isAwaitingService(status) || status === 'in_service';
}

function sortByStart(appointments: Appointment[]): Appointment[] {
  return appointments.toSorted((first, second) => first.startAt.localeCompare(second.startAt));
}

/** The appointments at the caller's branches from `from` to `to`, both included, earliest first. */
export function listBranchAppointments(
  store: Store,
  scope: Scope,
  { branchId, from, to }: { branchId?: string; from?: string; to?: string },
): Appointment[] {
  return sortByStart(filterByScope(store.appointments, scope, branchId)).filter(({ startAt }) => {
    const date = toLocalDate(startAt);
    return (!from || from <= date) && (!to || date <= to);
  });
}

export const appointmentHandlers: Handlers = {
  createAppointment({ store, scope, input }) {
    if (input.customerId) scope.requireBranch(input.branchId);
    const customer = getRecord(store.users, input.customerId ?? scope.userId);
    const branch = getRecord(store.branches, input.branchId);
    const service = getRecord(store.services, input.serviceId);
    assertBelowBookingLimit(store, customer.id);
    return insertRecord(store.appointments, {
      ...claimSlot(store, input, input.customerId ? 'desk' : 'customer'),
      customerId: customer.id,
      customerName: customer.name,
      branchId: branch.id,
      branchName: branch.name,
      branchAddress: branch.addressText,
      branchPhone: branch.phone,
      serviceId: service.id,
      serviceName: service.name,
      serviceCategory: service.category,
      priceVnd: service.priceVnd,
      status: 'pending',
      note: input.note || null,
      courseId: null,
      needsHandover: false,
      checkedInAt: null,
      createdAt: store.timestamp,
      history: [{ type: 'pending', at: store.timestamp }],
    });
  },

  rescheduleAppointment(context) {
    const { store, scope, input } = context;
    const appointment = getVisibleAppointment(context);
    const booker = scope.hasBranch(appointment.branchId) ? 'desk' : 'customer';
    const refusal = checkReschedule(appointment, booker, store.now);
    if (refusal) throw new ApiError(refusal);
    const slot = claimSlot(store, { ...appointment, ...input, appointmentId: appointment.id }, booker);
    appointment.history.push({ type: 'moved', at: store.timestamp });
    return Object.assign(appointment, slot);
  },

  setAppointmentStatus(context) {
    const { store, scope, input } = context;
    const appointment = getVisibleAppointment(context);
    const refusal = checkAppointmentTransition(
      appointment,
      input.status,
      getActors(scope, appointment),
      store.now,
    );
    if (refusal) throw new ApiError(refusal);
    appointment.status = input.status;
    appointment.history.push({ type: input.status, at: store.timestamp });
    if (input.status === 'completed') {
      earnPoints(store, 'service', appointment, appointment.priceVnd);
      postIncome(store, 'appointment', appointment, appointment.priceVnd);
    }
    return appointment;
  },

  checkInAppointment(context) {
    const { store, scope } = context;
    const appointment = getVisibleAppointment(context);
    scope.requireBranch(appointment.branchId);
    if (!canCheckIn(appointment, store.now)) throw new ApiError('invalid_transition');
    appointment.checkedInAt = store.timestamp;
    appointment.history.push({ type: 'checked_in', at: store.timestamp });
    return appointment;
  },

  getAppointment: getVisibleAppointment,

  listAppointments({ store, scope, input }) {
    const { customerId, status, order } = input;
    const appointments = filterRecords(listBranchAppointments(store, scope, input), { customerId, status });
    return toPage(order === 'asc' ? appointments : appointments.toReversed(), input);
  },

  listMyAppointments({ store, scope, input }) {
    const criteria = { customerId: scope.userId, status: input.status };
    const appointments = sortByStart(filterRecords(store.appointments, criteria));
    const upcoming = appointments.filter(isUnfinished).filter(({ endAt }) => endAt > store.timestamp);
    if (input.period === 'upcoming') return toPage(upcoming, input);
    const past = appointments.filter((appointment) => !upcoming.includes(appointment));
    return toPage((input.period === 'past' ? past : appointments).toReversed(), input);
  },

  listMySchedule({ store, scope, input }) {
    const appointments = listBranchAppointments(store, scope, {
      from: input.from ?? toLocalDate(store.now),
      to: input.to,
    }).filter(({ therapistId, status }) => therapistId === scope.userId && status !== 'cancelled');
    return toPage(appointments, input);
  },
};
