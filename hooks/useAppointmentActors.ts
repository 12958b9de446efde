import { ACCESS } from '@/contract/access';
import type { Appointment } from '@/contract/routes/appointments';
import { type AppointmentActor, getAppointmentActors } from '@/contract/rules/appointment-status';
import { useAccess } from './useAccess';

/** What the signed-in user is to this appointment: its customer, its therapist, its branch's desk. */
export function useAppointmentActors(appointment: Appointment): AppointmentActor[] {
  const { userId, hasAccess } = useAccess();
  return getAppointmentActors(appointment, { userId, isDesk: hasAccess(ACCESS.desk, appointment.branchId) });
}
