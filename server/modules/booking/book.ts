import type { ParsedInput } from '@/contract/routes';
import type { Appointment } from '@/contract/routes/appointments';
import { applyDiscount } from '@/contract/rules/money';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { getItem } from '../catalog/items';
import { claimCourseSession } from '../courses/visits';
import { linkCustomerToBranch } from '../people/branch-customers';
import { lockActiveUser } from '../people/users';
import { claimSlot } from './claim-slot';
import { recordAppointmentEvent } from './events';
import { SELECT_APPOINTMENTS } from './queries';

async function getServicePrice(tx: Transaction, serviceId: string, branchId: string): Promise<number> {
  const service = await getItem(tx, 'service', serviceId, branchId);
  return applyDiscount(service.priceVnd, service.discountPct);
}

export async function bookAppointment(
  tx: Transaction,
  scope: Scope,
  input: ParsedInput<'createAppointment'>,
): Promise<Appointment> {
  const { branchId, serviceId, courseId, customerId = scope.userId } = input;
  if (customerId !== scope.userId) scope.requireBranch(branchId);
  const booker = input.customerId && scope.hasBranch(branchId) ? 'desk' : 'customer';

  const [, catalogPriceVnd] = await Promise.all([
    lockActiveUser(tx, customerId),
    getServicePrice(tx, serviceId, branchId),
  ]);
  const priceVnd = courseId
    ? await claimCourseSession(tx, courseId, { ...input, customerId })
    : catalogPriceVnd;
  const slot = await claimSlot(tx, { ...input, customerId, booker });

  const insertAppointment = sql`
    insert into appointments (customer_id, branch_id, service_id, therapist_id, any_therapist,
      start_at, end_at, status, status_changed_at, note, price_vnd, course_id, created_at)
    values (${customerId}, ${branchId}, ${serviceId}, ${slot.therapistId}, ${!input.therapistId},
      ${slot.startAt}, ${slot.endAt}, 'pending', ${tx.now}, ${input.note || null}, ${priceVnd}, ${courseId}, ${tx.now})
    returning *`;
  const [appointment] = await Promise.all([
    // The CTE takes the table's name, so the shared SELECT reads the new row.
    tx.queryRow<Appointment>(sql`with appointments as (${insertAppointment}) ${SELECT_APPOINTMENTS}`),
    linkCustomerToBranch(tx, customerId, branchId),
  ]);
  recordAppointmentEvent(tx, { type: 'pending', appointment, byUserId: scope.userId });
  return appointment;
}
