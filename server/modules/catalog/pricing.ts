import { toLocalDate } from '@/contract/rules/time';
import { type Sql, sql } from '@/server/db/sql';

/** An expression for the best single promotion on a service or product today. Without a branch, chain-wide ones. */
export function selectDiscountPct(itemIdColumn: Sql, branchId: string | undefined, now: Date): Sql {
  const today = toLocalDate(now);
  return sql`(
    select coalesce(max(promotion.discount_pct), 0) from promotions promotion
    where promotion.active and promotion.end_date >= ${today} and promotion.start_date <= ${today}
      and (promotion.branch_id is null or promotion.branch_id = ${branchId})
      and ${itemIdColumn} = any(promotion.service_ids || promotion.product_ids))`;
}
