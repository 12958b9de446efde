import type { PointsSummary } from '@/contract/routes/points';
import { getTier } from '@/contract/rules/points';
import type { Db } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';

export const SELECT_POINT_ENTRIES = sql`
  select entry.id, entry.customer_id, entry.delta, entry.reason, entry.ref_id, entry.note, entry.at,
    branch.name as branch_name
  from point_entries entry left join branches branch on branch.id = entry.branch_id`;

/** An expression for the spendable balance. It leaves out expired points before the sweep has written them off. */
export function selectPointsBalance(customerId: Sql, now: Date): Sql {
  return sql`(
    select coalesce(sum(lot.remaining), 0) from point_lots lot
    where lot.customer_id = ${customerId} and lot.remaining > 0 and lot.expires_at > ${now})`;
}

export function selectLifetimePoints(customerId: Sql): Sql {
  return sql`(select coalesce(sum(lifetime_delta), 0) from point_entries where customer_id = ${customerId})`;
}

export async function getPointsSummary(db: Db, customerId: string): Promise<PointsSummary> {
  const summary = await db.queryRow<Omit<PointsSummary, 'tier'>>(sql`
    select u.member_code,
      ${selectPointsBalance(sql`u.id`, db.now)} as balance,
      ${selectLifetimePoints(sql`u.id`)} as lifetime,
      (select json_build_object('date', local_date(expires_at), 'points', sum(remaining))
        from point_lots where customer_id = u.id and remaining > 0 and expires_at > ${db.now}
        group by local_date(expires_at) order by local_date(expires_at) limit 1) as next_expiry
    from users u where u.id = ${customerId}`);
  return { ...summary, tier: getTier(summary.lifetime) };
}
