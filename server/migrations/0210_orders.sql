create table addresses (
  id uuid primary key default new_id(),
  user_id uuid not null references users,
  recipient_name text not null,
  recipient_phone text not null,
  address_text text not null
);
create index on addresses (user_id, id);

create sequence order_numbers start 10001;

-- A null recipient is the customer. restored_points counts redeemed points given back for returned lines.
create table orders (
  id uuid primary key default new_id(),
  code text not null default 'SL-' || nextval('order_numbers'),
  customer_id uuid not null references users,
  branch_id uuid not null references branches,
  fulfilment text not null check (fulfilment in ('delivery', 'pickup')),
  address_text text,
  recipient_name text,
  recipient_phone text,
  subtotal_vnd bigint not null,
  discount_vnd bigint not null default 0,
  points_used bigint not null,
  total_vnd bigint not null check (total_vnd >= 0),
  refunded_vnd bigint not null default 0,
  restored_points bigint not null default 0,
  pay_method text not null check (pay_method in ('card', 'cash')),
  pay_status text not null default 'unpaid' check (pay_status in ('unpaid', 'paid', 'refunded', 'failed')),
  status text not null default 'placed'
    check (status in ('placed', 'packed', 'shipped', 'ready', 'done', 'cancelled')),
  is_counter_sale boolean not null default false,
  seller_id uuid references users,
  done_at timestamptz,
  created_at timestamptz not null,
  check (refunded_vnd between 0 and total_vnd)
);
create index on orders (customer_id, created_at, id);
create index on orders (branch_id, created_at, id);
create index on orders (created_at, id);
create index on orders (status, branch_id, created_at, id);
create index on orders (branch_id, done_at) where done_at is not null;
create index orders_awaiting_payment on orders (created_at)
  where status = 'placed' and pay_method = 'card' and pay_status in ('unpaid', 'failed');

create table order_lines (
  order_id uuid not null references orders,
  product_id uuid not null references products,
  line_number integer not null,
  qty integer not null check (qty > 0),
  unit_price_vnd bigint not null,
  refunded_qty integer not null default 0,
  primary key (order_id, product_id),
  check (refunded_qty between 0 and qty)
);

create table order_events (
  order_id uuid not null references orders,
  id uuid not null default new_id(),
  type text not null,
  by_user_id uuid,
  at timestamptz not null,
  primary key (order_id, id)
);

-- One row per attempt to pay by card. Its id is the reference that the gateway knows.
create table card_payments (
  id uuid primary key default new_id(),
  order_id uuid not null references orders,
  amount_vnd bigint not null,
  status text not null default 'pending'
    check (status in ('pending', 'failed', 'paid', 'refunding', 'refunded')),
  checkout_url text,
  refund_vnd bigint not null default 0,
  refund_failure_count integer not null default 0,
  created_at timestamptz not null,
  check (refund_vnd between 0 and amount_vnd)
);
create index on card_payments (order_id, id);
create index card_payments_refunding on card_payments (order_id) where status = 'refunding';
