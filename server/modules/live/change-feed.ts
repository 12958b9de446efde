import { TOPICS, type Topic } from '@/contract/topics';
import type { Change } from '@/server/db/database';

const MAX_BUFFERED_BATCHES = 1000;
const NIL_CURSOR = '00000000-0000-0000-0000-000000000000';

/** What anyone may learn about a branch that they have on screen. */
const PUBLIC_BRANCH_TOPICS: readonly Topic[] = ['slots', 'stock'];

export interface ChangeBatch {
  id: string;
  changes: Change[];
}

interface Subscriber {
  userId: string;
  branchIds: string[] | 'all';
  watchedBranchId?: string;
}

function getVisibleTopics(
  change: Change,
  { userId, branchIds, watchedBranchId }: Subscriber,
): readonly Topic[] {
  if (change.everyone || change.userIds?.includes(userId)) return change.topics;
  if (change.allBranches && (branchIds === 'all' || branchIds.length > 0)) return change.topics;
  if (!change.branchId) return [];
  if (branchIds === 'all' || branchIds.includes(change.branchId)) return change.topics;
  return change.branchId === watchedBranchId
    ? change.topics.filter((topic) => PUBLIC_BRANCH_TOPICS.includes(topic))
    : [];
}

function collectTopics(batches: ChangeBatch[], subscriber: Subscriber): Topic[] {
  const changes = batches.flatMap((batch) => batch.changes);
  return [...new Set(changes.flatMap((change) => getVisibleTopics(change, subscriber)))];
}

/**
 * The recent changes of the whole chain. PostgreSQL delivers batches to every process in one order,
 * so a batch id is a cursor that any process understands.
 */
export class ChangeFeed {
  private batches: ChangeBatch[] = [];
  private isClosed = false;
  private readonly waiters = new Map<() => void, Subscriber>();

  append(batch: ChangeBatch): void {
    this.batches.push(batch);
    if (this.batches.length > MAX_BUFFERED_BATCHES) this.batches.shift();
    for (const [wake, subscriber] of this.waiters) {
      if (batch.changes.some((change) => getVisibleTopics(change, subscriber).length > 0)) wake();
    }
  }

  /** Starts again from `batch` after batches may have been missed, which makes every older cursor unknown. */
  reset(batch: ChangeBatch): void {
    this.batches = [batch];
    this.wakeAll();
  }

  close(): void {
    this.isClosed = true;
    this.wakeAll();
  }

  private wakeAll(): void {
    for (const wake of this.waiters.keys()) wake();
  }

  readSince(cursor: string | undefined, subscriber: Subscriber): { topics: Topic[]; cursor: string } {
    const index = this.batches.findLastIndex((batch) => batch.id === cursor);
    const topics = index === -1 ? [...TOPICS] : collectTopics(this.batches.slice(index + 1), subscriber);
    return { topics, cursor: this.batches.at(-1)?.id ?? NIL_CURSOR };
  }

  /** Resolves at the next change that concerns `subscriber`, at the timeout or when the client leaves. */
  waitForChange(
    subscriber: Subscriber,
    timeoutMs: number,
    onClose: (listener: () => void) => void,
  ): Promise<void> {
    if (this.isClosed) return Promise.resolve();
    return new Promise((resolve) => {
      const wake = (): void => {
        clearTimeout(timeout);
        this.waiters.delete(wake);
        resolve();
      };
      const timeout = setTimeout(wake, timeoutMs);
      this.waiters.set(wake, subscriber);
      onClose(wake);
    });
  }
}
