import { setAppointmentPrice } from '@/server/modules/booking/charge';
import { lockAppointment } from '@/server/modules/booking/queries';
import type { StaffedBranch } from './branch';

/** The input of `createPayslip`: the therapist's March 2027 with a net pay of 9,160,000 ₫, unless overridden. */
export function buildPayslip(spa: StaffedBranch, fields = {}) {
  return {
    employeeId: spa.therapist.id,
    month: '2027-03',
    baseVnd: 8_000_000,
    commissionVnd: 1_500_000,
    allowanceVnd: 500_000,
    deductionVnd: 840_000,
    ...fields,
  };
}

export function createDraftPayslip(spa: StaffedBranch, fields = {}) {
  return spa.partner.call('createPayslip', buildPayslip(spa, fields));
}

export async function createPublishedPayslip(spa: StaffedBranch, fields = {}) {
  const { id } = await createDraftPayslip(spa, fields);
  return spa.partner.call('publishPayslip', { id });
}

/** Lowers a completed appointment's charge to `priceVnd`, as a refund does. */
export function reduceCharge(spa: StaffedBranch, appointmentId: string, priceVnd: number) {
  return spa.server.database.runTransaction(async (tx) =>
    setAppointmentPrice(tx, await lockAppointment(tx, appointmentId), priceVnd, spa.partner.id),
  );
}

/** The branch's finance entries of one category as `[date, amountVnd]`, latest first. */
export async function listPostings(spa: StaffedBranch, category: string) {
  const { items } = await spa.partner.call('listFinanceEntries', { branchId: spa.branchId, category });
  return items.map((entry) => [entry.date, entry.amountVnd]);
}
