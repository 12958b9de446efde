import { ApiError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { Employee } from '@/contract/routes/employees';
import { toLocalDate } from '@/contract/rules/time';
import type { Db, Transaction } from '@/server/db/database';
import { sql, toAssignments, toInsertValues } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { recordAudit } from '../audit/audit-log';
import { grantRole } from './roles';
import { findOrCreateUser } from './users';

export const SELECT_EMPLOYEES = sql`
  select e.user_id as id, e.*, u.name, u.phone, u.avatar_url
  from employees e join users u on u.id = e.user_id`;

export function getEmployee(db: Db, scope: Scope, userId: string): Promise<Employee> {
  return db.queryRow(
    sql`${SELECT_EMPLOYEES} where e.user_id = ${userId} and ${scope.matchBranch(sql`e.branch_id`)}`,
  );
}

/** Also rehires someone whose employment has ended. */
export async function hireEmployee(
  tx: Transaction,
  scope: Scope,
  input: ParsedInput<'createEmployee'>,
): Promise<Employee> {
  const { phone, name, ...employment } = input;
  const { branchId } = employment;
  scope.requireBranch(branchId);

  const { id: userId } = await findOrCreateUser(tx, { phone, name });
  await grantRole(tx, { userId, role: 'employee', branchId }, scope.userId);
  const writtenCount = await tx.execute(sql`
    insert into employees ${toInsertValues({ userId, ...employment })}
    on conflict (user_id) do update set ${toAssignments(employment)}, end_date = null
    where employees.end_date is not null`);
  if (writtenCount === 0) throw new ApiError('already_employed');

  await recordAudit(tx, {
    action: 'salary_changed',
    byUserId: scope.userId,
    branchId,
    subjectUserId: userId,
    after: employment.baseSalaryVnd,
  });
  tx.markStale(['employees', 'slots'], { branchId });
  tx.markStale(['profile'], { userIds: [userId] });
  return getEmployee(tx, scope, userId);
}

/** Makes today the last day of the employment. */
export async function recordEmploymentEnd(tx: Transaction, userId: string, branchId: string): Promise<void> {
  await tx.execute(sql`
    update employees set end_date = ${toLocalDate(tx.now)} where user_id = ${userId} and end_date is null`);
  tx.markStale(['employees', 'slots'], { branchId });
}
