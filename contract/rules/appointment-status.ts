import { type Booker, canCustomerChange } from './booking-window';
import { toLocalDate } from './time';

export const APPOINTMENT_STATUSES = [
  'pending',
  'confirmed',
  'in_service',
  'completed',
  'cancelled',
  'no_show',
] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export const AUTO_CONFIRM_MINUTES = 10;
export const NO_SHOW_MINUTES = 30;

/** A caller's relation to one appointment. `system` is the sweep. */
export type AppointmentActor = Booker | 'therapist' | 'system';

type TransitionTable = Record<AppointmentStatus, Partial<Record<AppointmentStatus, AppointmentActor[]>>>;

const TRANSITIONS: TransitionTable = {
  pending: {
    confirmed: ['therapist', 'desk', 'system'],
    cancelled: ['customer', 'desk', 'system'],
    no_show: ['desk', 'system'],
  },
  confirmed: {
    in_service: ['therapist', 'desk'],
    cancelled: ['customer', 'desk', 'system'],
    no_show: ['desk', 'system'],
  },
  in_service: { completed: ['therapist', 'desk'], cancelled: ['desk'] },
  no_show: { confirmed: ['desk'], cancelled: ['desk'] },
  completed: {},
  cancelled: {},
};

interface AppointmentState {
  status: AppointmentStatus;
  startAt: string;
}

type AppointmentRefusal = 'forbidden' | 'invalid_transition' | 'too_late_to_change';

/** Booked and not yet begun: the states that can be moved, cancelled or checked in. */
export function isAwaitingService(status: AppointmentStatus): boolean {
  return status === 'pending' || status === 'confirmed';
}

function isTransitionTimely(appointment: AppointmentState, status: AppointmentStatus, now: Date): boolean {
  const date = toLocalDate(appointment.startAt);
  if (status === 'in_service' || status === 'completed') return date <= toLocalDate(now);
  if (status === 'no_show') return new Date(appointment.startAt) <= now;
  if (appointment.status === 'no_show' && status === 'confirmed') return date === toLocalDate(now);
  return true;
}

/** Returns why `actors` may not move the appointment to `status`, or null when one of them may. */
export function checkAppointmentTransition(
  appointment: AppointmentState,
  status: AppointmentStatus,
  actors: readonly AppointmentActor[],
  now: Date,
): AppointmentRefusal | null {
  const isOnlyCustomer = actors.every((actor) => actor === 'customer');
  if (isOnlyCustomer && status !== 'cancelled') return 'forbidden';

  const allowedActors = TRANSITIONS[appointment.status][status];
  if (!allowedActors) return 'invalid_transition';
  const matchingActors = actors.filter((actor) => allowedActors.includes(actor));
  if (matchingActors.length === 0) return isOnlyCustomer ? 'invalid_transition' : 'forbidden';
  if (!isTransitionTimely(appointment, status, now)) return 'invalid_transition';

  const isSelfService = matchingActors.every((actor) => actor === 'customer');
  return isSelfService && !canCustomerChange(appointment.startAt, now) ? 'too_late_to_change' : null;
}

export function checkReschedule(
  appointment: AppointmentState,
  booker: Booker,
  now: Date,
): AppointmentRefusal | null {
  if (!isAwaitingService(appointment.status)) return 'invalid_transition';
  return booker === 'customer' && !canCustomerChange(appointment.startAt, now) ? 'too_late_to_change' : null;
}

export function canCheckIn(appointment: AppointmentState, now: Date): boolean {
  return isAwaitingService(appointment.status) && toLocalDate(appointment.startAt) <= toLocalDate(now);
}

export function getAppointmentActors(
  appointment: { customerId: string; therapistId: string },
  caller: { userId: string; isDesk: boolean },
): AppointmentActor[] {
  const actors: AppointmentActor[] = [];
  if (appointment.customerId === caller.userId) actors.push('customer');
  if (appointment.therapistId === caller.userId) actors.push('therapist');
  if (caller.isDesk) actors.push('desk');
  return actors;
}
