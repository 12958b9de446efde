import type { BranchMonth, Payslip } from '@/contract/routes/payroll';
import { addDays, getMonthBounds, toInstant, toLocalDate, toLocalMonth } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { sql, toAssignments } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { type AuditRecord, recordAudits } from '../audit/audit-log';
import { assignCommissions } from '../finance/commissions';
import { postFinanceEntries } from '../finance/ledger';
import { reverseSourceEntries } from '../finance/source-reversal';
import { type NewNotification, sendNotifications } from '../notifications/send-notification';
import { requireNonNegativeNet } from './drafts';
import { describePublishedPayslip, describeReopenedPayslip } from './messages';
import { listBranchPayslips, lockPayroll } from './queries';

type StatusChange = { status: 'published' } | { status: 'draft'; correctionReason: string };

/** Payslips of one branch and month whose status one user changes. */
interface PayslipBatch extends BranchMonth {
  payslips: Payslip[];
  byUserId: string;
}

async function postPayrollExpenses(tx: Transaction, batch: PayslipBatch): Promise<void> {
  const { branchId, month, payslips, byUserId } = batch;
  const date = month === toLocalMonth(tx.now) ? toLocalDate(tx.now) : getMonthBounds(month).lastDate;
  await postFinanceEntries(
    tx,
    { branchId, kind: 'expense', category: 'payroll', date, sourceType: 'payslip', byUserId },
    payslips
      .filter(({ netVnd }) => netVnd > 0)
      .map(({ id, netVnd }) => ({ sourceId: id, amountVnd: netVnd })),
  );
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

async function postPublication(tx: Transaction, batch: PayslipBatch): Promise<void> {
  for (const payslip of batch.payslips) {
    requireNonNegativeNet(payslip.lines, payslip.employeeName);
    if (!payslip.isCalculated) await linkManualCommission(tx, payslip);
  }
  await postPayrollExpenses(tx, batch);
}

async function reversePublication(tx: Transaction, { payslips, byUserId }: PayslipBatch): Promise<void> {
  for (const { id } of payslips) await reverseSourceEntries(tx, id, byUserId);
}

function toAuditRecord(payslip: Payslip, byUserId: string): AuditRecord {
  const { id, branchId, employeeId, netVnd } = payslip;
  const record = { byUserId, branchId, subjectUserId: employeeId, refId: id };
  return payslip.status === 'published'
    ? { ...record, action: 'payslip_published', after: netVnd }
    : { ...record, action: 'payslip_reopened', before: netVnd, note: payslip.correctionReason };
}

function toNotification({ id, employeeId, month, status }: Payslip, isEmployed: boolean): NewNotification {
  const isPublished = status === 'published';
  const texts = isPublished ? describePublishedPayslip(month, isEmployed) : describeReopenedPayslip(month);
  return {
    userIds: [employeeId],
    kind: 'payslip',
    // A draft cannot be opened by its employee, nor any payslip by a former one.
    refId: isPublished && isEmployed ? id : undefined,
    texts,
    emailTexts: isPublished ? texts : undefined,
  };
}

/**
 * The one place where a payslip's status changes. The payslips are read under the branch's payroll lock.
 * Those that already have the status stay as they are, so a repeated request posts nothing a second time.
 */
async function transitionPayslips(
  tx: Transaction,
  batch: PayslipBatch,
  change: StatusChange,
): Promise<Payslip[]> {
  const { branchId, byUserId } = batch;
  const payslips = batch.payslips.filter(({ status }) => status !== change.status);
  if (payslips.length === 0) return batch.payslips;
  if (change.status === 'published') await postPublication(tx, { ...batch, payslips });
  else await reversePublication(tx, { ...batch, payslips });

  const changes = { ...change, publishedAt: change.status === 'published' ? tx.now.toISOString() : null };
  const employments = await tx.queryRows<{ id: string; isEmployed: boolean }>(sql`
    update payslips set ${toAssignments(changes)} where id = any(${payslips.map(({ id }) => id)})
    returning id, (select end_date is null from employees where user_id = employee_id) as is_employed`);
  const isEmployed = (payslip: Payslip): boolean =>
    employments.some((row) => row.id === payslip.id && row.isEmployed);

  const changedPayslips = payslips.map((payslip) => ({ ...payslip, ...changes }));
  recordAudits(
    tx,
    changedPayslips.map((payslip) => toAuditRecord(payslip, byUserId)),
  );
  sendNotifications(
    tx,
    changedPayslips.map((payslip) => toNotification(payslip, isEmployed(payslip))),
  );
  tx.markStale(['payslips'], { userIds: payslips.map(({ employeeId }) => employeeId), branchId });
  return batch.payslips.map((payslip) => changedPayslips.find(({ id }) => id === payslip.id) ?? payslip);
}

export async function transitionPayslip(
  tx: Transaction,
  current: Payslip,
  change: StatusChange,
  byUserId: string,
): Promise<Payslip> {
  const { branchId, month } = current;
  const [payslip = current] = await transitionPayslips(
    tx,
    { branchId, month, payslips: [current], byUserId },
    change,
  );
  return payslip;
}

/** Publishes all of the month's drafts, or none when one is refused. */
export async function publishPayroll(tx: Transaction, scope: Scope, period: BranchMonth): Promise<Payslip[]> {
  lockPayroll(tx, scope, period.branchId);
  const payslips = await listBranchPayslips(tx, scope, period);
  return transitionPayslips(tx, { ...period, payslips, byUserId: scope.userId }, { status: 'published' });
}
