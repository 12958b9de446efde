import type { CommissionEntry, payrollRoutes, Payslip } from '@/contract/routes/payroll';
import { queryPage, toSinglePage } from '@/server/db/pagination';
import { sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { addManualLine, createManualPayslip, deleteDraft, deleteManualLine } from './drafts';
import { getPayroll, runPayroll } from './payroll-run';
import {
  getVisiblePayslip,
  listCommissionTotals,
  lockPayslip,
  matchOwnPayslips,
  SELECT_PAYSLIPS,
  selectCommissionEntries,
} from './queries';
import { publishPayroll, transitionPayslip } from './transition';

export const payrollHandlers: Handlers<typeof payrollRoutes> = {
  getPayroll: ({ db, scope, input }) => getPayroll(db, scope, input),

  runPayroll: async ({ tx, scope, input }) => toSinglePage(await runPayroll(tx, scope, input)),

  publishPayroll: async ({ tx, scope, input }) => toSinglePage(await publishPayroll(tx, scope, input)),

  createPayslip: ({ tx, scope, input }) => createManualPayslip(tx, scope, input),

  addPayslipLine: ({ tx, scope, input }) => addManualLine(tx, scope, input),

  deletePayslipLine: ({ tx, scope, input }) => deleteManualLine(tx, scope, input),

  deletePayslip: ({ tx, scope, input }) => deleteDraft(tx, scope, input.id),

  async publishPayslip({ tx, scope, input }) {
    const payslip = await lockPayslip(tx, scope, input.id);
    return transitionPayslip(tx, payslip, { status: 'published' }, scope.userId);
  },

  async reopenPayslip({ tx, scope, input }) {
    const payslip = await lockPayslip(tx, scope, input.id);
    return transitionPayslip(tx, payslip, { status: 'draft', correctionReason: input.reason }, scope.userId);
  },

  async getPayslip({ db, scope, input }) {
    const payslip = await getVisiblePayslip(db, scope, input.id);
    const commissionTotals = payslip.isCalculated ? await listCommissionTotals(db, payslip.id) : [];
    return { ...payslip, commissionTotals };
  },

  async listPayslipCommissions({ db, scope, input }) {
    const { id } = await getVisiblePayslip(db, scope, input.id);
    return queryPage<CommissionEntry>(db, selectCommissionEntries(id), {
      ...input,
      sortBy: 'at',
      order: 'desc',
    });
  },

  listMyPayslips: ({ db, scope, input }) =>
    queryPage<Payslip>(db, sql`${SELECT_PAYSLIPS} where ${matchOwnPayslips(scope)}`, {
      ...input,
      sortBy: 'month',
      order: 'desc',
    }),
};
