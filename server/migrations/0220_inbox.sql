-- The id is fully random, because knowing an image's URL is enough to read it.
-- usage_check_at is set on uploads that can only be avatars, which are deleted once unused.
create table media (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  content_type text not null,
  bytes bytea not null,
  usage_check_at timestamptz,
  created_at timestamptz not null
);
-- Encoded images do not compress further.
alter table media alter column bytes set storage external;
create index on media (owner_id, created_at);
create index on media (usage_check_at) where usage_check_at is not null;

create index notifications_unread on notifications (user_id) where read_at is null;
create index notifications_of_news on notifications (ref_id) where kind = 'news';

-- A user without a row has the defaults. email is set only once it is confirmed.
create table notification_settings (
  user_id uuid primary key references users,
  muted_kinds text[] not null default '{}',
  sms_enabled boolean not null default true,
  email text,
  marketing_opted_in_at timestamptz
);

-- An SMS or e-mail that has not been sent yet. The recipient's phone or address is read at sending.
create table outgoing_messages (
  id uuid primary key default new_id(),
  user_id uuid not null references users,
  channel text not null check (channel in ('sms', 'email')),
  status text not null check (status in ('deferred', 'queued', 'sending')),
  kind text not null,
  ref_id uuid,
  subject_user_id uuid,
  texts jsonb not null,
  expires_at timestamptz not null
);
create index on outgoing_messages (user_id, ref_id);
create index on outgoing_messages (expires_at);

-- A token ends with the session that registered it, so a signed-out device receives nothing.
create table device_tokens (
  token text primary key,
  user_id uuid not null references users,
  session_id uuid not null references sessions on delete cascade,
  platform text not null check (platform in ('ios', 'android', 'web')),
  updated_at timestamptz not null
);
create index on device_tokens (user_id);
create index on device_tokens (session_id);

-- A null branch_id addresses the whole chain.
create table news_posts (
  id uuid primary key default new_id(),
  title text not null,
  body text not null,
  image_url text,
  branch_id uuid references branches,
  author_id uuid not null references users,
  published_at timestamptz not null,
  edited_at timestamptz,
  withdrawn_at timestamptz
);
create index on news_posts (published_at, id);
create index on news_posts (branch_id, published_at, id);
create index on news_posts (author_id, published_at, id);

create table news_reads (
  post_id uuid not null references news_posts,
  user_id uuid not null references users,
  read_at timestamptz not null,
  primary key (post_id, user_id)
);
