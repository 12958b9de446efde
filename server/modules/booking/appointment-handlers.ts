import { ACCESS } from '@/contract/access';
import type { Appointment, AppointmentEvent, appointmentsRoutes } from '@/contract/routes/appointments';
import { getAppointmentActors } from '@/contract/rules/appointment-status';
import { toLocalDate } from '@/contract/rules/time';
import { queryPage } from '@/server/db/pagination';
import { empty, matchOptional, sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { bookAppointment } from './book';
import { getVisibleAppointment, lockAppointment, matchStartDates, SELECT_APPOINTMENTS } from './queries';
import { rescheduleAppointment } from './reschedule';
import { checkInAppointment, transitionAppointment } from './transition';

export const appointmentHandlers: Handlers<typeof appointmentsRoutes> = {
  createAppointment: ({ tx, scope, input }) => bookAppointment(tx, scope, input),

  rescheduleAppointment: ({ tx, scope, input }) => rescheduleAppointment(tx, scope, input),

  async setAppointmentStatus({ tx, scope, input }) {
    const { userId } = scope;
    const { id, branchId } = await getVisibleAppointment(tx, scope, input.id);
    const appointment = await lockAppointment(tx, id);
    const actors = getAppointmentActors(appointment, {
      userId,
      isDesk: scope.narrowTo(ACCESS.desk).hasBranch(branchId),
    });
    return transitionAppointment(tx, appointment, input.status, { actors, userId });
  },

  async checkInAppointment({ tx, scope, input }) {
    const { id, branchId } = await getVisibleAppointment(tx, scope, input.id);
    scope.requireBranch(branchId);
    return checkInAppointment(tx, await lockAppointment(tx, id), scope.userId);
  },

  async getAppointment({ db, scope, input }) {
    const appointment = await getVisibleAppointment(db, scope, input.id);
    const history = await db.queryRows<AppointmentEvent>(sql`
      select type, at from appointment_events where appointment_id = ${appointment.id} order by id`);
    return { ...appointment, history };
  },

  listAppointments({ db, scope, input }) {
    const query = sql`
      ${SELECT_APPOINTMENTS}
      where ${scope.matchBranch(sql`a.branch_id`, input.branchId)} and ${matchStartDates(input.from, input.to)}
        and ${matchOptional(sql`a.customer_id`, input.customerId)} and ${matchOptional(sql`a.status`, input.status)}
        ${input.needsHandover ? sql`and a.needs_handover` : empty}`;
    return queryPage<Appointment>(db, query, { ...input, sortBy: 'startAt' });
  },

  listMyAppointments({ db, scope, input }) {
    const isUpcoming = sql`(a.end_at > ${db.now} and a.status in ('pending', 'confirmed', 'in_service'))`;
    const query = sql`
      ${SELECT_APPOINTMENTS}
      where a.customer_id = ${scope.userId} and ${matchOptional(sql`a.status`, input.status)}
        and ${matchOptional(isUpcoming, input.period && input.period === 'upcoming')}`;
    return queryPage<Appointment>(db, query, {
      ...input,
      sortBy: 'startAt',
      order: input.period === 'upcoming' ? 'asc' : 'desc',
    });
  },

  listMySchedule({ db, scope, input }) {
    const query = sql`
      ${SELECT_APPOINTMENTS}
      where a.therapist_id = ${scope.userId} and a.status <> 'cancelled' and ${scope.matchBranch(sql`a.branch_id`)}
        and ${matchStartDates(input.from ?? toLocalDate(db.now), input.to)}`;
    return queryPage<Appointment>(db, query, { ...input, sortBy: 'startAt', order: 'asc' });
  },
};
