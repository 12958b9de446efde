import type { ParsedInput, RouteOutput } from '@/contract/routes';
import type { TopSeller } from '@/contract/routes/finance';
import { addLocalMonths, toInstant } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { matchEachBranch } from '../catalog/branches';

const RANK_COUNT = 5;

/** `sales` selects id, quantity and amount_vnd. Names are joined from `nameTable` after the ranking. */
function rankSales(db: Db, nameTable: Sql, sales: Sql): Promise<TopSeller[]> {
  return db.queryRows(sql`
    select id, name, quantity, amount_vnd
    from (${sales} order by amount_vnd desc, id limit ${RANK_COUNT}) ranked
    join ${nameTable} using (id)
    order by amount_vnd desc, id`);
}

/** A sale counts in the month of its service or handover, at what remains of its charge after refunds. */
export async function getTopSellers(
  db: Db,
  scope: Scope,
  { month, branchId }: ParsedInput<'getTopSellers'>,
): Promise<RouteOutput<'getTopSellers'>> {
  const isInScope = matchEachBranch(scope, sql`branch_id`, branchId);
  const startAt = toInstant(`${month}-01`);
  const endAt = addLocalMonths(startAt, 1);

  const selectSessions = (idColumn: Sql): Sql => sql`
    select ${idColumn} as id, count(*) as quantity, sum(price_vnd) as amount_vnd from appointments
    where status = 'completed' and start_at >= ${startAt} and start_at < ${endAt} and ${isInScope}
    group by ${idColumn}`;
  // An order's discount and redeemed points are spread over its lines in proportion to their prices.
  const productSales = sql`
    select l.product_id as id, sum(l.qty - l.refunded_qty) as quantity,
      sum(floor((l.qty - l.refunded_qty) * l.unit_price_vnd::numeric * o.total_vnd / greatest(o.subtotal_vnd, 1))) as amount_vnd
    from orders o join order_lines l on l.order_id = o.id
    where l.refunded_qty < l.qty and o.done_at >= ${startAt} and o.done_at < ${endAt} and ${isInScope}
    group by l.product_id`;

  const [services, therapists, products] = await Promise.all([
    rankSales(db, sql`services`, selectSessions(sql`service_id`)),
    rankSales(db, sql`users`, selectSessions(sql`therapist_id`)),
    rankSales(db, sql`products`, productSales),
  ]);
  return { services, products, therapists };
}
