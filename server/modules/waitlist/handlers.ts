import { ApiError } from '@/contract/api-error';
import { MAX_WAITLIST_ENTRIES, type WaitlistEntry, type waitlistRoutes } from '@/contract/routes/waitlist';
import type { Transaction } from '@/server/db/database';
import { toSinglePage } from '@/server/db/pagination';
import { sql, toInsertValues } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { loadCalendar } from '../booking/calendar';
import { loadSlotConstraints } from '../booking/slot-finder';
import { queueWaitlistChecks } from '../booking/waitlist-checks';
import { getCourseForService } from '../courses/visits';
import { lockActiveUser } from '../people/users';
import { getBranchOutlook, getDayState, listOtherBranches } from './alternatives';
import { findFreeStartAt, matchEnded, SELECT_WAITLIST } from './entries';

async function assertBelowWaitlistLimit(tx: Transaction, customerId: string): Promise<void> {
  const { count } = await tx.queryRow<{ count: number }>(
    sql`select count(*) from waitlist_entries where customer_id = ${customerId}`,
  );
  if (count >= MAX_WAITLIST_ENTRIES)
    throw new ApiError('too_many_waitlist_entries', { limit: MAX_WAITLIST_ENTRIES });
}

export const waitlistHandlers: Handlers<typeof waitlistRoutes> = {
  async getSlotAlternatives({ db, scope, input }) {
    const constraints = await loadSlotConstraints(db, scope, input);
    // An appointment cannot move to another branch, and a desk books only at its own.
    const canChangeBranch = !input.appointmentId && constraints.booker === 'customer';
    const [outlook, otherBranches] = await Promise.all([
      getBranchOutlook(db, input, constraints),
      canChangeBranch ? listOtherBranches(db, input, constraints) : [],
    ]);
    return { ...outlook, otherBranches };
  },

  async joinWaitlist({ tx, scope: { userId: customerId }, input }) {
    const { branchId, serviceId, courseId, date } = input;
    await lockActiveUser(tx, customerId);
    const course = courseId ? await getCourseForService(tx, courseId, { customerId, serviceId }) : undefined;
    const calendar = await loadCalendar(tx, { ...input, firstDate: date, lastDate: date });
    if (getDayState(calendar, date, { booker: 'customer', course }, tx.now) !== 'full')
      throw new ApiError('day_not_full');

    // Joining the same day again replaces the entry, which may have named another therapist.
    tx.send(sql`
      delete from waitlist_entries w
      where w.customer_id = ${customerId}
        and ((w.date, w.branch_id, w.service_id) = (${date}, ${branchId}, ${serviceId}) or ${matchEnded(tx.now)})`);
    await assertBelowWaitlistLimit(tx, customerId);
    const { id } = await tx.queryRow<{ id: string }>(
      sql`insert into waitlist_entries ${toInsertValues({ ...input, customerId, createdAt: tx.now })} returning id`,
    );
    // A cancellation that commits during this transaction does not see the new entry.
    queueWaitlistChecks(tx, branchId, date);
    tx.markStale(['waitlist'], { userIds: [customerId] });
    return tx.queryRow(sql`${SELECT_WAITLIST} where w.id = ${id}`);
  },

  async listMyWaitlist({ db, scope }) {
    const entries = await db.queryRows<WaitlistEntry>(sql`
      ${SELECT_WAITLIST} where w.customer_id = ${scope.userId} and not ${matchEnded(db.now)} order by w.date, w.id`);
    const offers = entries.map(async (entry) => ({
      ...entry,
      freeStartAt: await findFreeStartAt(db, entry),
    }));
    return toSinglePage(await Promise.all(offers));
  },

  async leaveWaitlist({ tx, scope: { userId }, input }) {
    await tx.queryRow(
      sql`delete from waitlist_entries where id = ${input.id} and customer_id = ${userId} returning id`,
    );
    tx.markStale(['waitlist'], { userIds: [userId] });
    return {};
  },
};
