import type { AvailabilityQuery, slotsRoutes } from '@/contract/routes/slots';
import { isAwaitingService } from '@/contract/rules/appointment-status';
import { getEarliestStart, getLastBookableDate } from '@/contract/rules/booking-window';
import { listFreeSlots } from '@/contract/rules/slots';
import { listDates, toLocalDate } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { toSinglePage } from '@/server/db/pagination';
import { sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import type { Scope } from '@/server/http/scope';
import { fromTherapists, isBookable, loadCalendar } from './calendar';
import { getVisibleAppointment } from './queries';

type SlotFinder = (date: string, limit?: number) => Date[];

async function loadSlotFinder(
  db: Db,
  scope: Scope,
  query: AvailabilityQuery & { firstDate: string; lastDate: string },
): Promise<SlotFinder> {
  const { appointmentId, booker = 'customer' } = query;
  if (booker === 'desk') scope.requireBranch(query.branchId);
  const appointment = appointmentId ? await getVisibleAppointment(db, scope, appointmentId) : undefined;
  const moving = appointment && isAwaitingService(appointment.status) ? appointment : undefined;

  const calendar = await loadCalendar(db, { ...query, moving });
  const earliestStart = getEarliestStart(db.now, booker);
  const lastBookableDate = getLastBookableDate(db.now);
  return (date, limit) =>
    isBookable(calendar) && date <= lastBookableDate
      ? listFreeSlots(calendar, { date, limit, earliestStart, durationMin: calendar.durationMin })
      : [];
}

export const slotHandlers: Handlers<typeof slotsRoutes> = {
  async listSlots({ db, scope, input }) {
    const findSlots = await loadSlotFinder(db, scope, {
      ...input,
      firstDate: input.date,
      lastDate: input.date,
    });
    return toSinglePage(findSlots(input.date).map((startAt) => ({ startAt: startAt.toISOString() })));
  },

  async listSlotDays({ db, scope, input }) {
    const firstDate = toLocalDate(db.now);
    const lastDate = getLastBookableDate(db.now);
    const findSlots = await loadSlotFinder(db, scope, { ...input, firstDate, lastDate });
    return toSinglePage(
      listDates(firstDate, lastDate).map((date) => ({ date, hasFreeSlot: findSlots(date, 1).length > 0 })),
    );
  },

  async listTherapists({ db, input }) {
    const therapists = await db.queryRows<{ id: string; name: string; title: string }>(sql`
      select e.user_id as id, (select name from users where id = e.user_id), e.title
      ${fromTherapists(input.branchId, input.serviceId)}
      order by name`);
    return toSinglePage(therapists);
  },
};
