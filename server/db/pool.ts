import { userInfo } from 'node:os';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

const { builtins } = pg.types;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);

/** Parses columns into their wire form. Applied per query, since graphile-worker shares the pool. */
export const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.INT8, Number);
typeParsers.setTypeParser(builtins.NUMERIC, Number);
typeParsers.setTypeParser(builtins.DATE, (text: string) => text);
typeParsers.setTypeParser(builtins.TIME, (text: string) => text.slice(0, 5));
typeParsers.setTypeParser(builtins.TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());

// pg reads only $USER, which services and containers often lack; psql uses the account's name.
pg.defaults.user ??= userInfo().username;

export function createPool(databaseUrl: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Queries issued together on one connection share a round trip.
    pipeline: true,
    options: '-c jit=off',
  });
  // An 'error' event with no listener ends the process, whether the connection is idle or checked out.
  const logConnectionError = (error: Error): void => logger.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
