import { toLocalDate } from '@/contract/rules/time';
import { type Sql, sql } from '@/server/db/sql';

/** True when the alias `promotion` is active and today is within its dates. */
export function matchRunningPromotion(now: Date): Sql {
  const today = toLocalDate(now);
  return sql`promotion.active and promotion.end_date >= ${today} and promotion.start_date <= ${today}`;
}

/** An expression for the best single promotion on a service or product today. Without a branch, chain-wide ones. */
export function selectDiscountPct(itemIdColumn: Sql, branchId: string | undefined, now: Date): Sql {
  return sql`(
    select coalesce(max(promotion.discount_pct), 0) from promotions promotion
    where ${matchRunningPromotion(now)}
      and (promotion.branch_id is null or promotion.branch_id = ${branchId})
      and ${itemIdColumn} = any(promotion.service_ids || promotion.product_ids))`;
}
