import { randomUUID } from 'node:crypto';
import { ACCESS } from '@/contract/access';
import { ApiError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { Payslip, PayslipLine } from '@/contract/routes/payroll';
import { PAYSLIP_LINE_KINDS, sumPayslipLines } from '@/contract/rules/payroll';
import type { Handlers } from '../handler';
import { filterByScope, filterRecords, getRecord, insertRecord, toPage } from '../records';
import type { Store } from '../store';
import { sendNotification } from './notifications';

function toPayslipLines(input: ParsedInput<'createPayslip'>): PayslipLine[] {
  const totals = PAYSLIP_LINE_KINDS.map((kind) => ({
    kind,
    label: null,
    amountVnd: input[`${kind}Vnd`] ?? 0,
  }));
  return (input.lines ?? totals).map((line) => ({ ...line, id: randomUUID(), source: 'manual' }));
}

function listOwnPayslips(store: Store, employeeId: string): Payslip[] {
  return filterRecords(store.payslips, { employeeId, status: 'published' });
}

export const payslipHandlers: Handlers = {
  createPayslip({ store, scope, input }) {
    const { employeeId, month } = input;
    const employee = getRecord(filterByScope(store.employees, scope), employeeId);
    if (filterRecords(store.payslips, { employeeId, month }).length > 0) throw new ApiError('payslip_exists');
    const lines = toPayslipLines(input);
    return insertRecord(store.payslips, {
      ...sumPayslipLines(lines),
      lines,
      employeeId,
      employeeName: employee.name,
      employeeAvatarUrl: employee.avatarUrl,
      branchId: employee.branchId,
      branchName: employee.branchName,
      month,
      status: 'draft',
      isCalculated: false,
      correctionReason: null,
      publishedAt: null,
      createdAt: store.timestamp,
    });
  },

  publishPayslip({ store, scope, input }) {
    const payslip = getRecord(filterByScope(store.payslips, scope), input.id);
    payslip.status = 'published';
    payslip.publishedAt = store.timestamp;
    sendNotification(store, {
      userId: payslip.employeeId,
      kind: 'payslip',
      refId: payslip.id,
      title: 'New payslip',
    });
    return payslip;
  },

  getPayslip({ store, scope, input }) {
    const managedPayslips = filterByScope(store.payslips, scope.narrowTo(ACCESS.manager));
    const payslip = getRecord([...listOwnPayslips(store, scope.userId), ...managedPayslips], input.id);
    return { ...payslip, commissionTotals: [] };
  },

  listMyPayslips: ({ store, scope, input }) =>
    toPage(listOwnPayslips(store, scope.userId).toReversed(), input),
};
