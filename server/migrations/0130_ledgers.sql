create table point_entries (
  id uuid primary key default new_id(),
  customer_id uuid not null references users,
  delta bigint not null,
  lifetime_delta bigint not null,
  reason text not null check (reason in ('service', 'order', 'redeem', 'adjust', 'expire')),
  ref_id uuid,
  branch_id uuid references branches,
  note text,
  at timestamptz not null
);
create index on point_entries (customer_id, at, id);

-- The unspent part of each earning. A lot has the id of the entry that earned it.
create table point_lots (
  id uuid primary key references point_entries,
  customer_id uuid not null,
  remaining bigint not null check (remaining >= 0),
  expires_at timestamptz not null
);
create index on point_lots (customer_id, expires_at) include (remaining) where remaining > 0;
create index on point_lots (expires_at) where remaining > 0;

-- Which lots an entry took points from (positive) or gave them back to (negative).
create table point_allocations (
  entry_id uuid not null references point_entries,
  lot_id uuid not null references point_lots,
  points bigint not null,
  primary key (entry_id, lot_id)
);

-- A reversal has the kind and category of its original and a negative amount.
create table finance_entries (
  id uuid primary key default new_id(),
  branch_id uuid not null references branches,
  kind text not null check (kind in ('income', 'expense')),
  category text not null,
  amount_vnd bigint not null,
  date date not null,
  note text,
  source_type text,
  source_id uuid,
  reverses_id uuid references finance_entries,
  by_user_id uuid references users,
  created_at timestamptz not null
);
create index on finance_entries (branch_id, date, id);
create index on finance_entries (source_id);
create unique index on finance_entries (reverses_id) where reverses_id is not null;

create table finance_totals (
  branch_id uuid not null references branches,
  month text not null,
  kind text not null,
  category text not null,
  amount_vnd bigint not null,
  entry_count integer not null,
  primary key (branch_id, month, kind, category)
);

create table closed_months (
  branch_id uuid not null references branches,
  month text not null,
  primary key (branch_id, month)
);

-- base_vnd is the change in the amount charged; amount_vnd is the commission on that change.
create table commission_entries (
  id uuid primary key default new_id(),
  employee_id uuid not null references employees,
  branch_id uuid not null references branches,
  source_type text not null check (source_type in ('appointment', 'order')),
  source_id uuid not null,
  base_vnd bigint not null,
  percent numeric(5, 2) not null,
  amount_vnd bigint not null,
  at timestamptz not null
);
create index on commission_entries (employee_id, at);
create index on commission_entries (source_id);

-- texts holds the title and body in every language, so the inbox follows a change of language.
create table notifications (
  id uuid primary key default new_id(),
  user_id uuid not null references users,
  kind text not null,
  ref_id uuid,
  branch_id uuid,
  subject_user_id uuid,
  texts jsonb not null,
  read_at timestamptz,
  created_at timestamptz not null
);
create index on notifications (user_id, created_at, id);
create index on notifications (subject_user_id) where subject_user_id is not null;
