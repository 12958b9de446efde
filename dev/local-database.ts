import { createPool } from '@/server/db/pool';
import { createLogger } from '@/server/logger';
import type pg from 'pg';

// Linux packages admit the current user on their socket; macOS and Windows installs listen on localhost.
const LOCAL_SERVER_URL =
  process.platform === 'linux'
    ? 'postgres:///postgres?host=/var/run/postgresql'
    : 'postgres://localhost/postgres';

const serverUrl = process.env.DATABASE_URL || LOCAL_SERVER_URL;

/** The address of the database `name` on the server that DATABASE_URL points to. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return url.toString();
}

export async function queryServer(text: string, values?: unknown[]): Promise<pg.QueryResult> {
  const pool = createPool(serverUrl, 1, createLogger('silent'));
  try {
    await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot reach PostgreSQL (${error.message || error.code}): set DATABASE_URL, e.g. postgres://user:password@localhost:5432/postgres`,
      );
    });
    return await pool.query(text, values);
  } finally {
    await pool.end();
  }
}

export async function hasDatabase(name: string): Promise<boolean> {
  return (await queryServer('select 1 from pg_database where datname = $1', [name])).rowCount === 1;
}

export async function createDatabase(name: string, templateName = 'template0'): Promise<string> {
  await queryServer(`create database "${name}" template "${templateName}" encoding 'UTF8'`);
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await queryServer(`drop database if exists "${name}" with (force)`);
}
