import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { BranchMonth, Payroll, Payslip } from '@/contract/routes/payroll';
import { sumPayslipLines } from '@/contract/rules/payroll';
import type { Db, Transaction } from '@/server/db/database';
import type { Scope } from '@/server/http/scope';
import { assignCommissions } from '../finance/commissions';
import { calculatePayroll, type PayCalculation } from './calculation';
import { insertDraft, listManualLines, saveDraftLines } from './drafts';
import { listBranchPayslips, lockPayroll } from './queries';

/** Drafts the missing payslips and recalculates the calculated drafts, keeping their hand-made lines. */
export async function runPayroll(tx: Transaction, scope: Scope, period: BranchMonth): Promise<Payslip[]> {
  await lockPayroll(tx, scope, period.branchId);
  const payslips = await listBranchPayslips(tx, scope, period);

  for (const calculation of await calculatePayroll(tx, period)) {
    const { employeeId, commissionEntryIds } = calculation;
    const lines = calculation.lines.map((line) => ({ ...line, id: randomUUID(), label: null }));
    const draft = payslips.find((payslip) => payslip.id === calculation.payslipId);
    if (!draft) {
      const id = await insertDraft(tx, { ...period, employeeId, isCalculated: true, lines });
      if (commissionEntryIds.length > 0) await assignCommissions(tx, id, commissionEntryIds);
    } else if (draft.isCalculated) {
      await saveDraftLines(tx, draft, [...lines, ...listManualLines(draft)]);
      await assignCommissions(tx, draft.id, commissionEntryIds);
    }
  }
  return listBranchPayslips(tx, scope, period);
}

function isOutdated(payslip: Payslip, calculations: readonly PayCalculation[]): boolean {
  const calculation = calculations.find(({ payslipId }) => payslipId === payslip.id);
  if (!calculation || !payslip.isCalculated) return false;
  const recalculatedTotals = sumPayslipLines([...calculation.lines, ...listManualLines(payslip)]);
  return !isDeepStrictEqual(recalculatedTotals, sumPayslipLines(payslip.lines));
}

export async function getPayroll(db: Db, scope: Scope, period: BranchMonth): Promise<Payroll> {
  scope.requireBranch(period.branchId);
  const [payslips, calculations] = await Promise.all([
    listBranchPayslips(db, scope, period),
    calculatePayroll(db, period),
  ]);
  return {
    payslips,
    employeesWithoutPayslip: calculations
      .filter(({ payslipId }) => payslipId === null)
      .map(({ employeeId, employeeName }) => ({ id: employeeId, name: employeeName })),
    outdatedPayslipIds: payslips.filter((payslip) => isOutdated(payslip, calculations)).map(({ id }) => id),
  };
}
