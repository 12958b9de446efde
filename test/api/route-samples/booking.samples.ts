import { TODAY, TOMORROW } from '@/test/support/test-server';
import type { RouteSamples } from './route-sample';

async function bookToday(spa) {
  const booking = spa.buildBooking({ date: TODAY, time: '14:00', therapistId: spa.therapist.id });
  return { id: (await spa.customer.call('createAppointment', booking)).id };
}

async function completeVisit(spa) {
  await spa.completeVisit();
  return {};
}

const buildAvailabilityQuery = ({ branchId, service }) => ({ branchId, serviceId: service.id });

export default {
  listSlots: {
    caller: 'customer',
    outsiders: 'shared',
    buildInput: (spa) => ({ ...buildAvailabilityQuery(spa), date: TOMORROW }),
  },
  listSlotDays: { caller: 'customer', outsiders: 'shared', buildInput: buildAvailabilityQuery },
  listTherapists: { caller: 'customer', outsiders: 'shared', buildInput: buildAvailabilityQuery },
  createAppointment: {
    caller: 'receptionist',
    outsiders: 'refused',
    buildInput: (spa) => spa.buildBooking({ customerId: spa.customer.id }),
  },
  listAppointments: {
    caller: 'receptionist',
    outsiders: 'refused',
    buildInput: async (spa) => ({ branchId: (await spa.completeVisit()).branchId }),
  },
  getAppointment: { caller: 'customer', outsiders: 'refused', buildInput: bookToday },
  listMyAppointments: { caller: 'customer', outsiders: 'own_data', buildInput: completeVisit },
  listMySchedule: { caller: 'therapist', outsiders: 'own_data', buildInput: completeVisit },
  setAppointmentStatus: {
    caller: 'therapist',
    outsiders: 'refused',
    buildInput: async (spa) => ({ ...(await bookToday(spa)), status: 'confirmed' }),
  },
  rescheduleAppointment: {
    caller: 'customer',
    outsiders: 'refused',
    buildInput: async (spa) => ({ ...(await bookToday(spa)), startAt: spa.buildBooking().startAt }),
  },
  checkInAppointment: { caller: 'receptionist', outsiders: 'refused', buildInput: bookToday },
  getMyPoints: { caller: 'customer', outsiders: 'own_data' },
  listMyPointEntries: { caller: 'customer', outsiders: 'own_data', buildInput: completeVisit },
  adjustPoints: {
    caller: 'partner',
    outsiders: 'refused',
    buildInput: ({ customer, branchId }) => ({
      id: customer.id,
      delta: 100,
      note: 'Quà sinh nhật',
      branchId,
    }),
  },
} satisfies RouteSamples;
