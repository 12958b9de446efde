-- A null column means no restriction: all branch hours, or every service.
create table rotas (
  employee_id uuid primary key references employees,
  shifts jsonb,
  service_ids uuid[]
);

create table absences (
  id uuid primary key default new_id(),
  employee_id uuid not null references employees,
  reason text not null check (reason in ('leave', 'sick', 'day_off')),
  leave_request_id uuid,
  start_at timestamptz not null,
  end_at timestamptz not null,
  check (start_at < end_at)
);
create index on absences (employee_id, end_at) include (start_at);

-- A null branch_id closes the whole chain. Both dates are included.
create table closures (
  id uuid primary key default new_id(),
  branch_id uuid references branches,
  name text not null,
  start_date date not null,
  end_date date not null,
  check (start_date <= end_date)
);
create index on closures (end_date);

create table appointments (
  id uuid primary key default new_id(),
  customer_id uuid not null references users,
  branch_id uuid not null references branches,
  service_id uuid not null references services,
  therapist_id uuid not null references employees,
  any_therapist boolean not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  status text not null
    check (status in ('pending', 'confirmed', 'in_service', 'completed', 'cancelled', 'no_show')),
  status_changed_at timestamptz not null,
  note text,
  price_vnd bigint not null check (price_vnd >= 0),
  course_id uuid,
  checked_in_at timestamptz,
  needs_handover boolean not null default false,
  created_at timestamptz not null,
  check (start_at < end_at),
  constraint appointments_no_double_booking
    exclude using gist (therapist_id with =, tstzrange(start_at, end_at) with &&) where (status <> 'cancelled')
);
create index appointments_availability on appointments (therapist_id, start_at) include (end_at)
  where status <> 'cancelled';
create index on appointments (branch_id, start_at, id);
create index on appointments (start_at, id);
create index on appointments (customer_id, start_at);
create index appointments_to_hand_over on appointments (branch_id, start_at, id) where needs_handover;
create index appointments_to_confirm on appointments (status_changed_at) where status = 'pending';
create index appointments_not_arrived on appointments (start_at)
  where status in ('pending', 'confirmed') and checked_in_at is null;

create table appointment_events (
  appointment_id uuid not null references appointments,
  id uuid not null default new_id(),
  type text not null,
  by_user_id uuid,
  at timestamptz not null,
  primary key (appointment_id, id)
);
