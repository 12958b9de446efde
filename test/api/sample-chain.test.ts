import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { getTier } from '@/contract/rules/points';
import { toInstant } from '@/contract/rules/time';
import { loadSampleChain } from '@/dev/sample/load-sample-chain';
import { startTestServer, type TestServer } from '@/test/support/test-server';

describe.each([
  { date: '2028-01-01', time: '00:05', lastClosedMonth: '2027-11' },
  { date: '2027-10-31', time: '14:40', lastClosedMonth: '2027-08' },
])('the sample chain loaded at $time on $date', ({ date, time, lastClosedMonth }) => {
  let server: TestServer;

  async function queryValue(text: string) {
    const { rows } = await server.database.pool.query({ text, rowMode: 'array' });
    return rows[0][0];
  }

  beforeAll(async () => {
    server = await startTestServer();
    await loadSampleChain(server.databaseUrl, toInstant(date, time));
  }, 180_000);
  afterAll(() => server.stop());

  test('passes every ledger check', async () => {
    expect(await server.findLedgerMismatches()).toEqual([]);
  });

  test('leaves the last month open', async () => {
    expect(await queryValue('select max(month) from closed_months')).toBe(lastClosedMonth);
  });

  test('makes a profit in most closed months', async () => {
    expect(await queryValue('select avg((profit_vnd > 0)::int)::float from statements')).toBeGreaterThan(0.8);
  });

  test('has an order in each of the 6 statuses', async () => {
    expect(await queryValue('select count(distinct status)::int from orders')).toBe(6);
  });

  test('puts the test customer in the Silver tier', async () => {
    const lifetimePoints = await queryValue(`
      select sum(lifetime_delta)::int from point_entries
      where customer_id = (select id from users where phone = '+84900000001')`);
    expect(getTier(lifetimePoints)).toBe('silver');
  });
});
