import { createPhone } from '@/test/support/test-server';
import type { RouteSamples } from './route-sample';

const buildWalkIn = ({ branchId }) => ({ phone: createPhone(), name: 'Đặng Mỹ Linh', branchId });
const addWalkIn = async (spa) => ({
  id: (await spa.receptionist.call('createCustomer', buildWalkIn(spa))).id,
});
const buildNote = async (spa) => ({ ...(await addWalkIn(spa)), branchId: spa.branchId, text: 'Da nhạy cảm' });

export default {
  listCustomers: {
    caller: 'receptionist',
    outsiders: 'refused',
    buildInput: async (spa) => ({ branchId: (await spa.completeVisit()).branchId, q: 'thu ha' }),
  },
  createCustomer: { caller: 'receptionist', outsiders: 'refused', buildInput: buildWalkIn },
  getCustomer: { caller: 'receptionist', outsiders: 'refused', buildInput: addWalkIn },
  listCustomerPointEntries: { caller: 'receptionist', outsiders: 'refused', buildInput: addWalkIn },
  changeCustomerPhone: {
    caller: 'partner',
    outsiders: 'refused',
    buildInput: async (spa) => ({ ...(await addWalkIn(spa)), phone: createPhone() }),
  },
  createCustomerNote: { caller: 'receptionist', outsiders: 'refused', buildInput: buildNote },
  deleteCustomerNote: {
    caller: 'receptionist',
    outsiders: 'refused',
    buildInput: async (spa) => ({
      id: (await spa.receptionist.call('createCustomerNote', await buildNote(spa))).id,
    }),
  },
} satisfies RouteSamples;
