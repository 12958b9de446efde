import type { slotsRoutes } from '@/contract/routes/slots';
import { toSinglePage } from '@/server/db/pagination';
import { sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { fromTherapists } from './calendar';
import { listSlotDays } from './slot-days';
import { loadSlotConstraints, loadSlotFinder } from './slot-finder';

export const slotHandlers: Handlers<typeof slotsRoutes> = {
  async listSlots({ db, scope, input }) {
    const constraints = await loadSlotConstraints(db, scope, input);
    const findSlots = await loadSlotFinder(
      db,
      { ...input, firstDate: input.date, lastDate: input.date },
      constraints,
    );
    return toSinglePage(findSlots(input.date).map((startAt) => ({ startAt: startAt.toISOString() })));
  },

  async listSlotDays({ db, scope, input }) {
    return toSinglePage(await listSlotDays(db, input, await loadSlotConstraints(db, scope, input)));
  },

  async listTherapists({ db, input }) {
    const therapists = await db.queryRows<{ id: string; name: string; title: string }>(sql`
      select e.user_id as id, (select name from users where id = e.user_id), e.title
      ${fromTherapists(input.branchId, input.serviceId)}
      order by name`);
    return toSinglePage(therapists);
  },
};
