import Papa from 'papaparse';
import { ApiError } from '@/contract/api-error';
import type { ImportKind } from '@/contract/import-columns';
import { LIMITS } from '@/contract/limits';
import { readCsv } from '@/server/spreadsheets/read-csv';
import { runSpreadsheetTask } from '@/server/spreadsheets/run-task';
import type { Cell, Sheet, SheetRow } from '@/server/spreadsheets/sheet';
import { findFieldByHeading } from './headings';

export const MAX_COLUMNS = 200;
const HEADER_SEARCH_ROWS = 30;
const HEADER_SEARCH_CHARACTERS = 50_000;
const MAX_ROW_COUNT = HEADER_SEARCH_ROWS + LIMITS.importRows + 1;

const ZIP_SIGNATURE = '504b0304';
const ENCODINGS_BY_BOM: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };
// With '', Papa Parse detects the delimiter itself, which a title above the header can mislead.
const DELIMITERS = ['', ',', ';', '\t'];
const TOTAL_LABEL = /^(tổng( cộng)?|(grand )?total):?$/i;

/** `name` is set only when the workbook has several sheets, and `rows` are those below the header. */
export interface Table extends Sheet {
  /** Has no cells when the file has no header. */
  header: SheetRow;
}

/** The first of the items that score highest. */
function findHighestScoring<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

function countKnownHeadings(kind: ImportKind, cells: Cell[]): number {
  return cells.slice(0, MAX_COLUMNS).filter((cell) => findFieldByHeading(kind, cell)).length;
}

/** The number of known headings in the likeliest header row. */
function scoreRows(kind: ImportKind, cellRows: Cell[][]): number {
  return Math.max(
    0,
    ...cellRows.slice(0, HEADER_SEARCH_ROWS).map((cells) => countKnownHeadings(kind, cells)),
  );
}

function readCsvSheet(kind: ImportKind, bytes: Buffer): Promise<Sheet> {
  const text = new TextDecoder(ENCODINGS_BY_BOM[bytes.toString('hex', 0, 2)] ?? 'utf-8').decode(bytes);
  const firstLines = text.slice(0, HEADER_SEARCH_CHARACTERS);
  if (firstLines.includes('\0')) throw new ApiError('unreadable_file');

  const previews = DELIMITERS.map((delimiter) =>
    Papa.parse<string[]>(firstLines, { delimiter, skipEmptyLines: 'greedy' }),
  );
  const bestPreview = findHighestScoring(previews, (preview) => scoreRows(kind, preview.data));
  return readCsv(text, bestPreview?.meta.delimiter, MAX_ROW_COUNT);
}

async function readWorkbookSheet(kind: ImportKind, bytes: Buffer): Promise<Sheet> {
  const sheets = await runSpreadsheetTask('readWorkbook', { bytes, maxRowCount: MAX_ROW_COUNT }).catch(() => {
    throw new ApiError('unreadable_file');
  });
  const filledSheets = sheets.filter((sheet) => sheet.rows.length > 0);
  const sheet = findHighestScoring(filledSheets, ({ rows }) =>
    scoreRows(
      kind,
      rows.map((row) => row.cells),
    ),
  );
  if (!sheet) throw new ApiError('empty_file');
  return { rows: sheet.rows, name: filledSheets.length > 1 ? sheet.name : null };
}

/** The row with the most known headings. A title is no candidate, since it fills one cell. */
function findHeader(kind: ImportKind, rows: SheetRow[]): SheetRow {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROWS);
  const candidates = firstRows.filter((row) => row.cells.filter(Boolean).length > 1);
  const header = findHighestScoring(candidates, (row) => countKnownHeadings(kind, row.cells)) ?? firstRows[0];
  if (!header) throw new ApiError('empty_file');

  const hasNumericCell = header.cells.some((cell) => /^\+?\d[\d\s.,]*$/.test(String(cell)));
  const isDataRow = hasNumericCell && countKnownHeadings(kind, header.cells) === 0;
  return isDataRow ? { rowNumber: header.rowNumber - 1, cells: [] } : header;
}

function isTotalRow(row: SheetRow | undefined): boolean {
  return TOTAL_LABEL.test(String(row?.cells.find(Boolean)).normalize('NFC').trim());
}

/** Finds the table in an .xlsx or CSV file, whatever the file's name says. */
export async function readTable(kind: ImportKind, bytes: Buffer): Promise<Table> {
  const isWorkbook = bytes.toString('hex', 0, 4) === ZIP_SIGNATURE;
  const sheet = await (isWorkbook ? readWorkbookSheet(kind, bytes) : readCsvSheet(kind, bytes));
  const header = findHeader(kind, sheet.rows);
  const rows = sheet.rows.filter((row) => row.rowNumber > header.rowNumber);
  if (isTotalRow(rows.at(-1))) rows.pop();
  if (rows.length === 0) throw new ApiError('empty_file');
  if (rows.length > LIMITS.importRows) throw new ApiError('too_many_rows', { limitRows: LIMITS.importRows });
  return { ...sheet, header, rows };
}
