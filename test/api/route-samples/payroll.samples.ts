import { buildPayslip, createDraftPayslip, createPublishedPayslip } from '@/test/support/payroll';
import type { RouteSamples } from './route-sample';

const buildPeriod = ({ branchId }) => ({ branchId, month: '2027-03' });

async function buildDraftInput(spa) {
  const { id, lines } = await createDraftPayslip(spa);
  return { id, lineId: lines.at(-1).id };
}

async function buildPublishedInput(spa) {
  return { id: (await createPublishedPayslip(spa)).id };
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
      ...(await buildDraftInput(spa)),
      kind: 'allowance',
      label: 'Ăn trưa',
      amountVnd: 730_000,
    }),
  },
  deletePayslipLine: { ...partnerOnly, buildInput: buildDraftInput },
  deletePayslip: { ...partnerOnly, buildInput: buildDraftInput },
  publishPayslip: { ...partnerOnly, buildInput: buildDraftInput },
  reopenPayslip: {
    ...partnerOnly,
    buildInput: async (spa) => ({ ...(await buildPublishedInput(spa)), reason: 'Thiếu tăng ca' }),
  },
  getPayslip: { caller: 'therapist', outsiders: 'refused', buildInput: buildPublishedInput },
  listPayslipCommissions: { caller: 'therapist', outsiders: 'refused', buildInput: buildPublishedInput },
  listMyPayslips: { caller: 'therapist', outsiders: 'own_data', buildInput: buildPublishedInput },
} satisfies RouteSamples;
