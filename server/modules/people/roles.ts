import type { Actor, Role } from '@/contract/access';
import { ApiError } from '@/contract/api-error';
import type { User } from '@/contract/routes/profile';
import type { RoleAssignment } from '@/contract/routes/roles';
import type { Db, Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { recordAudit } from '../audit/audit-log';
import { lockActiveUser } from './users';

export const SELECT_ROLE_ASSIGNMENTS = sql`
  select r.id, r.user_id, r.role, r.branch_id, u.name, u.phone,
    (select name from branches where id = r.branch_id) as branch_name,
    (select job from employees where r.role = 'employee' and user_id = r.user_id and end_date is null) as job
  from role_assignments r
  join users u on u.id = r.user_id`;

/** Everyone holds this role, so it is derived instead of stored. */
export function getCustomerRole({ id, name, phone }: User): RoleAssignment {
  return { id, userId: id, role: 'customer', branchId: null, branchName: null, job: null, name, phone };
}

export async function listUserRoles(db: Db, user: User): Promise<RoleAssignment[]> {
  const assignments = await db.queryRows<RoleAssignment>(
    sql`${SELECT_ROLE_ASSIGNMENTS} where r.user_id = ${user.id} order by r.id`,
  );
  return [getCustomerRole(user), ...assignments];
}

/** Who to notify among `actors` at a branch. Admins count only for a branch that has no partner. */
export async function listBranchUserIds(
  db: Db,
  branchId: string,
  actors: readonly Actor[],
): Promise<string[]> {
  const rows = await db.queryRows<{ userId: string }>(sql`
    select distinct r.user_id
    from role_assignments r
    left join employees e on r.role = 'employee' and e.user_id = r.user_id and e.end_date is null
    where (r.branch_id = ${branchId} or r.branch_id is null)
      and (r.role = any(${actors}) or e.job = any(${actors}))
      and (r.role <> 'admin' or not exists (
        select 1 from role_assignments p where p.role = 'partner' and p.branch_id = ${branchId}))`);
  return rows.map((row) => row.userId);
}

/** Admins manage any role; a partner manages only `employee`, in their own branches. */
export function canManageRole(
  scope: Scope,
  { role, branchId }: { role: Role; branchId: string | null },
): boolean {
  return scope.isAdmin || (role === 'employee' && branchId !== null && scope.hasBranch(branchId));
}

function markRolesStale(tx: Transaction, userId: string): void {
  tx.markStale(['profile'], { userIds: [userId] });
  tx.markStale(['roles'], { allBranches: true });
}

/** Granting a role that the user already holds changes nothing. */
export async function grantRole(
  tx: Transaction,
  { userId, role, branchId }: { userId: string; role: Exclude<Role, 'customer'>; branchId: string | null },
  byUserId: string | null,
): Promise<RoleAssignment> {
  const [, insertedCount, assignment] = await Promise.all([
    lockActiveUser(tx, userId),
    tx.execute(sql`
      insert into role_assignments (user_id, role, branch_id) values (${userId}, ${role}, ${branchId})
      on conflict do nothing`),
    tx.findRow<RoleAssignment>(sql`
      ${SELECT_ROLE_ASSIGNMENTS}
      where r.user_id = ${userId} and r.role = ${role} and r.branch_id is not distinct from ${branchId}`),
  ]);
  // The only other conflict is the index that allows one employee role per user.
  if (!assignment) throw new ApiError('employed_elsewhere');

  if (insertedCount > 0) {
    recordAudit(tx, { action: 'role_granted', byUserId, branchId, subjectUserId: userId, after: role });
    markRolesStale(tx, userId);
  }
  return assignment;
}

export async function removeRole(
  tx: Transaction,
  assignment: RoleAssignment,
  byUserId: string,
): Promise<void> {
  const { id, userId, role, branchId } = assignment;
  if (role === 'admin') {
    tx.acquireLock('admins');
    const otherAdmin = await tx.findRow(
      sql`select 1 from role_assignments where role = 'admin' and id <> ${id}`,
    );
    if (!otherAdmin) throw new ApiError('last_admin');
  }
  await tx.queryRow(sql`delete from role_assignments where id = ${id} returning id`);
  recordAudit(tx, { action: 'role_removed', byUserId, branchId, subjectUserId: userId, before: role });
  markRolesStale(tx, userId);
}
