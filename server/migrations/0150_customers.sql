create table customer_notes (
  id uuid primary key default new_id(),
  customer_id uuid not null references users,
  branch_id uuid not null references branches,
  text text not null,
  by_user_id uuid not null references users,
  created_at timestamptz not null
);
create index on customer_notes (customer_id);

-- A branch searches branch_customers; these two serve a search over several branches.
create index on users (id) include (search_name) where deleted_at is null;
create index on users using gin (search_name gin_trgm_ops);

create index users_phone_ending on users ((reverse(phone) collate "C")) include (id, phone);
