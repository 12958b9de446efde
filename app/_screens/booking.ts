import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { AppointmentScreen } from '../customer/appointment';
import { AppointmentsScreen } from '../customer/appointments';

export interface BookingParams {
  Appointments: { period?: 'upcoming' | 'past' } | undefined;
  Appointment: { id: string };
}

export const bookingScreens: ScreenTable<BookingParams> = {
  Appointments: { getComponent: () => AppointmentsScreen, path: 'appointments', access: ACCESS.signedIn },
  Appointment: { getComponent: () => AppointmentScreen, path: 'appointments/:id', access: ACCESS.signedIn },
};
