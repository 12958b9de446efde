import type { Logger } from 'pino';
import type { Database, Transaction } from '../db/database';
import type { Sql } from '../db/sql';

/** A time-driven rule. It must be safe to run twice, also from two processes at once. */
export type Sweep = (database: Database) => Promise<void>;

/** Runs every step even when some fail, then throws the first failure. */
async function runAll<Item>(
  items: readonly Item[],
  runStep: (item: Item) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) await runStep(item).catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}

/** A sweep with one transaction per due row. `applyRule` locks the row and checks that it is still due. */
export function createRowSweep(
  selectDueIds: (now: Date) => Sql,
  applyRule: (tx: Transaction, id: string) => Promise<unknown>,
): Sweep {
  return async (database) => {
    const db = database.getReader();
    const rows = await db.queryRows<{ id: string }>(selectDueIds(db.now));
    await runAll(rows, ({ id }) => database.runTransaction((tx) => applyRule(tx, id)));
  };
}

export function runSweeps(database: Database, sweeps: readonly Sweep[], logger: Logger): Promise<void> {
  return runAll(sweeps, (runSweep) =>
    runSweep(database).catch((error: unknown) => {
      logger.error({ error }, 'sweep failed');
      throw error;
    }),
  );
}
