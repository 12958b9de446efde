import {
  AUDIT_ACTION_NAMES,
  AUDIT_ACTIONS,
  type AuditEntry,
  type auditRoutes,
} from '@/contract/routes/audit';
import { queryPage } from '@/server/db/pagination';
import { empty, sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import type { ServerModule } from '@/server/module';

const handlers: Handlers<typeof auditRoutes> = {
  listAuditEntries({ db, scope, input }) {
    const groupActions = AUDIT_ACTION_NAMES.filter((action) => AUDIT_ACTIONS[action].group === input.group);
    const query = sql`
      select a.id, a.action, a.branch_id, a.subject_name, a.before, a.after, a.note, a.at,
        (select name from users where id = a.by_user_id) as by_user_name,
        (select name from users where id = a.subject_user_id) as subject_user_name,
        (select name from branches where id = a.branch_id) as branch_name
      from audit_entries a
      where ${scope.matchBranch(sql`a.branch_id`, input.branchId)}
        ${scope.isAdmin ? empty : sql`and a.branch_id is not null`}
        ${input.group ? sql`and a.action = any(${groupActions})` : empty}`;
    return queryPage<AuditEntry>(db, query, { ...input, sortBy: 'at', order: 'desc' });
  },
};

export const auditModule = { handlers } satisfies ServerModule;
