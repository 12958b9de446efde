-- The income, expenses, commissions and points that follow from visits.sql and stock.sql.
create temporary table charges as
select 'appointment' as source_type, id as source_id, 'service' as category, 'service' as point_reason,
  service_name as label, service_vnd as amount_vnd, branch_id, customer_id, therapist_id, end_at as at
from visits where status = 'completed'
union all
select 'order', id, 'product', 'order', code, total_vnd, branch_id, customer_id, seller_id, done_at from orders;

insert into finance_entries (branch_id, kind, category, amount_vnd, date, note, source_type, source_id,
  by_user_id, created_at)
select branch_id, 'income', category, amount_vnd, local_date(at), case when source_type = 'order' then label end,
  source_type, source_id, therapist_id, at
from charges
union all
select branch_id, 'expense', 'stock', qty * unit_cost_vnd, local_date(at), products.name || ' × ' || qty,
  'stock_move', move.id, by_user_id, at
from stock_moves move join products on products.id = product_id
where type = 'in'
order by at;

insert into finance_totals (branch_id, month, kind, category, amount_vnd, entry_count)
select branch_id, to_char(date, 'YYYY-MM'), kind, category, sum(amount_vnd), count(*)
from finance_entries group by 1, 2, 3, 4;

insert into commission_entries (employee_id, branch_id, source_type, source_id, base_vnd, percent, amount_vnd, at)
select therapist_id, charges.branch_id, source_type, source_id, amount_vnd, percent, floor(amount_vnd * percent / 100), at
from charges
join employees on user_id = therapist_id
cross join lateral (
  select case source_type when 'order' then product_commission_pct else service_commission_pct end as percent) rate
order by at;

create temporary table lots as
select new_id() as id, earning.*, case when expires_at <= now then new_id() end as expiry_entry_id
from (
  select charges.*, now, amount_vnd / vnd_per_point as points, at + interval '12 months' as expires_at
  from charges, sample_input order by at
) earning;

insert into point_entries (id, customer_id, delta, lifetime_delta, reason, ref_id, branch_id, note, at)
select id, customer_id, points, points, point_reason, source_id, branch_id, label, at from lots
union all
select expiry_entry_id, customer_id, -points, 0, 'expire', null, null, null, expires_at
from lots where expiry_entry_id is not null;

insert into point_lots (id, customer_id, remaining, expires_at)
select id, customer_id, case when expiry_entry_id is null then points else 0 end, expires_at from lots;

insert into point_allocations (entry_id, lot_id, points)
select expiry_entry_id, id, points from lots where expiry_entry_id is not null;

-- Spares the first sweep hundreds of reminders to made-up people.
insert into sent_reminders (type, ref_id, target_at)
select distinct 'points_expiry', customer_id, date_trunc('day', expires_at, 'Asia/Ho_Chi_Minh')
from lots where expires_at between now and now + interval '2 months';

-- A small sample gives the planner enough for the API calls that follow.
set default_statistics_target = 5;
analyze;
