-- A deleted user keeps the row, with a null phone and an empty name.
create table users (
  id uuid primary key default new_id(),
  phone text unique,
  name text not null,
  search_name text not null,
  birthday date,
  avatar_url text,
  language text not null default 'vi' check (language in ('vi', 'en')),
  member_code text not null unique,
  first_signed_in_at timestamptz,
  created_at_branch_id uuid references branches,
  created_at timestamptz not null,
  deleted_at timestamptz,
  check ((phone is null) = (deleted_at is not null))
);

-- Everyone is a customer, so that role has no row.
create table role_assignments (
  id uuid primary key default new_id(),
  user_id uuid not null references users,
  role text not null check (role in ('employee', 'partner', 'investor', 'admin')),
  branch_id uuid references branches,
  unique nulls not distinct (user_id, role, branch_id),
  check (role <> 'employee' or branch_id is not null),
  check (role <> 'admin' or branch_id is null)
);
create unique index on role_assignments (user_id) where role = 'employee';
create index on role_assignments (branch_id, role);

-- end_date is set when the employment ends; a current employee has none.
create table employees (
  user_id uuid primary key references users,
  branch_id uuid not null references branches,
  job text not null check (job in ('therapist', 'receptionist')),
  title text not null,
  base_salary_vnd bigint not null check (base_salary_vnd >= 0),
  annual_leave_days numeric(4, 1) not null,
  service_commission_pct numeric(5, 2) not null,
  product_commission_pct numeric(5, 2) not null,
  hire_date date not null,
  end_date date,
  -- Up to this date, a new salary or branch corrects the terms entered at hiring instead of following them.
  correctable_until date
);
create index on employees (branch_id);

-- The salary and branch that an employees row held up to end_date, before a raise, a transfer or a rehire.
create table past_employment_terms (
  employee_id uuid not null references employees,
  branch_id uuid not null references branches,
  base_salary_vnd bigint not null,
  hire_date date not null,
  end_date date not null,
  primary key (employee_id, end_date)
);
create index on past_employment_terms (branch_id);

-- Past and current terms as periods that never overlap. Both dates are included; end_date is null while one lasts.
create view employment_periods as
  select * from (
    select employee_id, branch_id, base_salary_vnd, hire_date, end_date,
      greatest(hire_date, (
        select max(end_date) + 1 from past_employment_terms
        where employee_id = past.employee_id and end_date < past.end_date)) as start_date
    from past_employment_terms past
    union all
    select user_id, branch_id, base_salary_vnd, hire_date, end_date,
      greatest(hire_date, (select max(end_date) + 1 from past_employment_terms where employee_id = e.user_id))
    from employees e) period
  where end_date is null or start_date <= end_date;

-- search_name repeats users.search_name so that a branch searches one index without a join.
create table branch_customers (
  customer_id uuid not null references users,
  branch_id uuid not null references branches,
  search_name text not null,
  created_at timestamptz not null,
  primary key (customer_id, branch_id)
);
create index on branch_customers (branch_id, customer_id) include (search_name);

create table sign_in_codes (
  id uuid primary key default new_id(),
  phone text not null,
  code_hash bytea not null,
  failed_attempts integer not null default 0,
  used_at timestamptz,
  created_at timestamptz not null
);
create index on sign_in_codes (phone, created_at);
create index on sign_in_codes (created_at);

create table sessions (
  id uuid primary key default new_id(),
  token_hash text not null unique,
  user_id uuid not null references users,
  last_used_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (last_used_at);

create table audit_entries (
  id uuid primary key default new_id(),
  action text not null,
  by_user_id uuid references users,
  branch_id uuid references branches,
  subject_user_id uuid references users,
  subject_name text,
  ref_id uuid,
  before jsonb,
  after jsonb,
  note text,
  at timestamptz not null
);
create index on audit_entries (at, id);
create index on audit_entries (branch_id, at, id);
create index on audit_entries (subject_user_id) where subject_user_id is not null;
