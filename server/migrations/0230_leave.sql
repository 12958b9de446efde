create table holidays (
  id uuid primary key default new_id(),
  date date not null unique,
  name text not null
);

-- A request belongs to its employee's current branch. working_dates holds the dates that it is charged for.
create table leave_requests (
  id uuid primary key default new_id(),
  employee_id uuid not null references employees,
  type text not null check (type in ('annual', 'sick', 'unpaid')),
  start_date date not null,
  end_date date not null,
  half_day boolean not null default false,
  half_day_part text not null default 'morning' check (half_day_part in ('morning', 'afternoon')),
  working_dates date[] not null,
  days numeric(4, 1) not null
    generated always as (cardinality(working_dates) * case when half_day then 0.5 else 1 end) stored,
  reason text not null default '',
  status text not null check (status in ('pending', 'approved', 'rejected', 'withdrawn')),
  decided_by uuid references users,
  decided_at timestamptz,
  decision_note text,
  created_at timestamptz not null,
  check (start_date <= end_date),
  check (not half_day or start_date = end_date)
);
create index on leave_requests (employee_id, end_date);
create index on leave_requests (status, start_date, id);

-- One row per charged date, for balances and payroll.
create view leave_days as
  select id as leave_request_id, employee_id, type, status, date, days / cardinality(working_dates) as days
  from leave_requests, unnest(working_dates) as date;

alter table absences
  add foreign key (leave_request_id) references leave_requests,
  add check ((reason = 'leave') = (leave_request_id is not null));
create unique index on absences (leave_request_id);
