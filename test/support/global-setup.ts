import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, queryServer } from '@/dev/local-database';
import { createPool } from '@/server/db/pool';
import { createLogger } from '@/server/logger';
import { migrateDatabase } from '@/server/migrate';

/** Migrates the template that every test database copies. Returns the teardown that drops them all. */
export default async function createTemplateDatabase() {
  const templateName = `senlam_test_${randomBytes(4).toString('hex')}`;
  process.env.TEST_TEMPLATE_DATABASE = templateName;
  async function dropTestDatabases() {
    const { rows } = await queryServer('select datname from pg_database where starts_with(datname, $1)', [
      templateName,
    ]);
    for (const { datname } of rows) await dropDatabase(datname);
  }

  const logger = createLogger('error');
  const pool = createPool(await createDatabase(templateName), 2, logger);
  try {
    await migrateDatabase(pool, logger).finally(() => pool.end());
  } catch (error) {
    await dropTestDatabases();
    throw error;
  }
  return dropTestDatabases;
}
