import { buildEntry, THIS_MONTH } from '@/test/support/finance';
import type { RouteSamples } from './route-sample';

async function buildMonthQuery(spa) {
  await spa.completeVisit();
  return { branchId: spa.branchId, month: THIS_MONTH };
}

export default {
  listFinanceEntries: { caller: 'partner', outsiders: 'refused', buildInput: buildMonthQuery },
  createFinanceEntry: { caller: 'partner', outsiders: 'refused', buildInput: buildEntry },
  reverseFinanceEntry: {
    caller: 'partner',
    outsiders: 'refused',
    buildInput: async (spa) => ({
      id: (await spa.partner.call('createFinanceEntry', buildEntry(spa))).id,
      note: 'Ghi nhầm',
    }),
  },
  getFinanceSummary: {
    caller: 'investor',
    outsiders: 'refused',
    buildInput: ({ branchId }) => ({ branchId, from: '2026-04', to: THIS_MONTH }),
  },
  listCategoryTotals: { caller: 'investor', outsiders: 'refused', buildInput: buildMonthQuery },
  listBranchTotals: { caller: 'investor', outsiders: 'own_data', buildInput: () => ({ month: THIS_MONTH }) },
  getTopSellers: { caller: 'partner', outsiders: 'refused', buildInput: buildMonthQuery },
} satisfies RouteSamples;
