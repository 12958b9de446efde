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

-- The primary key lets a commission entry be paid by one payslip only.
create table payslip_commissions (
  commission_entry_id uuid primary key references commission_entries,
  payslip_id uuid not null references payslips on delete cascade
);
create index on payslip_commissions (payslip_id);

create index finance_entries_payroll on finance_entries (branch_id, date) include (source_id, amount_vnd)
  where category = 'payroll';
