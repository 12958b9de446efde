import { afterAll, expect, test } from 'vitest';
import { getDatabaseUrl } from '@/dev/local-database';
import { createPool } from '@/server/db/pool';
import { Db } from '@/server/db/queries';
import { sql } from '@/server/db/sql';
import { createLogger } from '@/server/logger';

const databaseUrl = new URL(getDatabaseUrl('postgres'));
databaseUrl.searchParams.set('options', '-c timezone=Asia/Kolkata');
const pool = createPool(databaseUrl.toString(), 1, createLogger('silent'));
afterAll(() => pool.end());

test.each([
  ['2027-03-02 06:30+07', '2027-03-01T23:30:00.000Z'],
  ['2027-03-02 02:00:00.5Z', '2027-03-02T02:00:00.500Z'],
  ['2027-03-02 02:00:00.007999Z', '2027-03-02T02:00:00.007Z'],
  ['1900-01-01 00:00Z', '1900-01-01T00:00:00.000Z'],
])("%s reads as %s whatever the database's time zone", async (text, expected) => {
  const { instant } = await new Db(pool, new Date()).queryRow(sql`select ${text}::timestamptz as instant`);
  expect(instant).toBe(expected);
});
