import { setImmediate } from 'node:timers/promises';
import type { ImportField, ImportKind } from '@/contract/import-columns';
import type { ImportProblem, ImportRow } from '@/contract/routes/imports';
import type { Db, Transaction } from '@/server/db/database';
import type { CellParser } from './cell-parsers';

const BATCH_SIZE = 500;

export interface NumberedRow<Row> {
  rowNumber: number;
  values: Row;
}

export interface ImportPlan<Change> {
  /** One for each row that is not in the app yet. */
  changes: Change[];
  problems: ImportProblem[];
}

/** What differs between the kinds of import. An optional field of `Row` is null when its cell is empty. */
export interface Importer<Row extends ImportRow, Change> {
  kind: ImportKind;
  /** Null for chain-wide data. */
  branchId: string | null;
  cellParsers: { [Field in keyof Row]: CellParser<Row[Field]> };
  /** Replaces null for an empty cell. */
  defaults?: Partial<Row>;
  /** Two rows that agree in all of these are duplicates. */
  uniqueFields: [ImportField, ...ImportField[]];
  /** Compares one batch of rows with the database. It writes nothing. */
  planChanges(db: Db, rows: NumberedRow<Row>[]): Promise<ImportPlan<Change>>;
  applyChanges(tx: Transaction, changes: Change[]): Promise<void>;
}

/** Yields to the event loop between batches, so that other requests are served during a long import. */
export async function* iterateBatches<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    yield items.slice(startIndex, startIndex + BATCH_SIZE);
    await setImmediate();
  }
}
