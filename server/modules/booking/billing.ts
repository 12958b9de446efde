import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

/** Takes the appointments off the unpaid list. The caller holds the lock of `bill.customerId`. */
export async function linkAppointmentsToBill(
  tx: Transaction,
  appointmentIds: readonly string[],
  bill: { id: string; branchId: string; customerId: string },
): Promise<void> {
  if (appointmentIds.length === 0) return;
  await tx.execute(sql`update appointments set bill_id = ${bill.id} where id = any(${appointmentIds})`);
  tx.markStale(['appointments'], { userIds: [bill.customerId], branchId: bill.branchId });
}
