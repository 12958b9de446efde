import { randomUUID } from 'node:crypto';
import { ApiError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import {
  type BranchMonth,
  MAX_MANUAL_PAYSLIP_LINES,
  type Payslip,
  type PayslipLine,
} from '@/contract/routes/payroll';
import { PAYSLIP_LINE_KINDS, sumPayslipLines } from '@/contract/rules/payroll';
import type { Transaction } from '@/server/db/database';
import { insertRows, sql, toAssignments } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { selectPayingBranchId } from '../people/employment-terms';
import { lockPayroll, lockPayslip, SELECT_PAYSLIPS } from './queries';

type NewDraft = Pick<Payslip, 'employeeId' | 'isCalculated' | 'lines'>;

export function listManualLines(payslip: Payslip): PayslipLine[] {
  return payslip.lines.filter((line) => line.source === 'manual');
}

function createManualLine(line: Pick<PayslipLine, 'kind' | 'label' | 'amountVnd'>): PayslipLine {
  return { ...line, id: randomUUID(), source: 'manual' };
}

export function requireNonNegativeNet(lines: readonly PayslipLine[], employeeName: string): void {
  if (sumPayslipLines(lines).netVnd < 0) throw new ApiError('negative_net_pay', { employeeName });
}

/** Returns the id of each employee's draft. */
export async function insertDrafts(
  tx: Transaction,
  { branchId, month }: BranchMonth,
  drafts: readonly NewDraft[],
): Promise<Pick<Payslip, 'id' | 'employeeId'>[]> {
  if (drafts.length === 0) return [];
  const rows = drafts.map((draft) => ({
    ...draft,
    ...sumPayslipLines(draft.lines),
    branchId,
    month,
    createdAt: tx.now,
  }));
  const insertedDrafts = await tx.queryRows<Pick<Payslip, 'id' | 'employeeId'>>(sql`
    ${insertRows(sql`payslips`, rows)} on conflict (employee_id, month) do nothing returning id, employee_id`);
  if (insertedDrafts.length < drafts.length) throw new ApiError('payslip_exists');
  tx.markStale(['payslips'], { branchId });
  return insertedDrafts;
}

/** Replaces a draft's lines together with the totals that they add up to. */
export function saveDraftLines(tx: Transaction, draft: Payslip, lines: PayslipLine[]): Payslip {
  const totals = sumPayslipLines(lines);
  tx.send(sql`
    update payslips set ${toAssignments({ ...totals, lines: JSON.stringify(lines) })} where id = ${draft.id}`);
  tx.markStale(['payslips'], { branchId: draft.branchId });
  return { ...draft, ...totals, lines };
}

async function lockDraft(tx: Transaction, scope: Scope, id: string): Promise<Payslip> {
  const payslip = await lockPayslip(tx, scope, id);
  if (payslip.status === 'published') throw new ApiError('payslip_published');
  return payslip;
}

export async function createManualPayslip(
  tx: Transaction,
  scope: Scope,
  input: ParsedInput<'createPayslip'>,
): Promise<Payslip> {
  const { employeeId, month } = input;
  const { branchId, name } = await tx.queryRow<{ branchId: string; name: string }>(sql`
    select branch_id, name from (
      select coalesce(${selectPayingBranchId(sql`e.user_id`, month)}, e.branch_id) as branch_id, u.name
      from employees e join users u on u.id = e.user_id where e.user_id = ${employeeId}) employee
    where ${scope.matchBranch(sql`branch_id`)}`);
  const totalLines = PAYSLIP_LINE_KINDS.map((kind) => ({
    kind,
    label: null,
    amountVnd: input[`${kind}Vnd`] ?? 0,
  }));
  const lines = (input.lines ?? totalLines).map(createManualLine).filter((line) => line.amountVnd > 0);
  requireNonNegativeNet(lines, name);

  lockPayroll(tx, scope, branchId);
  await insertDrafts(tx, { branchId, month }, [{ employeeId, isCalculated: false, lines }]);
  return tx.queryRow(sql`${SELECT_PAYSLIPS} where p.employee_id = ${employeeId} and p.month = ${month}`);
}

export async function addManualLine(
  tx: Transaction,
  scope: Scope,
  { id, ...line }: ParsedInput<'addPayslipLine'>,
): Promise<Payslip> {
  const draft = await lockDraft(tx, scope, id);
  if (listManualLines(draft).length >= MAX_MANUAL_PAYSLIP_LINES) {
    throw new ApiError('too_many_payslip_lines', { limit: MAX_MANUAL_PAYSLIP_LINES });
  }
  const lines = [...draft.lines, createManualLine(line)];
  // Any other kind raises net pay, and is how a draft that refunds made negative is brought back to zero.
  if (line.kind === 'deduction') requireNonNegativeNet(lines, draft.employeeName);
  return saveDraftLines(tx, draft, lines);
}

export async function deleteManualLine(
  tx: Transaction,
  scope: Scope,
  { id, lineId }: ParsedInput<'deletePayslipLine'>,
): Promise<Payslip> {
  const draft = await lockDraft(tx, scope, id);
  const deletedLine = listManualLines(draft).find((line) => line.id === lineId);
  if (!deletedLine) throw new ApiError('not_found');
  const lines = draft.lines.filter((line) => line.id !== lineId);
  if (deletedLine.kind !== 'deduction') requireNonNegativeNet(lines, draft.employeeName);
  return saveDraftLines(tx, draft, lines);
}

export async function deleteDraft(tx: Transaction, scope: Scope, id: string): Promise<Payslip> {
  const draft = await lockDraft(tx, scope, id);
  // Finance entries and the audit log refer to a payslip that was published before.
  if (draft.correctionReason !== null) throw new ApiError('invalid_transition');
  tx.send(sql`delete from payslips where id = ${id}`);
  tx.markStale(['payslips'], { branchId: draft.branchId });
  return draft;
}
