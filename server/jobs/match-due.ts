import { type Sql, sql } from '../db/sql';

/** `column <= latest`. Without the lower bound, a generic plan expects a third of the table and avoids the index. */
export function matchDue(column: Sql, latest: Date | string): Sql {
  return sql`${column} between '-infinity' and ${latest}`;
}
