import pg from 'pg';
import type { Topic } from '@/contract/topics';
import { Db } from './queries';
import { join, type Sql, sql } from './sql';

export type { Db };
export type Clock = () => Date;

/** Whose open screens a change concerns: named users, the staff and owners of a branch, or everyone. */
export interface Audience {
  userIds?: readonly string[];
  branchId?: string;
  /** The staff and owners of every branch. */
  allBranches?: true;
  everyone?: true;
}
export type Change = Audience & { topics: readonly Topic[] };

type LockMode = 'exclusive' | 'shared';

const DEADLOCK_DETECTED = '40P01';
const IN_FAILED_TRANSACTION = '25P02';
const MAX_ATTEMPTS = 3;

function hasSqlState(error: unknown, sqlState: string): boolean {
  return error instanceof pg.DatabaseError && error.code === sqlState;
}

export class Transaction extends Db {
  readonly changes: Change[] = [];
  private readonly finalStatements: { lockKey: string; statement: Sql }[] = [];
  /** One per sent statement; null when it succeeded. */
  private readonly sendErrors: Promise<unknown>[] = [];

  /**
   * Sends a statement whose result is not needed, without waiting for it. The connection runs statements
   * in order, so later ones see its effect, and its failure fails the transaction.
   */
  send(statement: Sql): void {
    this.sendErrors.push(
      this.execute(statement).then(
        () => null,
        (error: unknown) => error,
      ),
    );
  }

  /** Waits for the statements sent so far and returns the first failure among them. */
  async findSendError(): Promise<unknown> {
    return (await Promise.all(this.sendErrors)).find(Boolean);
  }

  /** Refreshes the audience's open screens once the transaction commits. */
  markStale(topics: readonly Topic[], audience: Audience): void {
    this.changes.push({ topics, ...audience });
  }

  /** Takes advisory locks, in order, until the transaction ends. Every later statement runs under them. */
  acquireLocks(locks: readonly { key: string; mode: LockMode }[]): void {
    const calls = locks.map(({ key, mode }) =>
      mode === 'shared'
        ? sql`pg_advisory_xact_lock_shared(hashtextextended(${key}, 0))`
        : sql`pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
    );
    this.send(sql`select ${join(calls)}`);
  }

  acquireLock(key: string, mode: LockMode = 'exclusive'): void {
    this.acquireLocks([{ key, mode }]);
  }

  /** Defers a write to a contended row, so its lock is held briefly. Such writes run in `lockKey` order. */
  deferUntilCommit(lockKey: string, statement: Sql): void {
    this.finalStatements.push({ lockKey, statement });
  }

  async commit(): Promise<void> {
    this.finalStatements.sort((first, second) => first.lockKey.localeCompare(second.lockKey));
    for (const { statement } of this.finalStatements) this.send(statement);
    // After a failed statement COMMIT rolls back, so it is safe to send before the earlier results arrive.
    this.send(sql`commit`);
    const sendError = await this.findSendError();
    if (sendError) throw sendError;
  }
}

export class Database {
  constructor(
    readonly pool: pg.Pool,
    private readonly clock: Clock,
    private readonly publishChanges: (changes: Change[]) => void,
  ) {}

  /** Never use the reader inside a transaction: waiting for a second connection hangs a full pool. */
  getReader(): Db {
    return new Db(this.pool, this.clock());
  }

  /** `work` runs again after a deadlock, so it must have no effect outside `tx`. */
  async runTransaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await this.attemptTransaction(work);
      } catch (error) {
        if (!hasSqlState(error, DEADLOCK_DETECTED) || attempt === MAX_ATTEMPTS) throw error;
      }
    }
  }

  private async attemptTransaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect();
    const tx = new Transaction(client, this.clock());
    let isConnectionBroken = false;
    try {
      tx.send(sql`begin`);
      const result = await work(tx);
      await tx.commit();
      this.publishChanges(tx.changes);
      return result;
    } catch (error) {
      tx.close();
      const [sendError] = await Promise.all([
        tx.findSendError(),
        client.query('rollback').catch(() => (isConnectionBroken = true)),
      ]);
      // A sent statement that failed by itself is the cause, and `error` only what followed it.
      throw sendError && !hasSqlState(sendError, IN_FAILED_TRANSACTION) ? sendError : error;
    } finally {
      tx.close();
      client.release(isConnectionBroken);
    }
  }
}
