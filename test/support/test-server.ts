import { randomBytes } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { runOnce } from 'graphile-worker';
import { addMinutes } from '@/contract/rules/time';
import { createDatabase, dropDatabase } from '@/dev/local-database';
import { runSweeps } from '@/server/jobs/sweep';
import { findLedgerMismatches } from '@/server/jobs/verify';
import { createTaskList, createWorkerOptions } from '@/server/jobs/worker';
import { createLogger } from '@/server/logger';
import { jobs, ledgerChecks, sweeps } from '@/server/modules';
import { grantRole } from '@/server/modules/people/roles';
import { createSession } from '@/server/modules/people/sessions';
import { findOrCreateUser } from '@/server/modules/people/users';
import { parseSettings, serverSettingsSchema } from '@/server/settings';
import { startApi } from '@/server/start-server';
import { createApiClient } from './api-client';
import { createPhone, START_TIME } from './test-data';

export * from './test-data';

async function createTestDatabase() {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  const name = `${templateName}_${randomBytes(4).toString('hex')}`;
  return { url: await createDatabase(name, templateName), drop: () => dropDatabase(name) };
}

/** graphile-worker records a job's result after `runOnce` has returned, and the job is locked until then. */
async function waitForJobResults(pool) {
  const selectLockedJobs = 'select 1 from graphile_worker.jobs where locked_at is not null';
  while ((await pool.query(selectLockedJobs)).rowCount > 0) await delay(10);
}

/** The real server on a database of its own. Jobs and sweeps run only when the test asks. */
export async function startTestServer({
  databaseUrl = undefined,
  environment = {},
  adapters = {},
  webAppDirectory = undefined,
  logger = createLogger('error', process.stderr),
} = {}) {
  const testDatabase = databaseUrl ? { url: databaseUrl, drop: () => {} } : await createTestDatabase();
  const settings = parseSettings(serverSettingsSchema, {
    DATABASE_URL: testDatabase.url,
    AUTH_SECRET: randomBytes(16).toString('hex'),
    PUBLIC_URL: 'http://127.0.0.1',
    PORT: '0',
    OTP_PER_IP_PER_HOUR: '10000',
    REQUESTS_PER_MINUTE: '1000000',
    ...environment,
  });
  const smsMessages = [];
  let now = START_TIME;

  const api = await startApi({
    settings,
    logger,
    webAppDirectory,
    clock: () => now,
    adapters: { sms: { sendSms: async (message) => void smsMessages.push(message) }, ...adapters },
  });
  const { services } = api;
  const { database } = services;
  const url = `http://127.0.0.1:${api.httpServer.address().port}`;
  settings.PUBLIC_URL = url;

  /** Sessions are kept alive, so that a jump of a year does not sign the test's users out. */
  async function setTime(instant) {
    now = new Date(instant);
    await database.pool.query('update sessions set last_used_at = $1', [now]);
  }

  /** A signed-in customer: the user's fields, their token, and `send` and `call`. */
  async function createUser({
    name = 'Nguyễn Thu Hà',
    phone = createPhone(),
    language = 'en',
    isAdmin = false,
  } = {}) {
    return database.runTransaction(async (tx) => {
      const user = await findOrCreateUser(tx, { phone, name, language });
      if (isAdmin) await grantRole(tx, { userId: user.id, role: 'admin', branchId: null }, null);
      const token = await createSession(tx, user.id);
      return { ...user, token, ...createApiClient(url, token) };
    });
  }

  return {
    url,
    services,
    database,
    databaseUrl: testDatabase.url,
    smsMessages,
    anonymous: createApiClient(url),
    createUser,
    getTime: () => now,
    setTime,
    advanceMinutes: (minutes) => setTime(addMinutes(now, minutes)),
    getLastCode: (phone) => smsMessages.findLast((message) => message.to === phone).text.match(/\d{6}/)[0],
    runSweeps: () => runSweeps(database, sweeps, logger),
    /** Runs every queued job once, those waiting for a retry included. */
    async runJobs() {
      await database.pool.query(
        'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
      );
      await runOnce({
        ...createWorkerOptions(database.pool, createLogger('silent')),
        taskList: createTaskList(services, jobs),
      });
      await waitForJobResults(database.pool);
    },
    findLedgerMismatches: () => findLedgerMismatches(database.getReader(), ledgerChecks),
    async stop() {
      await api.stop();
      await testDatabase.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
