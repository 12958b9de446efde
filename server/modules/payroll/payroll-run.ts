import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { BranchMonth, Payroll, Payslip, PayslipLine } from '@/contract/routes/payroll';
import { sumPayslipLines } from '@/contract/rules/payroll';
import type { Db, Transaction } from '@/server/db/database';
import type { Scope } from '@/server/http/scope';
import { assignCommissions } from '../finance/commissions';
import { calculatePayroll, type PayCalculation } from './calculation';
import { insertDrafts, listManualLines, saveDraftLines } from './drafts';
import { listBranchPayslips, lockPayroll } from './queries';

function toPayslipLines({ lines }: PayCalculation): PayslipLine[] {
  return lines.map((line) => ({ ...line, id: randomUUID(), label: null }));
}

async function draftMissingPayslips(
  tx: Transaction,
  period: BranchMonth,
  calculations: PayCalculation[],
): Promise<void> {
  const newDrafts = calculations
    .filter(({ payslipId }) => payslipId === null)
    .map((calculation) => ({
      employeeId: calculation.employeeId,
      isCalculated: true,
      lines: toPayslipLines(calculation),
    }));
  for (const draft of await insertDrafts(tx, period, newDrafts)) {
    const entryIds = calculations.find(
      ({ employeeId }) => employeeId === draft.employeeId,
    )?.commissionEntryIds;
    if (entryIds?.length) await assignCommissions(tx, draft.id, entryIds);
  }
}

async function recalculateDraft(tx: Transaction, draft: Payslip, calculation: PayCalculation): Promise<void> {
  saveDraftLines(tx, draft, [...toPayslipLines(calculation), ...listManualLines(draft)]);
  await assignCommissions(tx, draft.id, calculation.commissionEntryIds);
}

/** Drafts the missing payslips and recalculates the calculated drafts, keeping their hand-made lines. */
export async function runPayroll(tx: Transaction, scope: Scope, period: BranchMonth): Promise<Payslip[]> {
  lockPayroll(tx, scope, period.branchId);
  const [payslips, calculations] = await Promise.all([
    listBranchPayslips(tx, scope, period),
    calculatePayroll(tx, period),
  ]);

  for (const calculation of calculations) {
    const draft = payslips.find(({ id }) => id === calculation.payslipId);
    if (draft?.isCalculated) await recalculateDraft(tx, draft, calculation);
  }
  await draftMissingPayslips(tx, period, calculations);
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
