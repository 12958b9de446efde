import type pg from 'pg';

/** Adds a trigger to every table that logs each changed row. A rollback removes its log rows too. */
export async function installWriteLog(pool: pg.Pool) {
  await pool.query(`
    create schema test;
    create table test.write_log (table_name text not null);
    create function test.log_write() returns trigger language plpgsql as $$
      begin insert into test.write_log values (tg_table_name); return null; end $$`);
  const { rows } = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  for (const { tablename } of rows) {
    await pool.query(`
      create trigger log_write after insert or update or delete on "${tablename}"
      for each row execute function test.log_write()`);
  }
}

/** Empties the log and returns the tables with a committed write since the previous call. */
export async function drainWriteLog(pool: pg.Pool): Promise<string[]> {
  const { rows } = await pool.query('delete from test.write_log returning table_name');
  return [...new Set(rows.map((row) => row.table_name))];
}
