import { createPhone } from '@/test/support/test-server';
import type { RouteSamples } from './route-sample';

export default {
  getHealth: { caller: 'anonymous', outsiders: 'shared' },
  waitForChanges: { caller: 'customer', outsiders: 'own_data' },
  requestCode: { caller: 'anonymous', outsiders: 'shared', buildInput: () => ({ phone: createPhone() }) },
  verifyCode: {
    caller: 'anonymous',
    outsiders: 'shared',
    async buildInput({ server }) {
      const phone = createPhone();
      await server.anonymous.call('requestCode', { phone });
      return { phone, code: server.getLastCode(phone), name: 'Đặng Mỹ Linh' };
    },
  },
  signOut: { caller: 'customer', outsiders: 'own_data' },
  getProfile: { caller: 'customer', outsiders: 'own_data' },
  updateProfile: { caller: 'customer', outsiders: 'own_data', buildInput: () => ({ name: 'Đặng Mỹ Linh' }) },
  listRoleAssignments: { caller: 'admin', outsiders: 'shared' },
  createRoleAssignment: {
    caller: 'partner',
    outsiders: 'refused',
    buildInput: ({ branchId }) => ({ phone: createPhone(), name: 'Đỗ Tường Vy', role: 'employee', branchId }),
  },
  deleteRoleAssignment: {
    caller: 'partner',
    outsiders: 'refused',
    buildInput: async ({ therapist }) => ({ id: (await therapist.call('getProfile')).roles[1].id }),
  },
  listEmployees: { caller: 'partner', outsiders: 'refused', buildInput: ({ branchId }) => ({ branchId }) },
  createEmployee: {
    caller: 'partner',
    outsiders: 'refused',
    buildInput: ({ branchId }) => ({
      phone: createPhone(),
      name: 'Đỗ Tường Vy',
      branchId,
      job: 'therapist',
      title: 'Kỹ thuật viên',
      baseSalaryVnd: 8_000_000,
      hireDate: '2027-01-04',
    }),
  },
} satisfies RouteSamples;
