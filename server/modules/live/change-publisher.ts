import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Change } from '@/server/db/database';
import type { ChangeBatch } from './change-feed';

export const CHANGE_CHANNEL = 'senlam_changes';

const BATCH_INTERVAL_MS = 100;

// PostgreSQL refuses a payload of 8000 bytes or more.
const MAX_CHANGES_BYTES = 7800;
const MAX_NAMED_USERS = 150;

function splitIntoBatches(changes: string[]): ChangeBatch[] {
  const batches: ChangeBatch[] = [];
  let batchBytes = Infinity;
  for (const change of changes) {
    if (batchBytes + change.length > MAX_CHANGES_BYTES) {
      batches.push({ id: randomUUID(), changes: [] });
      batchBytes = 0;
    }
    batches.at(-1)?.changes.push(JSON.parse(change));
    batchBytes += change.length + 1;
  }
  return batches;
}

export async function notifyBatch(connection: pg.Pool | pg.Client, batch: ChangeBatch): Promise<void> {
  await connection.query('select pg_notify($1, $2)', [CHANGE_CHANNEL, JSON.stringify(batch)]);
}

/** Publishes after the commit and in batches, because NOTIFY in a transaction serialises all commits. */
export class ChangePublisher {
  private readonly pendingChanges = new Set<string>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly pool: pg.Pool,
    private readonly logger: Logger,
  ) {}

  publish(changes: readonly Change[]): void {
    for (const change of changes) {
      const isAudienceTooLarge = (change.userIds?.length ?? 0) > MAX_NAMED_USERS;
      this.pendingChanges.add(
        JSON.stringify(isAudienceTooLarge ? { topics: change.topics, everyone: true } : change),
      );
    }
    if (this.pendingChanges.size > 0) this.timer ??= setTimeout(() => void this.flush(), BATCH_INTERVAL_MS);
  }

  async flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    const batches = splitIntoBatches([...this.pendingChanges]);
    this.pendingChanges.clear();
    for (const batch of batches) {
      await notifyBatch(this.pool, batch).catch((error: unknown) => {
        this.logger.warn({ error }, 'publishing changes failed');
        if (!this.pool.ending) this.publish(batch.changes);
      });
    }
  }
}
