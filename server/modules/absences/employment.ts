import { ApiError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { Employee } from '@/contract/routes/employees';
import type { RoleAssignment } from '@/contract/routes/roles';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { handOverAppointments } from '../booking/handover';
import {
  getEmployee,
  getEmployeeRole,
  hireEmployee,
  lockEmployee,
  recordEmploymentEnd,
  updateEmployment,
} from '../people/employees';
import { canManageRole, removeRole, SELECT_ROLE_ASSIGNMENTS } from '../people/roles';
import { lockUser } from '../people/users';
import { withdrawUntakenLeave } from './leave-status';

const WORKING_TIME_FIELDS = ['branchId', 'job', 'hireDate'] as const;

export async function createEmployee(
  tx: Transaction,
  scope: Scope,
  input: ParsedInput<'createEmployee'>,
): Promise<Employee> {
  const employee = await hireEmployee(tx, scope, input);
  await handOverAppointments(tx, {
    branchId: employee.branchId,
    therapistId: employee.id,
    byUserId: scope.userId,
  });
  return employee;
}

export async function updateEmployee(
  tx: Transaction,
  scope: Scope,
  { id, ...changes }: ParsedInput<'updateEmployee'>,
): Promise<Employee> {
  const previous = await lockEmployee(tx, scope, id);
  if (previous.endDate) throw new ApiError('employment_ended');
  const employee = await updateEmployment(tx, scope, previous, changes);
  if (WORKING_TIME_FIELDS.every((field) => employee[field] === previous[field])) return employee;

  // Sorted, so that two transfers in opposite directions lock the calendars in the same order.
  for (const branchId of [...new Set([previous.branchId, employee.branchId])].sort()) {
    await handOverAppointments(tx, { branchId, therapistId: id, byUserId: scope.userId });
  }
  return employee;
}

export async function deleteRoleAssignment(
  tx: Transaction,
  scope: Scope,
  id: string,
): Promise<RoleAssignment> {
  const assignment = await tx.queryRow<RoleAssignment>(sql`
    ${SELECT_ROLE_ASSIGNMENTS} where r.id = ${id} and ${scope.matchBranch(sql`r.branch_id`)}`);
  if (!canManageRole(scope, assignment)) throw new ApiError('forbidden');

  const { role, userId, branchId } = assignment;
  lockUser(tx, userId);
  await removeRole(tx, assignment, scope.userId);
  if (role === 'employee' && branchId) {
    recordEmploymentEnd(tx, userId, branchId);
    await withdrawUntakenLeave(tx, userId, scope.userId);
    await handOverAppointments(tx, { branchId, therapistId: userId, byUserId: scope.userId });
  }
  return assignment;
}

/** Repeating it keeps the first `endDate`. */
export async function endEmployment(tx: Transaction, scope: Scope, userId: string): Promise<Employee> {
  const employee = await lockEmployee(tx, scope, userId);
  if (employee.endDate) return employee;
  const assignment = await getEmployeeRole(tx, userId);
  await deleteRoleAssignment(tx, scope, assignment.id);
  return getEmployee(tx, scope, userId);
}
