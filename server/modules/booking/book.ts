import type { ParsedInput } from '@/contract/routes';
import type { Appointment } from '@/contract/routes/appointments';
import type { Service } from '@/contract/routes/catalog';
import { applyDiscount } from '@/contract/rules/money';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { selectItems } from '../catalog/items';
import { claimCourseSession } from '../courses/visits';
import { linkCustomerToBranch } from '../people/branch-customers';
import { lockActiveUser } from '../people/users';
import { type ClaimedSlot, claimSlot, type SlotRequest } from './claim-slot';
import { recordAppointmentEvent } from './events';
import { SELECT_APPOINTMENTS } from './queries';

async function getServicePrice(tx: Transaction, serviceId: string, branchId: string): Promise<number> {
  const { priceVnd, discountPct } = await tx.queryRow<Pick<Service, 'priceVnd' | 'discountPct'>>(sql`
    select price_vnd, discount_pct from (${selectItems('service', branchId, tx.now)}) service
    where id = ${serviceId}`);
  return applyDiscount(priceVnd, discountPct);
}

/** Locks the customer, then claims the slot and prices it. */
async function claimVisit(
  tx: Transaction,
  request: SlotRequest,
): Promise<ClaimedSlot & { priceVnd: number }> {
  const { customerId, branchId, serviceId, courseId } = request;
  if (courseId) {
    // In sequence, so that the course's refusal comes before the slot's.
    await lockActiveUser(tx, customerId);
    const priceVnd = await claimCourseSession(tx, courseId, request);
    return { ...(await claimSlot(tx, request)), priceVnd };
  }
  const [, priceVnd, slot] = await Promise.all([
    lockActiveUser(tx, customerId),
    getServicePrice(tx, serviceId, branchId),
    claimSlot(tx, request),
  ]);
  return { ...slot, priceVnd };
}

export async function bookAppointment(
  tx: Transaction,
  scope: Scope,
  input: ParsedInput<'createAppointment'>,
): Promise<Appointment> {
  const { branchId, serviceId, courseId, customerId = scope.userId } = input;
  if (customerId !== scope.userId) scope.requireBranch(branchId);
  const booker = input.customerId && scope.hasBranch(branchId) ? 'desk' : 'customer';

  const { priceVnd, ...slot } = await claimVisit(tx, { ...input, customerId, booker });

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
