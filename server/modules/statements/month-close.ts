import { ApiError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { BranchMonth } from '@/contract/routes/payroll';
import type { Statement, StatementFigures } from '@/contract/routes/statements';
import { applyPercent } from '@/contract/rules/money';
import { getLatestClosableMonth } from '@/contract/rules/statements';
import { getMonthBounds } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { sql, toAssignments, toInsertValues } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { recordAudit } from '../audit/audit-log';
import { isMonthClosed, lockMonth, setMonthClosed } from '../finance/closed-months';
import { postFinanceEntry } from '../finance/ledger';
import { reverseSourceEntries } from '../finance/source-reversal';
import { sendNotification } from '../notifications/send-notification';
import { listBranchUserIds } from '../people/roles';
import { calculateMonthFigures } from './figures';
import { describeStatement } from './messages';
import { getStatement, lockStatement } from './queries';

/** Returns the statement's id, which a reopened month keeps, together with the royalty already received. */
async function saveStatement(
  tx: Transaction,
  period: BranchMonth,
  figures: StatementFigures,
): Promise<string> {
  const fields = { ...figures, lines: JSON.stringify(figures.lines), status: 'closed', closedAt: tx.now };
  const [{ id }, shares] = await Promise.all([
    tx.queryRow<{ id: string }>(sql`
      insert into statements ${toInsertValues({ ...period, ...fields })}
      on conflict (branch_id, month) do update set ${toAssignments(fields)}
      returning id`),
    tx.queryRows<{ investorId: string; percent: number }>(
      sql`select investor_id, percent from investor_shares where branch_id = ${period.branchId} and percent > 0`,
    ),
  ]);
  for (const share of shares) {
    const amountVnd = applyPercent(figures.profitVnd, share.percent);
    tx.send(sql`insert into statement_shares ${toInsertValues({ ...share, statementId: id, amountVnd })}`);
  }
  return id;
}

/** Audits the statement's new status, tells the branch's other owners and refreshes open screens. */
async function recordStatusChange(
  tx: Transaction,
  scope: Scope,
  { id: refId, branchId }: Pick<Statement, 'id' | 'branchId'>,
  note?: string,
): Promise<Statement> {
  const byUserId = scope.userId;
  const [statement, ownerIds] = await Promise.all([
    getStatement(tx, scope, refId),
    listBranchUserIds(tx, branchId, ['partner', 'investor']),
  ]);
  const action = statement.status === 'closed' ? 'month_closed' : 'month_reopened';
  recordAudit(tx, { action, byUserId, branchId, refId, after: statement.month, note });
  const userIds = ownerIds.filter((userId) => userId !== byUserId);
  sendNotification(tx, { userIds, kind: 'statement', refId, texts: describeStatement(statement) });
  tx.markStale(['statements'], { branchId });
  return statement;
}

/** Open checklist items do not prevent the close: what they post later falls in the current month. */
export async function closeMonth(tx: Transaction, scope: Scope, period: BranchMonth): Promise<Statement> {
  const { branchId, month } = period;
  scope.requireBranch(branchId);
  if (month > getLatestClosableMonth(tx.now)) throw new ApiError('month_not_ended');
  lockMonth(tx, branchId, month, 'exclusive');
  if (await isMonthClosed(tx, branchId, month)) throw new ApiError('month_closed', { month });

  const figures = await calculateMonthFigures(tx, period);
  const id = await saveStatement(tx, period, figures);
  // Posted before the month is marked closed, so that the entry keeps its date.
  if (figures.royaltyVnd > 0) {
    await postFinanceEntry(tx, {
      branchId,
      kind: 'expense',
      category: 'royalty',
      amountVnd: figures.royaltyVnd,
      date: getMonthBounds(month).lastDate,
      sourceType: 'statement',
      sourceId: id,
      byUserId: scope.userId,
    });
  }
  setMonthClosed(tx, period, true);

  return recordStatusChange(tx, scope, { id, branchId });
}

export async function reopenMonth(
  tx: Transaction,
  scope: Scope,
  { id, reason }: ParsedInput<'reopenMonth'>,
): Promise<Statement> {
  const current = await lockStatement(tx, scope, id);
  if (current.status === 'reopened') return current;

  // Reopened before the reversal, so that the reversal is dated in the statement's month.
  setMonthClosed(tx, current, false);
  await reverseSourceEntries(tx, id, scope.userId);
  tx.send(sql`
    with deleted_share as (delete from statement_shares where statement_id = ${id})
    update statements set status = 'reopened', reopen_reason = ${reason} where id = ${id}`);

  return recordStatusChange(tx, scope, current, reason);
}
