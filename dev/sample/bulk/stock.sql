-- A delivery on the 1st covers the month's sales exactly, so every stock level ends at its opening count.
insert into stock_moves (branch_id, product_id, type, qty, delta, quantity_after, unit_cost_vnd, ref_id, note,
  by_user_id, at)
select branch_id, product_id, type, abs(delta), delta,
  level.quantity + sum(delta) over (partition by branch_id, product_id order by at, ref_id),
  unit_cost_vnd, ref_id, note, by_user_id, at
from (
  select visits.branch_id, product_id, 'sale' as type, -1 as delta, null as unit_cost_vnd, order_id as ref_id,
    orders.code as note, cashier_id as by_user_id, end_at as at
  from visits join orders on orders.id = order_id
  union all
  select branch_id, product_id, 'in', count(*), product_vnd / 2, null, 'Nhập từ kho tổng', partner.user_id, delivered_at
  from visits
  join (select branch_id, user_id from role_assignments where role = 'partner') partner using (branch_id)
  cross join lateral (
    select date_trunc('month', end_at, 'Asia/Ho_Chi_Minh') + interval '8 hours 30 minutes' as delivered_at) delivery
  where order_id is not null
  group by branch_id, product_id, product_vnd, partner.user_id, delivered_at
) move
join stock_levels level using (branch_id, product_id)
order by at, ref_id;
