-- Each of the four totals is the sum of the `lines` of its kind.
create table payslips (
  id uuid primary key default new_id(),
  employee_id uuid not null references employees,
  branch_id uuid not null references branches,
  month text not null,
  status text not null default 'draft' check (status in ('draft', 'published')),
  -- False for a payslip entered by hand, which a payroll run does not recalculate.
  is_calculated boolean not null,
  lines jsonb not null,
  base_vnd bigint not null,
  commission_vnd bigint not null,
  allowance_vnd bigint not null,
  deduction_vnd bigint not null,
  net_vnd bigint not null,
  -- Set once a published payslip has been returned to draft.
  correction_reason text,
  published_at timestamptz,
  created_at timestamptz not null,
  unique (employee_id, month),
  check (net_vnd = base_vnd + commission_vnd + allowance_vnd - deduction_vnd),
  check (status = 'draft' or net_vnd >= 0),
  check ((status = 'published') = (published_at is not null))
);
create index on payslips (branch_id, month);

-- The one payslip that pays a commission entry; null while the entry is unpaid.
alter table commission_entries add column payslip_id uuid references payslips on delete set null;
create index on commission_entries (payslip_id) where payslip_id is not null;
create index commission_entries_unpaid on commission_entries (employee_id, at) where payslip_id is null;

create index finance_entries_payroll on finance_entries (branch_id, date) include (source_id, amount_vnd)
  where category = 'payroll';
