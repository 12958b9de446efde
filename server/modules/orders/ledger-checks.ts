import { POINT_VALUE_VND, VND_PER_EARNED_POINT } from '@/contract/rules/points';
import { sql } from '@/server/db/sql';
import type { LedgerCheck } from '@/server/jobs/verify';

export const orderLedgerChecks: LedgerCheck[] = [
  {
    name: 'reserved stock',
    selectMismatches: sql`
      select branch_id, product_id, s.reserved, ordered.qty as ordered_qty
      from stock_levels s
      full join (
        select o.branch_id, line.product_id, sum(line.qty) as qty
        from orders o join order_lines line on line.order_id = o.id
        where o.status in ('placed', 'packed', 'ready') group by 1, 2) ordered using (branch_id, product_id)
      where coalesce(s.reserved, 0) <> coalesce(ordered.qty, 0)`,
  },
  {
    name: 'order totals',
    selectMismatches: sql`
      select o.id, o.subtotal_vnd, o.total_vnd, lines.amount_vnd as lines_vnd
      from orders o
      left join (select order_id, sum(qty * unit_price_vnd) as amount_vnd from order_lines group by order_id) lines
        on lines.order_id = o.id
      where o.subtotal_vnd is distinct from lines.amount_vnd
        or o.total_vnd <> o.subtotal_vnd - o.discount_vnd - o.points_used * ${POINT_VALUE_VND}`,
  },
  {
    name: 'order income',
    selectMismatches: sql`
      select o.id, o.status, o.total_vnd, o.refunded_vnd, posted.amount_vnd as posted_vnd
      from orders o
      left join (
        select source_id, sum(amount_vnd) as amount_vnd from finance_entries
        where source_type = 'order' group by source_id) posted on posted.source_id = o.id
      where coalesce(posted.amount_vnd, 0) <> case when o.status = 'done' then o.total_vnd - o.refunded_vnd else 0 end`,
  },
  {
    // Only credits are compared for earned points, since taking them back stops at a balance of zero.
    name: 'order points',
    selectMismatches: sql`
      select o.id, o.status, o.total_vnd, o.points_used, ledger.redeemed, ledger.earned
      from orders o
      left join (
        select ref_id, -sum(delta) filter (where reason = 'redeem') as redeemed,
          sum(delta) filter (where reason = 'order' and delta > 0) as earned
        from point_entries where reason in ('redeem', 'order') group by ref_id) ledger on ledger.ref_id = o.id
      where coalesce(ledger.redeemed, 0) <> case when o.status = 'cancelled' then 0 else o.points_used - o.restored_points end
        or coalesce(ledger.earned, 0) <> case when o.status = 'done' then o.total_vnd / ${VND_PER_EARNED_POINT} else 0 end`,
  },
  {
    // Returned lines may have been paid out by the branch, so the card can hold up to the whole total.
    name: 'card payments',
    selectMismatches: sql`
      select o.id, o.status, o.pay_status, o.total_vnd, card.kept_vnd
      from orders o
      cross join lateral (
        select coalesce(sum(amount_vnd - refund_vnd), 0) as kept_vnd from card_payments
        where order_id = o.id and status in ('paid', 'refunding', 'refunded')) card
      where o.pay_method = 'card' and case
        when o.status = 'cancelled' or o.pay_status in ('unpaid', 'failed') then card.kept_vnd <> 0
        else card.kept_vnd not between o.total_vnd - o.refunded_vnd and o.total_vnd end`,
  },
];
