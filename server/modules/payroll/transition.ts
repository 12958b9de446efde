import type { BranchMonth, Payslip } from '@/contract/routes/payroll';
import { addDays, getMonthBounds, toInstant, toLocalDate, toLocalMonth } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { sql, toAssignments } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { recordAudit } from '../audit/audit-log';
import { assignCommissions } from '../finance/commissions';
import { postFinanceEntry } from '../finance/ledger';
import { reverseSourceEntries } from '../finance/source-reversal';
import { sendNotification } from '../notifications/send-notification';
import { requireNonNegativeNet } from './drafts';
import { describePublishedPayslip, describeReopenedPayslip } from './messages';
import { listBranchPayslips, lockPayroll } from './queries';

type StatusChange = { status: 'published' } | { status: 'draft'; correctionReason: string };

async function postPayrollExpense(tx: Transaction, payslip: Payslip, byUserId: string): Promise<void> {
  const { id, branchId, month, netVnd } = payslip;
  if (netVnd === 0) return;
  await postFinanceEntry(tx, {
    branchId,
    kind: 'expense',
    category: 'payroll',
    amountVnd: netVnd,
    date: month === toLocalMonth(tx.now) ? toLocalDate(tx.now) : getMonthBounds(month).lastDate,
    sourceType: 'payslip',
    sourceId: id,
    byUserId,
  });
}

/** Commission entered by hand replaces the month's ledger entries, so no later draft pays them again. */
async function linkManualCommission(tx: Transaction, payslip: Payslip): Promise<void> {
  const { firstDate, lastDate } = getMonthBounds(payslip.month);
  if (payslip.commissionVnd === 0) return assignCommissions(tx, payslip.id, []);
  const entries = await tx.queryRows<{ id: string }>(sql`
    select id from commission_entries
    where employee_id = ${payslip.employeeId} and (payslip_id is null or payslip_id = ${payslip.id})
      and at >= ${toInstant(firstDate)} and at < ${toInstant(addDays(lastDate, 1))}`);
  const entryIds = entries.map((entry) => entry.id);
  return assignCommissions(tx, payslip.id, entryIds);
}

async function notifyEmployee(tx: Transaction, { id, employeeId, month, status }: Payslip): Promise<void> {
  const { isEmployed } = await tx.queryRow<{ isEmployed: boolean }>(
    sql`select end_date is null as is_employed from employees where user_id = ${employeeId}`,
  );
  const isPublished = status === 'published';
  const texts = isPublished ? describePublishedPayslip(month, isEmployed) : describeReopenedPayslip(month);
  await sendNotification(tx, {
    userIds: [employeeId],
    kind: 'payslip',
    // A draft cannot be opened by its employee, nor any payslip by a former one.
    refId: isPublished && isEmployed ? id : undefined,
    texts,
    emailTexts: isPublished ? texts : undefined,
  });
}

/** The one place where a payslip's status changes. `current` is read under the branch's payroll lock. */
export async function transitionPayslip(
  tx: Transaction,
  current: Payslip,
  change: StatusChange,
  byUserId: string,
): Promise<Payslip> {
  // A repeated request succeeds and posts nothing a second time.
  if (current.status === change.status) return current;
  const { id, branchId, employeeId, netVnd } = current;
  const auditRecord = { byUserId, branchId, subjectUserId: employeeId, refId: id };

  if (change.status === 'published') {
    requireNonNegativeNet(current.lines, current.employeeName);
    if (!current.isCalculated) await linkManualCommission(tx, current);
    await postPayrollExpense(tx, current, byUserId);
    await recordAudit(tx, { ...auditRecord, action: 'payslip_published', after: netVnd });
  } else {
    await reverseSourceEntries(tx, id, byUserId);
    await recordAudit(tx, {
      ...auditRecord,
      action: 'payslip_reopened',
      before: netVnd,
      note: change.correctionReason,
    });
  }

  const changes = { ...change, publishedAt: change.status === 'published' ? tx.now.toISOString() : null };
  await tx.execute(sql`update payslips set ${toAssignments(changes)} where id = ${id}`);
  const payslip = { ...current, ...changes };
  await notifyEmployee(tx, payslip);
  tx.markStale(['payslips'], { userIds: [employeeId], branchId });
  return payslip;
}

/** Publishes all of the month's drafts, or none when one is refused. */
export async function publishPayroll(tx: Transaction, scope: Scope, period: BranchMonth): Promise<Payslip[]> {
  await lockPayroll(tx, scope, period.branchId);
  const payslips: Payslip[] = [];
  for (const payslip of await listBranchPayslips(tx, scope, period)) {
    payslips.push(await transitionPayslip(tx, payslip, { status: 'published' }, scope.userId));
  }
  return payslips;
}
