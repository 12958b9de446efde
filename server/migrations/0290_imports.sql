-- An opening balance is the only adjustment that counts toward lifetime points. A customer gets at most one.
create unique index point_entries_opening_balance on point_entries (customer_id)
  where reason = 'adjust' and lifetime_delta > 0;

-- The stock and course rows that a branch has imported, so that the same row never applies twice.
-- row_key holds ids and figures, and no name or phone.
create table imported_rows (
  branch_id uuid not null references branches,
  row_key text not null,
  primary key (branch_id, row_key)
);
