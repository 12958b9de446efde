import { sql } from '@/server/db/sql';
import type { ServerModule } from '@/server/module';
import { branchHandoverJob } from './closure-handover';
import { absencesHandlers } from './handlers';

export const absencesModule = {
  handlers: absencesHandlers,
  jobs: [branchHandoverJob],
  ledgerChecks: [
    {
      name: 'leave absences',
      selectMismatches: sql`
        select l.id, l.status, absence.id as absence_id
        from leave_requests l left join absences absence on absence.leave_request_id = l.id
        where (l.status = 'approved') <> (absence.id is not null)`,
    },
  ],
} satisfies ServerModule;
