create table course_plans (
  id uuid primary key default new_id(),
  name text not null,
  search_name text not null,
  service_id uuid not null references services,
  sessions integer not null check (sessions > 0),
  price_vnd bigint not null check (price_vnd >= 0),
  valid_months integer not null check (valid_months > 0),
  min_gap_days integer check (min_gap_days >= 0),
  active boolean not null default true
);

-- A course keeps the terms it was sold with. branch_id is the selling branch and expires_on the last valid date.
-- The session counts and balance_vnd follow course_entries. A booked visit stays open until it is completed.
create table courses (
  id uuid primary key default new_id(),
  customer_id uuid not null references users,
  branch_id uuid not null references branches,
  plan_id uuid references course_plans,
  service_id uuid not null references services,
  name text not null,
  sessions integer not null check (sessions > 0),
  price_vnd bigint not null check (price_vnd >= 0),
  min_gap_days integer not null,
  expires_on date not null,
  sessions_used integer not null default 0,
  sessions_refunded integer not null default 0,
  sessions_expired integer not null default 0,
  sessions_open integer not null
    generated always as (sessions - sessions_used - sessions_refunded - sessions_expired) stored
    check (sessions_open >= 0),
  balance_vnd bigint not null check (balance_vnd >= 0),
  next_visit_due_on date not null,
  created_at timestamptz not null
);
create index on courses (customer_id, created_at, id);
create index on courses (branch_id, created_at, id);
create index on courses (branch_id, expires_on, id) include (balance_vnd) where sessions_open > 0;
create index on courses (expires_on) where sessions_open > 0;
create index on courses (next_visit_due_on) where sessions_open > 0;

alter table appointments add foreign key (course_id) references courses;
create index on appointments (course_id) where course_id is not null;

-- The debt to the customer. session_delta and amount_vnd are signed changes of the open sessions and the balance.
-- branch_id is the selling branch, which holds the money.
create table course_entries (
  id uuid primary key default new_id(),
  course_id uuid not null references courses,
  branch_id uuid not null references branches,
  type text not null check (type in ('sold', 'imported', 'used', 'refunded', 'expired', 'reinstated')),
  session_delta integer not null,
  amount_vnd bigint not null,
  appointment_id uuid unique references appointments,
  serving_branch_id uuid references branches,
  date date not null,
  by_user_id uuid references users,
  check ((type = 'used') = (appointment_id is not null and serving_branch_id is not null))
);
create index on course_entries (course_id);
create index on course_entries (branch_id, date) include (type, amount_vnd, serving_branch_id);
create index on course_entries (date) include (type, amount_vnd);
create index on course_entries (serving_branch_id, date) where serving_branch_id <> branch_id;

-- A row is the consent in force. Withdrawing deletes it, and the customer's notes with it.
create table treatment_consents (
  customer_id uuid primary key references users,
  recorded_by_user_id uuid not null references users,
  given_at timestamptz not null
);

create table treatment_notes (
  appointment_id uuid primary key references appointments,
  customer_id uuid not null references treatment_consents on delete cascade,
  author_id uuid not null references users,
  text text not null,
  written_at timestamptz not null
);
create index on treatment_notes (customer_id);

-- offered_start_at is the free slot that the customer was last told of; it is null while the day is full.
create table waitlist_entries (
  id uuid primary key default new_id(),
  customer_id uuid not null references users,
  branch_id uuid not null references branches,
  service_id uuid not null references services,
  therapist_id uuid references employees,
  course_id uuid references courses,
  date date not null,
  offered_start_at timestamptz,
  created_at timestamptz not null,
  unique (customer_id, date, branch_id, service_id)
);
create index on waitlist_entries (date);

-- target_at is the time that the reminder was about, so a moved appointment or an extended course gets a new one.
create table sent_reminders (
  type text not null,
  ref_id uuid not null,
  target_at timestamptz not null,
  primary key (ref_id, type, target_at)
);
create index on sent_reminders (target_at);

-- The dates whose once-a-day reminders have all been sent.
create table daily_reminder_runs (
  date date primary key
);
