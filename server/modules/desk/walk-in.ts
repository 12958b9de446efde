import { ApiError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { Appointment } from '@/contract/routes/appointments';
import type { Transaction } from '@/server/db/database';
import type { Scope } from '@/server/http/scope';
import { bookAppointment } from '../booking/book';
import { transitionAppointment } from '../booking/transition';

export async function startWalkIn(
  tx: Transaction,
  scope: Scope,
  input: ParsedInput<'startWalkIn'>,
): Promise<Appointment> {
  scope.requireBranch(input.branchId);
  const initiator = { actors: ['desk'], userId: scope.userId } as const;
  try {
    const pending = await bookAppointment(tx, scope, { ...input, startAt: tx.now.toISOString() });
    const confirmed = await transitionAppointment(tx, pending, 'confirmed', initiator);
    return await transitionAppointment(tx, confirmed, 'in_service', initiator);
  } catch (error) {
    // `slot_taken` asks for another time, which a walk-in does not have.
    if (error instanceof ApiError && error.code === 'slot_taken') throw new ApiError('no_free_therapist');
    throw error;
  }
}
