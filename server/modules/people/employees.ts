import { ApiError, createFieldError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { Employee, EmploymentChange } from '@/contract/routes/employees';
import type { RoleAssignment } from '@/contract/routes/roles';
import { getCorrectionDeadline, getDefaultEffectiveDate } from '@/contract/rules/employment';
import { toLocalDate } from '@/contract/rules/time';
import type { Db, Transaction } from '@/server/db/database';
import { sql, toAssignments, toInsertValues } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { recordAudit } from '../audit/audit-log';
import { archiveEndedEmployment, updatePastTerms } from './employment-terms';
import { grantRole, removeRole, SELECT_ROLE_ASSIGNMENTS } from './roles';
import { findOrCreateUser, lockUser } from './users';

const AUDITED_FIELDS = [
  { field: 'job', action: 'job_changed' },
  { field: 'baseSalaryVnd', action: 'salary_changed' },
  { field: 'serviceCommissionPct', action: 'commission_changed' },
  { field: 'productCommissionPct', action: 'product_commission_changed' },
  { field: 'annualLeaveDays', action: 'leave_allowance_changed' },
] as const;

export const SELECT_EMPLOYEES = sql`
  select e.user_id as id, e.user_id, e.branch_id, e.job, e.title, e.base_salary_vnd, e.annual_leave_days,
    e.service_commission_pct, e.product_commission_pct, e.hire_date, e.end_date, e.correctable_until,
    u.name, u.phone, u.avatar_url,
    (select name from branches where id = e.branch_id) as branch_name
  from employees e join users u on u.id = e.user_id`;

export function getEmployee(db: Db, scope: Scope, userId: string): Promise<Employee> {
  return db.queryRow(
    sql`${SELECT_EMPLOYEES} where e.user_id = ${userId} and ${scope.matchBranch(sql`e.branch_id`)}`,
  );
}

/** Locks the user and returns their current employee record. */
export function lockEmployee(tx: Transaction, scope: Scope, userId: string): Promise<Employee> {
  lockUser(tx, userId);
  return getEmployee(tx, scope, userId);
}

export function getEmployeeRole(db: Db, userId: string): Promise<RoleAssignment> {
  return db.queryRow(sql`${SELECT_ROLE_ASSIGNMENTS} where r.user_id = ${userId} and r.role = 'employee'`);
}

function markEmployeeStale(tx: Transaction, userId: string, branchId: string): void {
  tx.markStale(['employees', 'leave', 'slots'], { branchId });
  tx.markStale(['profile'], { userIds: [userId] });
}

/** Also rehires someone whose employment has ended. */
export async function hireEmployee(
  tx: Transaction,
  scope: Scope,
  input: ParsedInput<'createEmployee'>,
): Promise<Employee> {
  const { phone, name, ...fields } = input;
  const employment = { ...fields, correctableUntil: getCorrectionDeadline(tx.now) };
  const { branchId } = employment;
  scope.requireBranch(branchId);

  const { id: userId } = await findOrCreateUser(tx, { phone, name });
  await grantRole(tx, { userId, role: 'employee', branchId }, scope.userId);
  archiveEndedEmployment(tx, userId);
  const [writtenCount, employee] = await Promise.all([
    tx.execute(sql`
      insert into employees ${toInsertValues({ userId, ...employment })}
      on conflict (user_id) do update set ${toAssignments(employment)}, end_date = null
      where employees.end_date is not null`),
    getEmployee(tx, scope, userId),
  ]);
  if (writtenCount === 0) throw new ApiError('already_employed');

  recordAudit(tx, {
    action: 'salary_changed',
    byUserId: scope.userId,
    branchId,
    subjectUserId: userId,
    after: employment.baseSalaryVnd,
  });
  markEmployeeStale(tx, userId, branchId);
  return employee;
}

/** `previous` comes from `lockEmployee`. A new `branchId` also moves the employee role. */
export async function updateEmployment(
  tx: Transaction,
  scope: Scope,
  previous: Employee,
  { effectiveDate, ...changes }: EmploymentChange,
): Promise<Employee> {
  const { userId } = previous;
  const { branchId = previous.branchId } = changes;
  const byUserId = scope.userId;

  if (effectiveDate && effectiveDate > toLocalDate(tx.now))
    throw createFieldError('effectiveDate', 'in_future');

  if (branchId !== previous.branchId) {
    scope.requireBranch(branchId);
    await removeRole(tx, await getEmployeeRole(tx, userId), byUserId);
    await grantRole(tx, { userId, role: 'employee', branchId }, byUserId);
    markEmployeeStale(tx, userId, previous.branchId);
  }
  const defaultEffectiveDate = getDefaultEffectiveDate({ ...previous, ...changes }, tx.now);
  await updatePastTerms(tx, scope, previous, changes, effectiveDate ?? defaultEffectiveDate);
  tx.send(sql`update employees set ${toAssignments({ ...changes, branchId })} where user_id = ${userId}`);

  const employee = await getEmployee(tx, scope, userId);
  for (const { field, action } of AUDITED_FIELDS) {
    const [before, after] = [previous[field], employee[field]];
    if (before === after) continue;
    recordAudit(tx, { action, byUserId, branchId, subjectUserId: userId, before, after });
  }
  markEmployeeStale(tx, userId, branchId);
  return employee;
}

/** Makes today the last day of the employment. */
export function recordEmploymentEnd(tx: Transaction, userId: string, branchId: string): void {
  tx.send(sql`
    update employees set end_date = ${toLocalDate(tx.now)} where user_id = ${userId} and end_date is null`);
  markEmployeeStale(tx, userId, branchId);
}
