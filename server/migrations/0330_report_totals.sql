-- Running totals, so that a report over the whole chain reads a few rows instead of every record.
--
-- A fact is what one record adds to one metric; the list_report_facts functions define them all.
-- A write appends the difference in its record's facts to report_changes, where writers never wait for each
-- other. The sweep moves those rows into report_totals. Reports read report_figures, which is the two together.

call lock_tables('appointments', 'branch_stock', 'course_entries', 'finance_entries', 'order_lines', 'orders',
  'products', 'stock_levels');

-- Only reports read these.
drop index appointments_sales, orders_branch_id_done_at_idx, course_entries_date_type_amount_vnd_idx,
  course_entries_branch_id_date_type_amount_vnd_serving_branc_idx;

-- date is a day, the first day of a month, or null for a current balance. item_id is what a ranking ranks.
create type report_fact as (
  metric text collate "C",
  branch_id uuid,
  date date,
  item_id uuid,
  quantity bigint,
  amount_vnd numeric
);

create table report_changes of report_fact;

-- A null branch_id is the whole chain.
create table report_totals of report_fact (
  unique nulls not distinct (metric, branch_id, date, item_id)
) with (fillfactor = 80);

create view report_figures as
  select * from report_totals
  union all select * from report_changes
  union all select metric, null, date, item_id, quantity, amount_vnd from report_changes;

create function first_of_month(day date) returns date language sql immutable parallel safe
  return date_trunc('month', day::timestamp)::date;

create function is_low_stock(is_active boolean, quantity bigint, low_threshold integer) returns boolean
  language sql immutable parallel safe
  return is_active and quantity <= low_threshold;

create or replace view branch_stock as
select level.*,
  greatest(quantity - reserved, 0) as available,
  is_low_stock(active, quantity, low_threshold) as is_low
from (
  select branch.id as branch_id, product.id as product_id,
    product.name, product.search_name, product.category, product.image_url, product.price_vnd, product.active,
    coalesce(stored.quantity, 0) as quantity,
    coalesce(stored.reserved, 0) as reserved,
    coalesce(stored.low_threshold, 5) as low_threshold
  from branches branch
  cross join products product
  left join stock_levels stored on stored.branch_id = branch.id and stored.product_id = product.id
) level;

create function list_report_facts(a appointments) returns setof report_fact language sql stable parallel safe
begin atomic
  select metric, a.branch_id, date, item_id, 1::bigint, amount_vnd::numeric
  from (values
    ('booked_appointments', a.status <> 'cancelled', local_date(a.start_at), null, 0),
    ('unfinished_appointments', a.status in ('pending', 'confirmed', 'in_service'), local_date(a.start_at), null, 0),
    ('completed_appointments', a.status = 'completed', local_date(a.start_at), null, 0),
    ('service_sales', a.status = 'completed', first_of_month(local_date(a.start_at)), a.service_id, a.price_vnd),
    ('therapist_sales', a.status = 'completed', first_of_month(local_date(a.start_at)), a.therapist_id, a.price_vnd)
  ) as fact (metric, is_counted, date, item_id, amount_vnd)
  where is_counted;
end;

create function list_report_facts(entry finance_entries) returns setof report_fact language sql stable parallel safe
begin atomic
  select 'income', entry.branch_id, entry.date, null::uuid, 1::bigint, entry.amount_vnd::numeric
  where entry.kind = 'income';
end;

create function list_report_facts(entry course_entries) returns setof report_fact language sql stable parallel safe
begin atomic
  select 'courses_' || entry.type, entry.branch_id, first_of_month(entry.date), null::uuid, 1::bigint,
    entry.amount_vnd::numeric;
end;

-- A sale counts in the month of its handover, at what remains after refunds. The order's discount and redeemed
-- points are spread over its lines in proportion to their prices.
create function list_report_facts(o orders, line order_lines) returns setof report_fact
  language sql stable parallel safe
begin atomic
  select 'product_sales', o.branch_id, first_of_month(local_date(o.done_at)), line.product_id,
    (line.qty - line.refunded_qty)::bigint,
    floor((line.qty - line.refunded_qty) * line.unit_price_vnd::numeric * o.total_vnd / greatest(o.subtotal_vnd, 1))
  where o.done_at is not null;
