import { TOMORROW } from '@/test/support/test-server';
import type { RouteSamples } from './route-sample';

const buildBranchQuery = ({ branchId }) => ({ branchId });

export default {
  getDashboard: { caller: 'partner', outsiders: 'refused', buildInput: buildBranchQuery },
  listUnfinishedAppointments: {
    caller: 'partner',
    outsiders: 'refused',
    async buildInput({ customer, branchId, buildBooking }) {
      await customer.call('createAppointment', buildBooking());
      return { branchId, from: TOMORROW, to: TOMORROW };
    },
  },
  getSetupProgress: { caller: 'admin', outsiders: 'shared' },
  listBranchStock: { caller: 'investor', outsiders: 'refused', buildInput: buildBranchQuery },
  listAuditEntries: { caller: 'partner', outsiders: 'refused', buildInput: buildBranchQuery },
} satisfies RouteSamples;
