import { ApiError } from '@/contract/api-error';
import type { Appointment } from '@/contract/routes/appointments';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { settleCommission } from '../finance/commissions';
import { postFinanceEntry } from '../finance/ledger';
import { settleEarnedPoints } from '../points/ledger';

/** Moves income, points and commission together as a completed appointment's charge changes. */
export async function settleCharge(
  tx: Transaction,
  appointment: Appointment,
  charge: { previousVnd: number; currentVnd: number },
  byUserId: string | null,
): Promise<void> {
  const amountVnd = charge.currentVnd - charge.previousVnd;
  if (amountVnd === 0) return;
  const { id, customerId, branchId } = appointment;
  const source = { branchId, sourceType: 'appointment', sourceId: id } as const;

  await Promise.all([
    settleEarnedPoints(
      tx,
      { customerId, branchId, reason: 'service', refId: id, note: appointment.serviceName },
      charge,
    ),
    settleCommission(tx, { ...source, employeeId: appointment.therapistId }, charge),
    postFinanceEntry(tx, { ...source, kind: 'income', category: 'service', amountVnd, byUserId }),
  ]);
}

/** For a discount or a refund; a course visit takes neither. `appointment` comes from `lockAppointment`. */
export async function setAppointmentPrice(
  tx: Transaction,
  appointment: Appointment,
  priceVnd: number,
  byUserId: string,
): Promise<void> {
  if (appointment.courseId) throw new ApiError('invalid_transition');
  tx.send(sql`update appointments set price_vnd = ${priceVnd} where id = ${appointment.id}`);
  if (appointment.status === 'completed') {
    await settleCharge(
      tx,
      appointment,
      { previousVnd: appointment.priceVnd, currentVnd: priceVnd },
      byUserId,
    );
  }
  tx.markStale(['appointments'], { userIds: [appointment.customerId], branchId: appointment.branchId });
}
