import { IMPORT_LAYOUTS, type ImportField, listImportFields } from '@/contract/import-columns';
import { LIMITS } from '@/contract/limits';
import type { ImportColumn, ImportProblem, ImportRow } from '@/contract/routes/imports';
import { foldText } from '@/contract/rules/text';
import type { Cell, SheetRow } from '@/server/spreadsheets/sheet';
import { CellProblem } from './cell-parsers';
import { findColumnProblems, toCellExcerpt } from './columns';
import { type Importer, iterateBatches, type NumberedRow } from './importer';
import type { Table } from './read-table';

// Zero-width and direction marks, which come along when a value is pasted from a contact list or a web page.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const EMPTY_TEXT = /^[-–—]?$/;

function cleanCell(cell: Cell | undefined): Cell {
  if (typeof cell !== 'string') return cell ?? null;
  const text = cell.replace(INVISIBLE_CHARACTERS, '').trim();
  return EMPTY_TEXT.test(text) ? null : text;
}

function parseCell<Row extends ImportRow>(
  importer: Importer<Row, unknown>,
  field: ImportField,
  cell: Cell,
): ImportRow[ImportField] | CellProblem {
  // No field is longer than a note, and some parsers take quadratic time in the length of `cell`.
  if (typeof cell === 'string' && cell.length > LIMITS.noteLength) {
    return new CellProblem('too_long', LIMITS.noteLength);
  }
  if (cell !== null) return importer.cellParsers[field]?.(cell);
  if (IMPORT_LAYOUTS[importer.kind].requiredFields.includes(field)) return new CellProblem('required');
  return importer.defaults?.[field] ?? null;
}

/** `values` lacks the fields that have a problem. */
function parseRow<Row extends ImportRow>(
  importer: Importer<Row, unknown>,
  columns: ImportColumn[],
  { rowNumber, cells }: SheetRow,
): { values: ImportRow; problems: ImportProblem[] } {
  const values: ImportRow = {};
  const problems: ImportProblem[] = [];
  for (const field of listImportFields(importer.kind)) {
    const cell = cleanCell(cells[columns.findIndex((column) => column.field === field)]);
    const result = parseCell(importer, field, cell);
    if (result instanceof CellProblem) {
      problems.push({
        row: rowNumber,
        column: field,
        code: result.code,
        limit: result.limit,
        value: toCellExcerpt(cell),
      });
    } else {
      values[field] = result;
    }
  }
  return { values, problems };
}

/** In a CSV file, an unquoted `450,000` shifts the rest of its row past the last heading. */
function hasExtraCells(header: SheetRow, row: SheetRow): boolean {
  return (
    header.cells.length > 0 && row.cells.slice(header.cells.length).some((cell) => cleanCell(cell) !== null)
  );
}

/** Returns the rows that are free of problems, and every problem that the file alone shows. */
export async function parseRows<Row extends ImportRow>(
  importer: Importer<Row, unknown>,
  table: Table,
  columns: ImportColumn[],
): Promise<{ rows: NumberedRow<Row>[]; problems: ImportProblem[] }> {
  const rows: NumberedRow<Row>[] = [];
  const problems = findColumnProblems(importer.kind, table, columns);
  if (table.brokenQuoteRowNumber)
    problems.push({ row: table.brokenQuoteRowNumber, column: null, code: 'broken_quotes' });
  if (problems.length > 0) return { rows, problems };

  const rowNumbersByKey = new Map<string, number>();

  function findDuplicate(row: number, values: ImportRow): ImportProblem[] {
    const keyValues = importer.uniqueFields.map((field) => values[field]);
    if (keyValues.includes(undefined)) return [];
    const key = foldText(keyValues.join('|'));
    const firstRow = rowNumbersByKey.get(key);
    if (firstRow) return [{ row, column: importer.uniqueFields[0], code: 'duplicate', firstRow }];
    rowNumbersByKey.set(key, row);
    return [];
  }

  for await (const batch of iterateBatches(table.rows)) {
    for (const sheetRow of batch) {
      const { rowNumber } = sheetRow;
      if (hasExtraCells(table.header, sheetRow)) {
        problems.push({ row: rowNumber, column: null, code: 'extra_cells' });
        continue;
      }
      const parsed = parseRow(importer, columns, sheetRow);
      const rowProblems = [...parsed.problems, ...findDuplicate(rowNumber, parsed.values)];
      if (rowProblems.length === 0) rows.push({ rowNumber, values: parsed.values as Row });
      problems.push(...rowProblems);
    }
  }
  return { rows, problems };
}
