create index on waitlist_entries (branch_id, date);
create index on waitlist_entries (offered_start_at) where offered_start_at is not null;

-- The waitlist sweep's queue: days that someone waits for and whose free slots may have changed.
-- It has no unique key, so that concurrent bookings never wait for each other here.
create table waitlist_checks (
  id bigint generated always as identity primary key,
  branch_id uuid not null,
  date date not null
);

-- A trigger spares every booking a round trip for the waitlist. `old` is null on insert.
create function queue_appointment_waitlist_checks() returns trigger language plpgsql as $$
begin
  insert into waitlist_checks (branch_id, date)
  select distinct branch_id, date from waitlist_entries
  where branch_id = new.branch_id and date in (local_date(new.start_at), local_date(old.start_at));
  return null;
end $$;

create trigger queue_waitlist_checks_on_insert after insert on appointments
  for each row when (new.status = 'pending')
  execute function queue_appointment_waitlist_checks();

create trigger queue_waitlist_checks_on_update after update of status, start_at, therapist_id on appointments
  for each row when (new.status = 'cancelled' or new.start_at <> old.start_at or new.therapist_id <> old.therapist_id)
  execute function queue_appointment_waitlist_checks();

create function queue_service_waitlist_checks() returns trigger language plpgsql as $$
begin
  insert into waitlist_checks (branch_id, date)
  select distinct branch_id, date from waitlist_entries where service_id = new.id;
  return null;
end $$;

create trigger queue_waitlist_checks_on_update after update on services
  for each row when (new.duration_min <> old.duration_min or new.active <> old.active)
  execute function queue_service_waitlist_checks();
