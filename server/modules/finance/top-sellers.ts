import type { ParsedInput, RouteOutput } from '@/contract/routes';
import type { Db } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { matchFigureBranch } from '../report-totals/queries';

const RANK_COUNT = 5;

/** A sale counts in the month of its service or handover, at what remains of its charge after refunds. */
export function getTopSellers(
  db: Db,
  scope: Scope,
  { month, branchId }: ParsedInput<'getTopSellers'>,
): Promise<RouteOutput<'getTopSellers'>> {
  const selectRanking = (metric: Sql, nameTable: Sql): Sql => sql`to_json(array(
    select json_build_object(
      'id', item_id, 'name', (select name from ${nameTable} where id = item_id),
      'quantity', quantity, 'amountVnd', amount_vnd)
    from (
      select item_id, sum(quantity) as quantity, sum(amount_vnd) as amount_vnd from report_figures
      where metric = ${metric} and date = ${`${month}-01`} and ${matchFigureBranch(scope, branchId)}
      group by item_id having sum(quantity) > 0
      order by amount_vnd desc, item_id limit ${RANK_COUNT}) ranked))`;

  return db.queryRow(sql`
    select ${selectRanking(sql`'service_sales'`, sql`services`)} as services,
      ${selectRanking(sql`'product_sales'`, sql`products`)} as products,
      ${selectRanking(sql`'therapist_sales'`, sql`users`)} as therapists`);
}
