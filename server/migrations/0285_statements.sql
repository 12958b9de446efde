-- A rate applies from `from_month` until the branch's next rate.
create table royalty_rates (
  id uuid primary key default new_id(),
  branch_id uuid not null references branches,
  from_month text not null,
  percent numeric(5, 2) not null check (percent between 0 and 100),
  unique (branch_id, from_month)
);

-- A share ends with the investor role that it was set for.
create table investor_shares (
  branch_id uuid not null references branches,
  investor_id uuid not null references users,
  role_assignment_id uuid not null references role_assignments on delete cascade,
  percent numeric(5, 2) not null check (percent between 0 and 100),
  primary key (branch_id, investor_id)
);
create index on investor_shares (role_assignment_id);

-- The figures of a branch's month, copied when it closes. Closing a reopened month overwrites them.
create table statements (
  id uuid primary key default new_id(),
  branch_id uuid not null references branches,
  month text not null,
  status text not null check (status in ('closed', 'reopened')),
  -- The month's total for each finance kind and category.
  lines jsonb not null,
  income_vnd bigint not null,
  -- Includes payroll_vnd and royalty_vnd.
  expense_vnd bigint not null,
  payroll_vnd bigint not null,
  royalty_pct numeric(5, 2) not null,
  royalty_vnd bigint not null,
  profit_vnd bigint not null,
  courses_owed_vnd bigint not null,
  -- Positive when other branches owe this one for course visits that it served.
  course_balance_vnd bigint not null,
  royalty_received_vnd bigint not null default 0,
  royalty_received_at timestamptz,
  reopen_reason text,
  closed_at timestamptz not null,
  unique (branch_id, month),
  check (profit_vnd = income_vnd - expense_vnd)
);
create index on statements (month, id);

create table statement_shares (
  statement_id uuid not null references statements,
  investor_id uuid not null references users,
  percent numeric(5, 2) not null,
  amount_vnd bigint not null,
  primary key (statement_id, investor_id)
);
