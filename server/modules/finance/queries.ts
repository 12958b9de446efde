import type { FinanceEntry } from '@/contract/routes/finance';
import type { Db } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';

/** Selects from the alias `f`. is_reversed avoids EXISTS, which PostgreSQL may answer by hashing the whole table. */
export const SELECT_FINANCE_ENTRIES = sql`
  select f.id, f.branch_id, f.kind, f.category, f.amount_vnd, f.date, f.note, f.source_type, f.source_id,
    f.reverses_id, f.by_user_id, f.created_at,
    (select name from branches where id = f.branch_id) as branch_name,
    (select name from users where id = f.by_user_id) as by_user_name,
    (select product_id from stock_moves where id = f.source_id and f.source_type = 'stock_move') as product_id,
    (select id from finance_entries where reverses_id = f.id) is not null as is_reversed,
    case f.source_type
      when 'appointment' then
        (select s.name from appointments a join services s on s.id = a.service_id where a.id = f.source_id)
      when 'stock_move' then
        (select p.name from stock_moves m join products p on p.id = m.product_id where m.id = f.source_id)
      when 'payslip' then
        (select u.name from payslips p join users u on u.id = p.employee_id where p.id = f.source_id)
    end as source_name
  from finance_entries f`;

export function getFinanceEntry(db: Db, scope: Scope, id: string): Promise<FinanceEntry> {
  return db.queryRow(
    sql`${SELECT_FINANCE_ENTRIES} where f.id = ${id} and ${scope.matchBranch(sql`f.branch_id`)}`,
  );
}
