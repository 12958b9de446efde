import type { RouteSamples } from './route-sample';

const month = '2027-03';
const buildPeriod = ({ branchId }) => ({ branchId, month });
const buildPayslip = ({ therapist }) => ({ employeeId: therapist.id, month, baseVnd: 8_000_000 });

async function createDraft(spa) {
  const { id, lines } = await spa.partner.call('createPayslip', buildPayslip(spa));
  return { id, lineId: lines[0].id };
}

async function createPublishedPayslip(spa) {
  const { id } = await createDraft(spa);
  await spa.partner.call('publishPayslip', { id });
  return { id };
}

const partnerOnly = { caller: 'partner', outsiders: 'refused' } as const;

export default {
  getPayroll: { ...partnerOnly, buildInput: buildPeriod },
  runPayroll: { ...partnerOnly, buildInput: buildPeriod },
  publishPayroll: { ...partnerOnly, buildInput: buildPeriod },
  createPayslip: { ...partnerOnly, buildInput: buildPayslip },
  addPayslipLine: {
    ...partnerOnly,
    buildInput: async (spa) => ({
      ...(await createDraft(spa)),
      kind: 'allowance',
      label: 'Ăn trưa',
      amountVnd: 730_000,
    }),
  },
  deletePayslipLine: { ...partnerOnly, buildInput: createDraft },
  deletePayslip: { ...partnerOnly, buildInput: createDraft },
  publishPayslip: { ...partnerOnly, buildInput: createDraft },
  reopenPayslip: {
    ...partnerOnly,
    buildInput: async (spa) => ({ ...(await createPublishedPayslip(spa)), reason: 'Thiếu tăng ca' }),
  },
  getPayslip: { caller: 'therapist', outsiders: 'refused', buildInput: createPublishedPayslip },
  listPayslipCommissions: { caller: 'therapist', outsiders: 'refused', buildInput: createPublishedPayslip },
  listMyPayslips: { caller: 'therapist', outsiders: 'own_data', buildInput: createPublishedPayslip },
} satisfies RouteSamples;
