import { TOMORROW } from '@/test/support/test-server';
import type { RouteSamples } from './route-sample';

const PERIOD = { startDate: TOMORROW, endDate: TOMORROW };

const buildAbsence = ({ therapist }) => ({ employeeId: therapist.id, reason: 'sick', ...PERIOD });
const buildClosure = ({ branchId }) => ({ branchId, name: 'Sửa chữa', ...PERIOD });
const buildTherapistInput = ({ therapist }) => ({ id: therapist.id });

async function closeBookedDay(spa) {
  await spa.customer.call('createAppointment', spa.buildBooking());
  const { id, branchId } = await spa.partner.call('createClosure', buildClosure(spa));
  return { id, branchId };
}

export default {
  listRotas: { caller: 'receptionist', outsiders: 'refused', buildInput: ({ branchId }) => ({ branchId }) },
  getRota: { caller: 'receptionist', outsiders: 'refused', buildInput: buildTherapistInput },
  updateRota: {
    caller: 'receptionist',
    outsiders: 'refused',
    buildInput: ({ therapist, service }) => ({
      id: therapist.id,
      workingDays: null,
      serviceIds: [service.id],
    }),
  },
  createAbsence: { caller: 'receptionist', outsiders: 'refused', buildInput: buildAbsence },
  deleteAbsence: {
    caller: 'receptionist',
    outsiders: 'refused',
    buildInput: async (spa) => ({ id: (await spa.partner.call('createAbsence', buildAbsence(spa))).id }),
  },
  listClosures: { caller: 'partner', outsiders: 'refused', buildInput: closeBookedDay },
  createClosure: { caller: 'partner', outsiders: 'refused', buildInput: buildClosure },
  deleteClosure: { caller: 'partner', outsiders: 'refused', buildInput: closeBookedDay },
  listHandovers: { caller: 'receptionist', outsiders: 'refused', buildInput: closeBookedDay },
  getEmployee: { caller: 'partner', outsiders: 'refused', buildInput: buildTherapistInput },
  updateEmployee: {
    caller: 'partner',
    outsiders: 'refused',
    buildInput: ({ therapist }) => ({ id: therapist.id, baseSalaryVnd: 9_000_000 }),
  },
  endEmployment: { caller: 'partner', outsiders: 'refused', buildInput: buildTherapistInput },
} satisfies RouteSamples;
