import { type Sql, sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';

/** Selects a `BranchStock` for each branch `b` in scope. A deactivated branch has no low stock. */
export function selectBranchStock(scope: Scope, branchId: string | undefined): Sql {
  return sql`
    select b.id, b.name,
      coalesce(stock.unit_count, 0) as unit_count,
      coalesce(stock.retail_value_vnd, 0) as retail_value_vnd,
      case when b.active then (select count(*) from products where active) - coalesce(stock.stocked_count, 0) else 0 end
        as low_stock_count
    from branches b
    left join (
      select branch_id,
        sum(quantity) filter (where metric = 'stock') as unit_count,
        sum(amount_vnd) filter (where metric = 'stock') as retail_value_vnd,
        sum(quantity) filter (where metric = 'stocked_products') as stocked_count
      from report_figures
      where metric in ('stock', 'stocked_products') and ${scope.matchBranch(sql`branch_id`, branchId)}
      group by branch_id) stock on stock.branch_id = b.id
    where ${scope.matchBranch(sql`b.id`, branchId)}`;
}
