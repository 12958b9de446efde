import path from 'node:path';
import { runner } from 'node-pg-migrate';
import type pg from 'pg';
import type { Logger } from 'pino';
import { migrateJobQueue } from './jobs/worker';

/** Applies pending migrations. Processes that start together take turns. */
export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtextextended('migrate', 0))");
    await runner({
      dbClient: client,
      dir: path.join(__dirname, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      noLock: true,
      log: (message) => logger.debug(message),
    });
    await migrateJobQueue(pool, logger);
  } finally {
    // Destroying the connection releases its lock.
    client.release(true);
  }
}
