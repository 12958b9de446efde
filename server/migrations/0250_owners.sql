-- A promotion is announced in batches of users in id order; last_notified_user_id ends the latest batch.
alter table promotions
  add column last_notified_user_id uuid,
  add column announced_at timestamptz;
create index promotions_to_announce on promotions (end_date) where active and announced_at is null;

-- Head office lists the entries of all branches together.
create index on finance_entries (date, id);
create index on finance_entries (category, date, id);
create index finance_entries_income on finance_entries (branch_id, date) include (amount_vnd, created_at)
  where kind = 'income';

create index appointments_sales on appointments (branch_id, start_at) include (service_id, therapist_id, price_vnd)
  where status = 'completed';
create index appointments_to_finish on appointments (start_at, id)
  where status in ('pending', 'confirmed', 'in_service');
