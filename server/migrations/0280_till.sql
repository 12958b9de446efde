create table bank_accounts (
  branch_id uuid primary key references branches,
  bank_bin text not null,
  account_number text not null,
  account_name text not null
);

-- A bill is written when it is paid and never changes; a refund is a row of its own.
create table bills (
  id uuid primary key default new_id(),
  number bigint generated always as identity,
  branch_id uuid not null references branches,
  customer_id uuid not null references users,
  order_id uuid unique references orders,
  subtotal_vnd bigint not null,
  discount_vnd bigint not null check (discount_vnd between 0 and subtotal_vnd),
  discount_reason text,
  points_used bigint not null,
  total_vnd bigint not null check (total_vnd >= 0),
  change_vnd bigint not null,
  by_user_id uuid not null references users,
  paid_at timestamptz not null
);
create index on bills (branch_id, paid_at, id);
create index on bills (customer_id, paid_at, id);

-- ref_id is the appointment, the product or the course.
create table bill_lines (
  bill_id uuid not null references bills,
  line_index integer not null,
  kind text not null check (kind in ('appointment', 'product', 'course')),
  ref_id uuid not null,
  name text not null,
  qty integer not null check (qty > 0),
  unit_price_vnd bigint not null,
  primary key (bill_id, line_index)
);
create unique index bill_lines_paid_once on bill_lines (ref_id) where kind <> 'product';

-- A null method means that the payment gateway returns the money, so the till is not involved.
create table refunds (
  id uuid primary key default new_id(),
  branch_id uuid not null references branches,
  bill_id uuid references bills,
  source_type text not null check (source_type in ('appointment', 'order', 'course')),
  source_id uuid not null,
  amount_vnd bigint not null check (amount_vnd >= 0),
  method text check (method in ('cash', 'transfer', 'terminal')),
  reason text not null,
  by_user_id uuid not null references users,
  refunded_at timestamptz not null
);
create index on refunds (bill_id);
create index on refunds (source_id);

-- The till's ledger: the tenders of bills, and refunds with a negative amount.
create table till_entries (
  id uuid primary key default new_id(),
  branch_id uuid not null references branches,
  date date not null,
  method text not null check (method in ('cash', 'transfer', 'terminal')),
  amount_vnd bigint not null,
  bill_id uuid references bills,
  refund_id uuid references refunds,
  check (num_nonnulls(bill_id, refund_id) = 1)
);
create index on till_entries (branch_id, date) include (method, amount_vnd, bill_id);
create index on till_entries (bill_id);

-- expected_vnd and counted_vnd map each method to an amount.
-- movement_count is the number of the day's till_movements that the close covers.
create table cash_closes (
  id uuid primary key default new_id(),
  branch_id uuid not null references branches,
  date date not null,
  opening_cash_vnd bigint not null,
  expected_vnd jsonb not null,
  counted_vnd jsonb not null,
  movement_count integer not null,
  note text,
  by_user_id uuid not null references users,
  closed_at timestamptz not null
);
create index on cash_closes (branch_id, date, id) include (movement_count);

alter table appointments add column bill_id uuid references bills;

-- A session of a course is prepaid. PostgreSQL inlines the function, and the index repeats its condition.
create function is_unpaid(a appointments) returns boolean language sql immutable parallel safe
  return a.status = 'completed' and a.bill_id is null and a.course_id is null and a.price_vnd > 0;
create view unpaid_appointments as select * from appointments a where is_unpaid(a);
create index appointments_unpaid on appointments (branch_id, start_at, id)
  where status = 'completed' and bill_id is null and course_id is null and price_vnd > 0;

-- A cash order from the app is paid on pickup or delivery and has no bill, but its money is in the till.
create view till_movements as
  select branch_id, date, method, amount_vnd, case when bill_id is null then 'refund' else 'bill' end as source
  from till_entries
  union all
  select branch_id, local_date(done_at), 'cash', total_vnd, 'order'
  from orders where status = 'done' and pay_method = 'cash' and not is_counter_sale;
create index orders_paid_in_cash on orders (branch_id, local_date(done_at)) include (done_at, total_vnd)
  where status = 'done' and pay_method = 'cash' and not is_counter_sale;

create view unclosed_till_days as
  select branch_id, date from till_movements movement
  group by branch_id, date
  having count(*) > (
    select coalesce(max(movement_count), 0) from cash_closes
    where branch_id = movement.branch_id and date = movement.date);
