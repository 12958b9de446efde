import { ApiError } from '@/contract/api-error';
import type {
  BranchRoyalty,
  InterBranchVisit,
  ShareTotal,
  Statement,
  statementsRoutes,
} from '@/contract/routes/statements';
import { formatDate } from '@/contract/rules/time';
import { queryPage, toSinglePage } from '@/server/db/pagination';
import { empty, sql, toAssignments } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { recordAudit } from '../audit/audit-log';
import { getMonthChecklist } from './checklist';
import { calculateMonthFigures } from './figures';
import { closeMonth, reopenMonth } from './month-close';
import {
  getStatement,
  lockStatement,
  selectBranchRoyalties,
  selectInterBranchVisits,
  selectStatements,
} from './queries';
import { franchiseTermsHandlers } from './terms-handlers';

const LAST_MONTH_OFFSETS = { month: 0, quarter: 2 };

export const statementsHandlers: Handlers<typeof statementsRoutes> = {
  ...franchiseTermsHandlers,

  closeMonth: ({ tx, scope, input }) => closeMonth(tx, scope, input),

  reopenMonth: ({ tx, scope, input }) => reopenMonth(tx, scope, input),

  getStatement: ({ db, scope, input }) => getStatement(db, scope, input.id),

  async getMonthClose({ db, scope, input }) {
    const statement = await db.findRow<Statement>(
      sql`${selectStatements(scope, input.branchId)} and s.month = ${input.month}`,
    );
    if (statement?.status === 'closed') return { status: 'closed', statement };

    const [checklist, preview, reopening] = await Promise.all([
      getMonthChecklist(db, input),
      calculateMonthFigures(db, input),
      // The reason is free text that can name a person, so it is no field of the statement that investors read.
      statement &&
        db.queryRow<{ reason: string }>(
          sql`select reopen_reason as reason from statements where id = ${statement.id}`,
        ),
    ]);
    return { status: 'open', checklist, preview, reopenReason: reopening?.reason ?? null };
  },

  listStatements({ db, scope, input }) {
    const query = sql`
      ${selectStatements(scope, input.branchId)} and s.status = 'closed'
        ${input.from ? sql`and s.month >= ${input.from}` : empty}
        ${input.to ? sql`and s.month <= ${input.to}` : empty}`;
    return queryPage<Statement>(db, query, { ...input, sortBy: 'month', order: 'desc' });
  },

  listInterBranchVisits: ({ db, scope, input }) =>
    queryPage<InterBranchVisit>(db, selectInterBranchVisits(scope, input), {
      ...input,
      sortBy: 'date',
      order: 'desc',
    }),

  listRoyalties: ({ db, scope, input }) =>
    queryPage<BranchRoyalty>(db, selectBranchRoyalties(scope, input.month), {
      ...input,
      sortBy: 'branchName',
      order: 'asc',
    }),

  async setRoyaltyReceived({ tx, scope, input: { id, isReceived } }) {
    const statement = await lockStatement(tx, scope, id);
    const { branchId, month, status } = statement;
    if (status === 'reopened') throw new ApiError('invalid_transition');
    const receipt = isReceived
      ? { royaltyReceivedVnd: statement.royaltyVnd, royaltyReceivedAt: tx.now.toISOString() }
      : { royaltyReceivedVnd: 0, royaltyReceivedAt: null };
    if (receipt.royaltyReceivedVnd === statement.royaltyReceivedVnd) return statement;

    tx.send(sql`update statements set ${toAssignments(receipt)} where id = ${id}`);
    recordAudit(tx, {
      action: 'royalty_received',
      byUserId: scope.userId,
      branchId,
      subjectName: formatDate(month),
      refId: id,
      before: statement.royaltyReceivedVnd,
      after: receipt.royaltyReceivedVnd,
    });
    tx.markStale(['statements'], { branchId });
    return { ...statement, ...receipt };
  },

  async listMyShares({ db, scope, input: { branchId, period } }) {
    const totals = await db.queryRows<ShareTotal>(sql`
      select to_char(period_start, 'YYYY-MM') as from_month,
        to_char(period_start + make_interval(months => ${LAST_MONTH_OFFSETS[period]}), 'YYYY-MM') as to_month,
        count(*) as statement_count, case when count(*) = 1 then min(s.id::text) end as statement_id,
        sum(s.profit_vnd) as profit_vnd, coalesce(sum(share.amount_vnd), 0) as share_vnd
      from statements s
      cross join date_trunc(${period}, (s.month || '-01')::timestamp) as period_start
      left join statement_shares share on share.statement_id = s.id and share.investor_id = ${scope.userId}
      where s.status = 'closed' and ${scope.matchBranch(sql`s.branch_id`, branchId)}
      group by period_start
      order by period_start desc`);
    return toSinglePage(totals);
  },
};
