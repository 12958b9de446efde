import type { Logger } from 'pino';
import { type Clock, Database } from './db/database';
import { createPool } from './db/pool';
import { migrateDatabase } from './migrate';
import { ChangePublisher } from './modules/live/change-publisher';
import type { DatabaseSettings } from './settings';

export const readSystemClock: Clock = () => new Date();

interface DatabaseConnection {
  database: Database;
  close(): Promise<void>;
}

/** Connects and migrates. */
export async function openDatabase(
  settings: DatabaseSettings,
  clock: Clock,
  logger: Logger,
): Promise<DatabaseConnection> {
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger);
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new Error(`DATABASE_URL: cannot connect to PostgreSQL (${error.message || error.code})`);
  });
  await migrateDatabase(pool, logger);

  const publisher = new ChangePublisher(pool, logger);
  return {
    database: new Database(pool, clock, (changes) => publisher.publish(changes)),
    async close() {
      await publisher.flush();
      await pool.end();
    },
  };
}
