import {
  type AppointmentStatus,
  AUTO_CONFIRM_MINUTES,
  NO_SHOW_MINUTES,
} from '@/contract/rules/appointment-status';
import { addMinutes } from '@/contract/rules/time';
import { type Sql, sql } from '@/server/db/sql';
import { createRowSweep, type Sweep } from '@/server/jobs/sweep';
import { lockAppointment } from './queries';
import { SYSTEM_INITIATOR, transitionAppointment } from './transition';

function createStatusSweep(status: AppointmentStatus, matchDue: (now: Date) => Sql): Sweep {
  return createRowSweep(
    (now) => sql`select id from appointments where ${matchDue(now)}`,
    async (tx, id) => {
      const appointment = await lockAppointment(tx, id);
      // In the WHERE clause, the condition would let PostgreSQL scan the index of all due rows for each one.
      const { isStillDue } = await tx.queryRow<{ isStillDue: boolean }>(
        sql`select ${matchDue(tx.now)} as is_still_due from appointments where id = ${id}`,
      );
      if (isStillDue) await transitionAppointment(tx, appointment, status, SYSTEM_INITIATOR);
    },
  );
}

// An appointment that the branch cannot serve is not confirmed to the customer.
export const confirmDueAppointments = createStatusSweep(
  'confirmed',
  (now) =>
    sql`status = 'pending' and not needs_handover and status_changed_at <= ${addMinutes(now, -AUTO_CONFIRM_MINUTES)}`,
);

// An appointment that the branch could not serve is not the customer's no-show: it stays on the desk's list.
export const markNoShows = createStatusSweep(
  'no_show',
  (now) => sql`
    status in ('pending', 'confirmed') and checked_in_at is null and not needs_handover
    and start_at <= ${addMinutes(now, -NO_SHOW_MINUTES)}`,
);
