import { execFileSync } from 'node:child_process';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { setUpServer } from '@/test/support/suite-server';
import { startTestServer } from '@/test/support/test-server';
import releaseReplies from './releases/1.0.0/replies.json';
import { createEmptyDatabase } from './support/empty-database';

/** A database that release 1.0.0 wrote. `releaseReplies` holds that release's own answers from it. */
async function restoreReleaseDatabase() {
  const databaseUrl = await createEmptyDatabase();
  execFileSync('psql', [
    '--set',
    'ON_ERROR_STOP=1',
    '--file',
    'test/faults/releases/1.0.0/dump.sql',
    databaseUrl,
  ]);
  return databaseUrl;
}

describe('after an upgrade from 1.0.0', () => {
  const server = setUpServer(async () => ({ databaseUrl: await restoreReleaseDatabase() }));

  test.each(releaseReplies)(
    '$route answers as before for branchId $input.branchId',
    async ({ route, input, expected }) => {
      const admin = await server.createUser({ phone: '+84980000001', isAdmin: true });
      expect(await admin.call(route, input)).toEqual(expected);
    },
  );

  test('every ledger check passes', async () => {
    expect(await server.findLedgerMismatches()).toEqual([]);
  });
});

test('a migration survives a deadlock with a request', async () => {
  const databaseUrl = await restoreReleaseDatabase();
  const request = new pg.Client(databaseUrl);
  await request.connect();
  await request.query('begin; update stock_levels set reserved = reserved');

  const serverStart = startTestServer({ databaseUrl });
  onTestFinished(async () => (await serverStart).stop());
  const selectWaitingLocks = `
    select 1 from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
  await expect
    .poll(async () => (await request.query(selectWaitingLocks)).rowCount, { timeout: 10_000 })
    .toBe(1);
  // The server retries a request that loses a deadlock, so only the migration's outcome matters here.
  await Promise.allSettled([request.query('update appointments set note = note')]);
  await request.end();

  expect((await (await serverStart).anonymous.send('getHealth')).status).toBe(200);
});
