import type { StaffedBranch } from './branch';
import { TODAY } from './test-server';

export const BANK_ACCOUNT = {
  bankBin: '970436',
  accountNumber: '0071000123456',
  accountName: 'CONG TY SENLAM',
};

/** The input of `createBill` for the branch's customer, paid with `cashVnd` unless `payments` is given. */
export function buildBill(spa: StaffedBranch, { cashVnd = 0, ...fields }) {
  return {
    branchId: spa.branchId,
    customerId: spa.customer.id,
    payments: [{ method: 'cash', amountVnd: cashVnd }],
    ...fields,
  };
}

export function payBill(spa: StaffedBranch, fields) {
  return spa.receptionist.call('createBill', buildBill(spa, fields));
}

/** Completes a visit of 450,000 ₫ and pays it in cash. Returns the bill. */
export async function payVisit(spa: StaffedBranch, bookingFields = {}) {
  const visit = await spa.completeVisit(spa.customer, bookingFields);
  return payBill(spa, { appointmentIds: [visit.id], cashVnd: 450_000 });
}

export function getTillDay(spa: StaffedBranch, date = TODAY) {
  return spa.receptionist.call('getTillDay', { branchId: spa.branchId, date });
}

export async function getMonthIncome(spa: StaffedBranch) {
  const month = TODAY.slice(0, 7);
  const summary = await spa.partner.call('getFinanceSummary', {
    branchId: spa.branchId,
    from: month,
    to: month,
  });
  return summary.items[0].incomeVnd;
}

export async function getCommission(spa: StaffedBranch, employee) {
  const { rows } = await spa.server.database.pool.query(
    'select coalesce(sum(amount_vnd), 0)::integer as amount_vnd from commission_entries where employee_id = $1',
    [employee.id],
  );
  return rows[0].amount_vnd;
}
