-- One row per running job, renewed by the process that runs it.
create table job_leases (
  job_id bigint primary key,
  renewed_at timestamptz not null
);
