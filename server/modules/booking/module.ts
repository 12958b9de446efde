import { sql } from '@/server/db/sql';
import type { ServerModule } from '@/server/module';
import { appointmentHandlers } from './appointment-handlers';
import { slotHandlers } from './slot-handlers';
import { confirmDueAppointments, markNoShows } from './sweeps';

export const bookingModule = {
  handlers: { ...slotHandlers, ...appointmentHandlers },
  sweeps: [markNoShows, confirmDueAppointments],
  ledgerChecks: [
    {
      name: 'appointment income',
      selectMismatches: sql`
        select a.id, a.status, a.price_vnd, posted.amount_vnd as posted_vnd
        from appointments a
        left join (
          select source_id, sum(amount_vnd) as amount_vnd from finance_entries
          where source_type = 'appointment' group by source_id) posted on posted.source_id = a.id
        where coalesce(posted.amount_vnd, 0) <> case when a.status = 'completed' then a.price_vnd else 0 end`,
    },
  ],
} satisfies ServerModule;
