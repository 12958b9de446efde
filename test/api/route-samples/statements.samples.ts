import type { RouteSamples } from './route-sample';

const month = '2027-02';
const buildPeriod = ({ branchId }) => ({ branchId, month });
const buildRate = ({ branchId }) => ({ branchId, fromMonth: month, percent: 6 });

async function closeMonth(spa) {
  const { id } = await spa.partner.call('closeMonth', buildPeriod(spa));
  return { id, branchId: spa.branchId };
}

const adminOnly = { caller: 'admin', outsiders: 'refused' } as const;

export default {
  getFranchiseTerms: { ...adminOnly, buildInput: buildPeriod },
  setRoyaltyRate: { ...adminOnly, buildInput: buildRate },
  deleteRoyaltyRate: { ...adminOnly, buildInput: (spa) => spa.admin.call('setRoyaltyRate', buildRate(spa)) },
  setInvestorShare: {
    ...adminOnly,
    buildInput: ({ branchId, investor }) => ({ branchId, investorId: investor.id, percent: 30 }),
  },
  reopenMonth: {
    ...adminOnly,
    buildInput: async (spa) => ({ ...(await closeMonth(spa)), reason: 'Thiếu hóa đơn' }),
  },
  setRoyaltyReceived: {
    ...adminOnly,
    buildInput: async (spa) => ({ ...(await closeMonth(spa)), isReceived: true }),
  },
  getMonthClose: { caller: 'partner', outsiders: 'refused', buildInput: buildPeriod },
  closeMonth: { caller: 'partner', outsiders: 'refused', buildInput: buildPeriod },
  listInterBranchVisits: { caller: 'partner', outsiders: 'refused', buildInput: buildPeriod },
  listRoyalties: { caller: 'partner', outsiders: 'own_data', buildInput: () => ({ month }) },
  listStatements: { caller: 'investor', outsiders: 'refused', buildInput: closeMonth },
  getStatement: { caller: 'investor', outsiders: 'refused', buildInput: closeMonth },
  listMyShares: { caller: 'investor', outsiders: 'refused', buildInput: closeMonth },
} satisfies RouteSamples;