end;

create function list_report_facts(o orders) returns setof report_fact language sql stable parallel safe
begin atomic
  select fact.* from order_lines line, list_report_facts(o, line) fact where line.order_id = o.id;
end;

create function list_report_facts(line order_lines) returns setof report_fact language sql stable parallel safe
begin atomic
  select fact.* from orders o, list_report_facts(o, line) fact where o.id = line.order_id;
end;

-- A product without a level is low, so the products that are not low are the ones to count.
create function list_report_facts(product products, level stock_levels) returns setof report_fact
  language sql stable parallel safe
begin atomic
  select metric, level.branch_id, null::date, null::uuid, quantity, amount_vnd
  from (values
    ('stock', true, level.quantity, level.quantity::numeric * product.price_vnd),
    ('stocked_products', product.active and not is_low_stock(product.active, level.quantity, level.low_threshold), 1, 0)
  ) as fact (metric, is_counted, quantity, amount_vnd)
  where is_counted;
end;

create function list_report_facts(product products) returns setof report_fact language sql stable parallel safe
begin atomic
  select fact.* from stock_levels level, list_report_facts(product, level) fact where level.product_id = product.id;
end;

create function list_report_facts(level stock_levels) returns setof report_fact language sql stable parallel safe
begin atomic
  select fact.* from products product, list_report_facts(product, level) fact where product.id = level.product_id;
end;

create view report_facts as
  select fact.* from appointments a, list_report_facts(a) fact
  union all select fact.* from finance_entries entry, list_report_facts(entry) fact
  union all select fact.* from course_entries entry, list_report_facts(entry) fact
  union all select fact.* from order_lines line, list_report_facts(line) fact
  union all select fact.* from stock_levels level, list_report_facts(level) fact;

-- What report_figures must add up to. It reads every record.
create view recalculated_report_totals as
  select metric, branch_id, date, item_id, sum(quantity)::bigint as quantity, sum(amount_vnd) as amount_vnd
  from (
    select metric, branch_id, date, item_id, sum(quantity) as quantity, sum(amount_vnd) as amount_vnd
    from report_facts group by metric, branch_id, date, item_id) branch_total
  group by metric, rollup (branch_id), date, item_id;

create function record_report_changes() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    insert into report_changes select * from list_report_facts(new);
  else
    insert into report_changes
    select metric, branch_id, date, item_id, sum(quantity), sum(amount_vnd)
    from (
      select * from list_report_facts(new)
      union all select metric, branch_id, date, item_id, -quantity, -amount_vnd from list_report_facts(old)) fact
    group by metric, branch_id, date, item_id
    having sum(quantity) <> 0 or sum(amount_vnd) <> 0;
  end if;
  return null;
end $$;

-- Without it, a stock move and a concurrent change of price would each miss the other's effect on the stock value.
create function lock_level_product() returns trigger language plpgsql as $$
begin
  perform from products where id = new.product_id for share;
  return new;
end $$;

create trigger lock_level_product before update of quantity, low_threshold on stock_levels
  for each row execute function lock_level_product();

-- No row of these tables is ever deleted. A new order or product has no lines or levels yet.
create trigger record_report_changes after insert or update of status, start_at, therapist_id, price_vnd
  on appointments for each row execute function record_report_changes();
create trigger record_report_changes after insert
  on finance_entries for each row execute function record_report_changes();
create trigger record_report_changes after insert
  on course_entries for each row execute function record_report_changes();
create trigger record_report_changes after update of done_at
  on orders for each row execute function record_report_changes();
create trigger record_report_changes after insert or update
  on order_lines for each row execute function record_report_changes();
create trigger record_report_changes after update of price_vnd, active
  on products for each row execute function record_report_changes();
create trigger record_report_changes after insert or update of quantity, low_threshold
  on stock_levels for each row execute function record_report_changes();

insert into report_totals select * from recalculated_report_totals order by metric, branch_id, date;
analyze report_totals;
