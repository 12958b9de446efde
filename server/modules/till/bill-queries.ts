import type { Bill, Refund } from '@/contract/routes/bills';
import type { Db } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';

export const REFUND_COLUMNS = sql`id, source_type, source_id, amount_vnd, method, reason, refunded_at`;

const SUMMARY_COLUMNS = sql`
  bill.id, bill.number, bill.branch_id, bill.customer_id, bill.total_vnd, bill.paid_at,
  (select name from branches where id = bill.branch_id) as branch_name,
  (select name from users where id = bill.customer_id) as customer_name,
  (select coalesce(sum(amount_vnd), 0) from refunds where bill_id = bill.id) as refunded_vnd`;

/** Selects from the alias `bill`. */
export const SELECT_BILL_SUMMARIES = sql`select ${SUMMARY_COLUMNS} from bills bill`;

async function queryBill(db: Db, condition: Sql): Promise<Bill> {
  const { hasRefunds, ...bill } = await db.queryRow<Omit<Bill, 'refunds'> & { hasRefunds: boolean }>(sql`
    select ${SUMMARY_COLUMNS}, bill.order_id, bill.subtotal_vnd, bill.discount_vnd, bill.discount_reason,
      bill.points_used, bill.change_vnd, exists (select 1 from refunds where bill_id = bill.id) as has_refunds,
      (select address_text from branches where id = bill.branch_id) as branch_address,
      (select name from users where id = bill.by_user_id) as cashier_name,
      array(
        select json_build_object(
          'kind', kind, 'refId', ref_id, 'name', name, 'qty', qty, 'unitPriceVnd', unit_price_vnd)
        from bill_lines where bill_id = bill.id order by line_index) as lines,
      array(
        select json_build_object('method', method, 'amountVnd', amount_vnd)
        from till_entries where bill_id = bill.id order by id) as payments
    from bills bill where ${condition}`);
  if (!hasRefunds) return { ...bill, refunds: [] };
  const refunds = await db.queryRows<Refund>(
    sql`select ${REFUND_COLUMNS} from refunds where bill_id = ${bill.id} order by id`,
  );
  return { ...bill, refunds };
}

/** Applies no scope. */
export function getBill(db: Db, id: string): Promise<Bill> {
  return queryBill(db, sql`bill.id = ${id}`);
}

/** A bill is visible to its customer and its branch's desk. */
export function getVisibleBill(db: Db, scope: Scope, id: string): Promise<Bill> {
  return queryBill(
    db,
    sql`bill.id = ${id} and (bill.customer_id = ${scope.userId} or ${scope.matchBranch(sql`bill.branch_id`)})`,
  );
}
