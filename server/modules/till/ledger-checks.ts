import { sql } from '@/server/db/sql';
import type { LedgerCheck } from '@/server/jobs/verify';

export const tillLedgerChecks: LedgerCheck[] = [
  {
    name: 'bill payments',
    selectMismatches: sql`
      select bill.id, bill.total_vnd, coalesce(sum(entry.amount_vnd), 0) as paid_vnd
      from bills bill left join till_entries entry on entry.bill_id = bill.id
      group by bill.id having bill.total_vnd <> coalesce(sum(entry.amount_vnd), 0)`,
  },
  {
    name: 'bill lines',
    selectMismatches: sql`
      select bill.id, bill.subtotal_vnd, coalesce(sum(line.qty * line.unit_price_vnd), 0) as lines_vnd
      from bills bill left join bill_lines line on line.bill_id = bill.id
      group by bill.id having bill.subtotal_vnd <> coalesce(sum(line.qty * line.unit_price_vnd), 0)`,
  },
  {
    // A refund lowers an appointment's price, so it is added back. Orders and courses keep their price.
    name: 'bill charges',
    selectMismatches: sql`
      select bill.id, bill.total_vnd, coalesce(sum(charge.amount_vnd), 0) as charged_vnd
      from bills bill
      left join (
        select bill_id, price_vnd as amount_vnd from appointments where bill_id is not null
        union all
        select bill_id, amount_vnd from refunds where source_type = 'appointment'
        union all
        select bills.id, orders.total_vnd from bills join orders on orders.id = bills.order_id
        union all
        select line.bill_id, course.price_vnd from bill_lines line join courses course on course.id = line.ref_id
      ) charge on charge.bill_id = bill.id
      group by bill.id having bill.total_vnd <> coalesce(sum(charge.amount_vnd), 0)`,
  },
  {
    name: 'refund payouts',
    selectMismatches: sql`
      select refund.id, refund.amount_vnd, -entry.amount_vnd as paid_out_vnd
      from refunds refund left join till_entries entry on entry.refund_id = refund.id
      where refund.method is not null and refund.amount_vnd <> -coalesce(entry.amount_vnd, 0)`,
  },
];
