import { ApiError } from '@/contract/api-error';
import type { BinaryOutput } from '@/contract/schemas';
import type { Database, Transaction } from '@/server/db/database';
import { type Sql, sql, toColumn } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { runExclusively } from '@/server/spreadsheets/run-exclusively';
import {
  type WorkbookLayout,
  type WorkbookRecord,
  writeWorkbook,
} from '@/server/spreadsheets/write-workbook';
import { getUser } from '../people/users';

// Keeps an export within the time that the app waits for a download.
const MAX_EXPORT_ROWS = 150_000;

interface ExportRequest {
  /** Unique per layout: statements are prepared by their text, and a prepared FETCH keeps its columns. */
  cursorName: string;
  layout: WorkbookLayout;
  query: Sql;
}

async function* fetchRecords(
  tx: Transaction,
  { cursorName, query }: ExportRequest,
): AsyncGenerator<WorkbookRecord> {
  const cursor = toColumn(cursorName);
  await tx.execute(sql`declare ${cursor} no scroll cursor for ${query}`);
  while (true) {
    const records = await tx.queryRows<WorkbookRecord>(sql`fetch 200 from ${cursor}`);
    if (records.length === 0) return;
    yield* records;
  }
}

async function writeExport(tx: Transaction, scope: Scope, request: ExportRequest): Promise<BinaryOutput> {
  const excessRow = await tx.findRow(
    sql`select 1 from (${request.query}) record offset ${MAX_EXPORT_ROWS} limit 1`,
  );
  if (excessRow) throw new ApiError('export_too_large', { limitRows: MAX_EXPORT_ROWS });
  const { language } = await getUser(tx, scope.userId);
  return writeWorkbook(request.layout, fetchRecords(tx, request), language);
}

/** Streams the rows of `request.query` through a cursor into a workbook in the user's language. */
export function exportQuery(database: Database, scope: Scope, request: ExportRequest): Promise<BinaryOutput> {
  return runExclusively(() => database.runTransaction((tx) => writeExport(tx, scope, request)));
}
