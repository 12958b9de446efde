-- A product that a branch has never handled has no row here; branch_stock reads it as 0.
create table stock_levels (
  branch_id uuid not null references branches,
  product_id uuid not null references products,
  quantity bigint not null default 0 check (quantity >= 0),
  reserved bigint not null default 0 check (reserved >= 0),
  low_threshold integer not null default 5 check (low_threshold >= 0),
  primary key (branch_id, product_id)
) with (fillfactor = 70);
create index on stock_levels (product_id);

-- qty is the number of units moved, or counted by a stocktake; delta is the signed change on the shelf.
create table stock_moves (
  id uuid primary key default new_id(),
  branch_id uuid not null,
  product_id uuid not null,
  type text not null check (type in ('in', 'out', 'transfer_out', 'transfer_in', 'stocktake', 'sale')),
  qty bigint not null check (qty >= 0),
  delta bigint not null,
  quantity_after bigint not null,
  unit_cost_vnd bigint,
  ref_id uuid,
  other_branch_id uuid references branches,
  note text,
  by_user_id uuid references users,
  at timestamptz not null,
  foreign key (branch_id, product_id) references stock_levels
);
create index on stock_moves (branch_id, product_id, at, id);

-- Every product at every branch, with the definitions of "available" and "low" that all queries share.
create view branch_stock as
select level.*,
  greatest(quantity - reserved, 0) as available,
  active and quantity <= low_threshold as is_low
from (
  select branch.id as branch_id, product.id as product_id,
    product.name, product.search_name, product.category, product.image_url, product.price_vnd, product.active,
    coalesce(stored.quantity, 0) as quantity,
    coalesce(stored.reserved, 0) as reserved,
    coalesce(stored.low_threshold, 5) as low_threshold
  from branches branch
  cross join products product
  left join stock_levels stored on stored.branch_id = branch.id and stored.product_id = product.id
) level;
