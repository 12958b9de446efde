create extension if not exists btree_gist;
create extension if not exists pg_trgm;

-- UUIDv7 with a sub-millisecond fraction: inserts stay at the end of an index, and ids sort by creation.
create function new_id() returns uuid language plpgsql volatile parallel safe as $$
declare
  micros bigint := (extract(epoch from clock_timestamp()) * 1000000)::bigint;
begin
  return encode(
    int8send(((micros / 1000) << 16) | (7 << 12) | ((micros % 1000) * 4))
      || substring(uuid_send(gen_random_uuid()) from 9),
    'hex')::uuid;
end $$;

create function local_date(instant timestamptz) returns date language sql immutable parallel safe
  return (instant at time zone 'Asia/Ho_Chi_Minh')::date;

create function epoch_minute(instant timestamptz) returns integer language sql immutable parallel safe
  return (date_part('epoch', instant - timestamptz '1970-01-01 00:00+00') / 60)::integer;

create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table idempotency_keys (
  user_id uuid not null,
  key text not null,
  request_hash bytea not null,
  result json,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on idempotency_keys (created_at);
