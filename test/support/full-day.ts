import type { StaffedBranch } from './branch';
import { TOMORROW } from './test-server';

/** Books every therapist from opening to closing. Returns the appointments, in the order of `spa.therapists`. */
export async function fillDay(spa: StaffedBranch, date = TOMORROW) {
  const allDayService = await spa.createService({
    name: 'Chăm sóc trọn ngày',
    durationMin: 720,
    leading: false,
  });
  const customer = await spa.server.createUser({ name: 'Đỗ Mai Chi' });
  return Promise.all(
    spa.therapists.map((therapist) =>
      customer.call(
        'createAppointment',
        spa.buildBooking({ date, time: '09:00', serviceId: allDayService.id, therapistId: therapist.id }),
      ),
    ),
  );
}
