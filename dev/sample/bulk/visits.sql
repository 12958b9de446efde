-- Appointments, their bills, and the products sold with them. Reads sample_input.
create temporary table visits as
select new_id() as id, planned.*,
  case when status = 'completed' then new_id() end as bill_id,
  case when product_id is not null then new_id() end as order_id
from (
  select "branchId" as branch_id, "cashierId" as cashier_id, "therapistId" as therapist_id,
    "customerId" as customer_id, "isAnyTherapist" as any_therapist, status, method,
    "startAt" as start_at, "startAt" + service.duration_min * interval '1 minute' as end_at,
    least("startAt" - interval '50 hours', now - interval '5 hours') as booked_at,
    service.id as service_id, service.name as service_name, service.price_vnd as service_vnd,
    product.id as product_id, product.name as product_name, coalesce(product.price_vnd, 0) as product_vnd
  from sample_input
  cross join json_to_recordset(visits) as (
    "branchId" uuid, "cashierId" uuid, "therapistId" uuid, "customerId" uuid, "serviceId" uuid, "productId" uuid,
    "isAnyTherapist" boolean, "startAt" timestamptz, status text, method text)
  join services service on service.id = "serviceId"
  left join products product on product.id = "productId"
  order by end_at
) planned;

insert into branch_customers (customer_id, branch_id, search_name, created_at)
select customer_id, branch_id, search_name, min(booked_at)
from visits join users on users.id = customer_id
group by customer_id, branch_id, search_name;

insert into orders (id, customer_id, branch_id, fulfilment, subtotal_vnd, points_used, total_vnd,
  pay_method, pay_status, status, is_counter_sale, seller_id, done_at, created_at)
select order_id, customer_id, branch_id, 'pickup', product_vnd, 0, product_vnd,
  'cash', 'paid', 'done', true, therapist_id, end_at, end_at
from visits where order_id is not null order by end_at;

insert into order_lines (order_id, product_id, line_number, qty, unit_price_vnd)
select order_id, product_id, 1, 1, product_vnd from visits where order_id is not null;

insert into order_events (order_id, type, by_user_id, at)
select order_id, unnest(array['placed', 'packed', 'ready', 'done']), cashier_id, end_at
from visits where order_id is not null;

insert into bills (id, branch_id, customer_id, order_id, subtotal_vnd, discount_vnd, points_used, total_vnd,
  change_vnd, by_user_id, paid_at)
select bill_id, branch_id, customer_id, order_id, service_vnd + product_vnd, 0, 0, service_vnd + product_vnd,
  0, cashier_id, end_at
from visits where bill_id is not null order by end_at;

insert into bill_lines (bill_id, line_index, kind, ref_id, name, qty, unit_price_vnd)
select bill_id, 0, 'appointment', id, service_name, 1, service_vnd from visits where bill_id is not null
union all
select bill_id, 1, 'product', product_id, product_name, 1, product_vnd from visits where order_id is not null;

insert into till_entries (branch_id, date, method, amount_vnd, bill_id)
select branch_id, local_date(end_at), method, service_vnd + product_vnd, bill_id
from visits where bill_id is not null;

insert into appointments (id, customer_id, branch_id, service_id, therapist_id, any_therapist, start_at, end_at,
  status, status_changed_at, price_vnd, checked_in_at, bill_id, created_at)
select id, customer_id, branch_id, service_id, therapist_id, any_therapist, start_at, end_at, status,
  case status
    when 'completed' then end_at
    when 'no_show' then start_at + interval '30 minutes'
    when 'cancelled' then start_at - interval '24 hours'
    else booked_at + interval '10 minutes'
  end,
  service_vnd, case when status = 'completed' then start_at end, bill_id, booked_at
from visits;

insert into appointment_events (appointment_id, type, at)
select id, unnest(array['pending', status]), unnest(array[created_at, status_changed_at]) from appointments;
