import { createFieldError } from '@/contract/api-error';
import {
  IMPORT_LAYOUTS,
  type ImportField,
  type ImportKind,
  listImportFields,
} from '@/contract/import-columns';
import type { ImportColumn, ImportProblem } from '@/contract/routes/imports';
import { formatDate } from '@/contract/rules/time';
import type { Cell } from '@/server/spreadsheets/sheet';
import { findFieldByHeading } from './headings';
import { MAX_COLUMNS, type Table } from './read-table';

const MAX_EXCERPT_LENGTH = 60;
const SAMPLED_ROWS = 200;

export function toCellExcerpt(cell: Cell | undefined): string {
  if (cell instanceof Date) return formatDate(String(cell.toJSON()).slice(0, 10));
  return String(cell ?? '')
    .trim()
    .slice(0, MAX_EXCERPT_LENGTH);
}

function parseAssignedFields(kind: ImportKind, assignment: string): (ImportField | null)[] {
  return assignment.split(',').map((name) => {
    const field = listImportFields(kind).find((candidate) => candidate === name);
    if (name && !field) throw createFieldError('columns', 'invalid');
    return field ?? null;
  });
}

/** Gives each column the field that its heading names, unless the caller sent an `assignment`. */
export function assignColumns(
  kind: ImportKind,
  { header, rows }: Table,
  assignment?: string,
): ImportColumn[] {
  const sampledRows = rows.slice(0, SAMPLED_ROWS);
  const columnCount = Math.min(
    MAX_COLUMNS,
    Math.max(...[header, ...sampledRows].map((row) => row.cells.length)),
  );
  const fields =
    assignment === undefined
      ? header.cells.slice(0, columnCount).map((heading) => findFieldByHeading(kind, heading))
      : parseAssignedFields(kind, assignment);

  return Array.from({ length: columnCount }, (_, index) => ({
    heading: toCellExcerpt(header.cells[index]),
    sample: sampledRows.map((row) => toCellExcerpt(row.cells[index])).find(Boolean) ?? '',
    field: fields[index] ?? null,
  }));
}

export function findColumnProblems(kind: ImportKind, table: Table, columns: ImportColumn[]): ImportProblem[] {
  const row = Math.max(table.header.rowNumber, 1);
  return listImportFields(kind).flatMap((field): ImportProblem[] => {
    const columnCount = columns.filter((column) => column.field === field).length;
    if (columnCount > 1) return [{ row, column: field, code: 'ambiguous_column' }];
    const isMissing = columnCount === 0 && IMPORT_LAYOUTS[kind].requiredFields.includes(field);
    return isMissing ? [{ row, column: field, code: 'missing_column' }] : [];
  });
}
