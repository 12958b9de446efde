import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_OPTIONS } from '@/server/db/pool';
import type { ChangeBatch, ChangeFeed } from './change-feed';
import { CHANGE_CHANNEL, notifyBatch } from './change-publisher';

const RECONNECT_DELAY_MS = 500;

/** Keeps `feed` filled from PostgreSQL, reconnecting as needed. Returns the function that stops it. */
export async function listenForChanges(
  databaseUrl: string,
  feed: ChangeFeed,
  logger: Logger,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleReconnect(error: unknown): void {
    if (isStopped || reconnectTimer) return;
    logger.warn({ error }, 'change listener disconnected');
    void client.end();
    reconnectTimer = setTimeout(() => {
      reconnectTimer = undefined;
      connectListener().catch(scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  async function connectListener(): Promise<void> {
    let isFirstBatch = true;
    client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: databaseUrl });
    client.on('error', scheduleReconnect);
    client.on('notification', ({ payload = '' }) => {
      const batch: ChangeBatch = JSON.parse(payload);
      if (isFirstBatch) feed.reset(batch);
      else feed.append(batch);
      isFirstBatch = false;
    });
    await client.connect();
    await client.query(`listen ${CHANGE_CHANNEL}`);
    // An empty batch gives this process a first cursor that the other processes know too.
    await notifyBatch(client, { id: randomUUID(), changes: [] });
  }

  await connectListener();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
