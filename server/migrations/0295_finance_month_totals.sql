-- finance_totals without its categories, so that a year of the whole chain is one row per branch and month.
create table finance_month_totals (
  branch_id uuid not null references branches,
  month text collate "C" not null,
  income_vnd bigint not null,
  expense_vnd bigint not null,
  primary key (branch_id, month)
);

create function add_to_month_total() returns trigger language plpgsql as $$
begin
  insert into finance_month_totals as total (branch_id, month, income_vnd, expense_vnd)
  values (new.branch_id, new.month,
    case new.kind when 'income' then new.amount_vnd else 0 end,
    case new.kind when 'expense' then new.amount_vnd else 0 end)
  on conflict (branch_id, month) do update
  set income_vnd = total.income_vnd + excluded.income_vnd, expense_vnd = total.expense_vnd + excluded.expense_vnd;
  return new;
end $$;

-- finance_totals changes only by an upsert that adds its proposed amount, which a BEFORE trigger sees.
-- It also locks the month before the category, so transactions that post to two categories cannot deadlock.
create trigger add_to_month_total before insert on finance_totals
  for each row execute function add_to_month_total();
