create table branches (
  id uuid primary key default new_id(),
  name text not null,
  search_name text not null,
  city text not null,
  address_text text not null,
  phone text not null default '',
  open_time time not null,
  close_time time not null,
  active boolean not null default true,
  check (open_time < close_time)
);

create table services (
  id uuid primary key default new_id(),
  name text not null,
  search_name text not null,
  category text not null check (category in ('acne', 'whitening', 'hair_removal', 'facial', 'body', 'other')),
  description text not null default '',
  duration_min integer not null check (duration_min > 0),
  price_vnd bigint not null check (price_vnd >= 0),
  image_url text,
  "leading" boolean not null default false,
  active boolean not null default true
);

create table products (
  id uuid primary key default new_id(),
  name text not null,
  search_name text not null,
  category text not null,
  description text not null default '',
  price_vnd bigint not null check (price_vnd >= 0),
  image_url text,
  "leading" boolean not null default false,
  active boolean not null default true
);
create index on products (search_name, id);

create table promotions (
  id uuid primary key default new_id(),
  title text not null,
  image_url text,
  start_date date not null,
  end_date date not null,
  branch_id uuid references branches,
  discount_pct numeric(5, 2) not null default 0 check (discount_pct between 0 and 100),
  service_ids uuid[] not null default '{}',
  product_ids uuid[] not null default '{}',
  active boolean not null default true,
  check (start_date <= end_date)
);
create index on promotions (end_date) where active;
