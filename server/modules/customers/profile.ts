import { ACCESS } from '@/contract/access';
import type { CustomerNote, CustomerProfile } from '@/contract/routes/customers';
import { getTier } from '@/contract/rules/points';
import type { Db } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { selectLifetimePoints, selectPointsBalance } from '../points/queries';

export const SELECT_NOTES = sql`
  select note.id, note.customer_id, note.branch_id, note.text, note.created_at, author.name as author_name
  from customer_notes note join users author on author.id = note.by_user_id`;

/** The columns of the alias `u` that every customer record has. */
export function selectCustomerColumns(now: Date): Sql {
  return sql`u.name, u.phone, u.birthday, u.avatar_url, ${selectPointsBalance(sql`u.id`, now)} as points_balance`;
}

/** Whether the user `u` is on the list of the named branch, or of any of the caller's. Head office lists everyone. */
export function matchListed(scope: Scope, branchId?: string): Sql {
  if (!branchId && scope.isAdmin) return sql`true`;
  return sql`exists (
    select 1 from branch_customers link
    where link.customer_id = u.id and ${scope.matchBranch(sql`link.branch_id`, branchId)})`;
}

/** Whoever changes a phone can take the account over, so a partner may only when it holds nothing but their own data. */
function matchPhoneChangeable(scope: Scope): Sql {
  if (scope.isAdmin) return sql`true`;
  return sql`(
    u.first_signed_in_at is null and u.created_at_branch_id is not null
    and ${scope.narrowTo(ACCESS.manager).matchBranch(sql`u.created_at_branch_id`)}
    and not exists (select 1 from branch_customers where customer_id = u.id and branch_id <> u.created_at_branch_id)
    and not exists (select 1 from role_assignments where user_id = u.id)
    and not exists (select 1 from employees where user_id = u.id))`;
}

export async function getCustomerProfile(db: Db, scope: Scope, customerId: string): Promise<CustomerProfile> {
  const { lifetime, ...customer } = await db.queryRow<
    Omit<CustomerProfile, 'tier' | 'notes'> & { lifetime: number }
  >(sql`
    select u.id, ${selectCustomerColumns(db.now)}, u.member_code, true as is_listed,
      ${selectLifetimePoints(sql`u.id`)} as lifetime,
      ${matchPhoneChangeable(scope)} as can_change_phone,
      (select count(*) from appointments a
        where a.customer_id = u.id and a.status = 'completed' and ${scope.matchBranch(sql`a.branch_id`)}) as visit_count
    from users u
    where u.id = ${customerId} and u.deleted_at is null and ${matchListed(scope)}`);
  const notes = await db.queryRows<CustomerNote>(sql`
    ${SELECT_NOTES} where note.customer_id = ${customerId} and ${scope.matchBranch(sql`note.branch_id`)}
    order by note.id desc`);
  return { ...customer, tier: getTier(lifetime), notes };
}
