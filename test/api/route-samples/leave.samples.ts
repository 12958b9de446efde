import { buildLeaveRequest, requestLeave } from '@/test/support/leave';
import type { RouteSamples } from './route-sample';

const HOLIDAY = { name: 'Quốc khánh', startDate: '2027-09-02', endDate: '2027-09-02' };

async function createPendingRequest(spa) {
  return { id: (await requestLeave(spa.therapist)).id };
}

export default {
  getMyLeaveBalance: { caller: 'therapist', outsiders: 'own_data' },
  getEmployeeLeaveBalance: {
    caller: 'partner',
    outsiders: 'refused',
    buildInput: ({ therapist }) => ({ id: therapist.id }),
  },
  listMyLeaveRequests: { caller: 'therapist', outsiders: 'own_data', buildInput: createPendingRequest },
  listLeaveRequests: {
    caller: 'partner',
    outsiders: 'refused',
    buildInput: async (spa) => ({ branchId: (await requestLeave(spa.therapist)).branchId }),
  },
  getLeaveRequest: { caller: 'therapist', outsiders: 'refused', buildInput: createPendingRequest },
  getLeaveImpact: { caller: 'partner', outsiders: 'refused', buildInput: createPendingRequest },
  createLeaveRequest: { caller: 'therapist', outsiders: 'own_data', buildInput: () => buildLeaveRequest() },
  setLeaveRequestStatus: {
    caller: 'partner',
    outsiders: 'refused',
    buildInput: async (spa) => ({ ...(await createPendingRequest(spa)), status: 'approved' }),
  },
  listHolidays: { caller: 'therapist', outsiders: 'shared' },
  createHolidays: { caller: 'admin', outsiders: 'shared', buildInput: () => HOLIDAY },
  deleteHoliday: {
    caller: 'admin',
    outsiders: 'shared',
    buildInput: async ({ admin }) => ({ id: (await admin.call('createHolidays', HOLIDAY)).items[0].id }),
  },
} satisfies RouteSamples;
