import { createCourse } from '@/test/support/courses';
import { createStockedShop } from '@/test/support/shop';
import { TODAY } from '@/test/support/test-server';
import { BANK_ACCOUNT, buildBill, payBill, payVisit } from '@/test/support/till';
import type { RouteSample, RouteSamples } from './route-sample';

const REFUND = { method: 'cash', reason: 'Khách không hài lòng' };

async function buildVisitBill(spa) {
  return buildBill(spa, { appointmentIds: [(await spa.completeVisit()).id], cashVnd: 450_000 });
}

const branchDaySample: RouteSample = {
  caller: 'receptionist',
  outsiders: 'refused',
  buildInput: ({ branchId }) => ({ branchId, date: TODAY }),
};

export default {
  getDayBoard: branchDaySample,
  getDeskCounts: branchDaySample,
  getTillSettings: branchDaySample,
  getTillDay: branchDaySample,
  listBills: branchDaySample,
  listUnpaidVisits: branchDaySample,
  startWalkIn: {
    caller: 'receptionist',
    outsiders: 'refused',
    async buildInput({ admin, branchId, service, customer }) {
      await admin.call('updateBranch', { id: branchId, openTime: '08:00' });
      return { branchId, serviceId: service.id, customerId: customer.id };
    },
  },
  quoteBill: { caller: 'receptionist', outsiders: 'refused', buildInput: buildVisitBill },
  createBill: { caller: 'receptionist', outsiders: 'refused', buildInput: buildVisitBill },
  getBill: {
    caller: 'customer',
    outsiders: 'refused',
    buildInput: async (spa) => ({ id: (await payVisit(spa)).id }),
  },
  listMyBills: {
    caller: 'customer',
    outsiders: 'own_data',
    buildInput: (spa) => payVisit(spa).then(() => ({})),
  },
  refundAppointment: {
    caller: 'partner',
    outsiders: 'refused',
    buildInput: async (spa) => ({ ...REFUND, id: (await payVisit(spa)).lines[0].refId, amountVnd: 50_000 }),
  },
  refundOrder: {
    caller: 'partner',
    outsiders: 'refused',
    async buildInput(spa) {
      const { lines } = (await createStockedShop(spa)).buildOrder();
      const bill = await payBill(spa, { lines, cashVnd: 200_000 });
      return { ...REFUND, id: bill.orderId, lines, restock: true };
    },
  },
  refundCourse: {
    caller: 'partner',
    outsiders: 'refused',
    buildInput: async (spa) => ({ ...REFUND, id: await createCourse(spa) }),
  },
  setBankAccount: {
    caller: 'partner',
    outsiders: 'refused',
    buildInput: ({ branchId }) => ({ branchId, ...BANK_ACCOUNT }),
  },
  createCashClose: {
    caller: 'receptionist',
    outsiders: 'refused',
    buildInput: ({ branchId }) => ({
      branchId,
      date: TODAY,
      openingCashVnd: 0,
      countedVnd: { cash: 0, transfer: 0, terminal: 0 },
    }),
  },
} satisfies RouteSamples;
