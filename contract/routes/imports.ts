import { z } from 'zod';
import { ACCESS } from '../access';
import { IMPORT_HEADINGS, IMPORT_KINDS, type ImportField } from '../import-columns';
import { LIMITS } from '../limits';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import {
  binaryOutputSchema,
  emptySchema,
  idSchema,
  queryBooleanSchema,
  queryIntegerSchema,
} from '../schemas';

const PROBLEM_CODES = [
  'missing_column',
  'ambiguous_column',
  'broken_quotes',
  'extra_cells',
  'duplicate',
  'required',
  'invalid',
  'unreadable_text',
  'too_long',
  'invalid_phone',
  'mangled_phone',
  'invalid_date',
  'two_digit_year',
  'in_future',
  'in_past',
  'invalid_number',
  'ambiguous_percent',
  'too_small',
  'too_big',
  'unknown_job',
  'not_in_catalog',
  'ambiguous_name',
  'employed_elsewhere',
] as const;

const importFieldSchema = z.enum(Object.keys(IMPORT_HEADINGS) as ImportField[]);

export const importProblemSchema = z.object({
  /** The row number that a spreadsheet program shows. */
  row: z.int(),
  /** The field that the column is read as. Null when the whole row is at fault. */
  column: importFieldSchema.nullable(),
  code: z.enum(PROBLEM_CODES),
  /** The start of the cell's text. */
  value: z.string().optional(),
  limit: z.number().optional(),
  /** For a duplicate, the row that it repeats. */
  firstRow: z.int().optional(),
});
export type ImportProblem = z.output<typeof importProblemSchema>;

/** `field` is null for a column that is ignored. */
const importColumnSchema = z.object({
  heading: z.string(),
  sample: z.string(),
  field: importFieldSchema.nullable(),
});
export type ImportColumn = z.output<typeof importColumnSchema>;

const importRowSchema = z.partialRecord(importFieldSchema, z.union([z.string(), z.number(), z.null()]));
export type ImportRow = z.output<typeof importRowSchema>;

const importResultSchema = z.object({
  /** The sheet that was read, when the workbook has several. */
  sheetName: z.string().nullable(),
  /** The file's columns in order. */
  columns: z.array(importColumnSchema),
  /** The rows whose every cell could be read. */
  rows: z.array(importRowSchema),
  problems: z.array(importProblemSchema),
  rowCount: z.int(),
  problemCount: z.int(),
  /** The rows that change something. The others are already in the app. */
  newRowCount: z.int(),
  isCommitted: z.boolean(),
});
export type ImportResult = z.output<typeof importResultSchema>;

const importOptionsSchema = z.object({
  commit: queryBooleanSchema.default(false),
  /** Overrides the headings: each column's field in order, joined by commas, empty for a column to ignore. */
  columns: z.string().max(2000).optional(),
  /** Shortens `rows` and `problems` in the answer. */
  limit: queryIntegerSchema.min(1).max(LIMITS.importRows).default(LIMITS.importRows),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

const branchImportRoute = {
  method: 'POST',
  access: ACCESS.manager,
  maxUploadBytes: LIMITS.importBytes,
  input: importOptionsSchema.extend({ branchId: idSchema }),
  output: importResultSchema,
} as const;

export const importsErrors = {
  unreadable_file: 400,
  empty_file: 400,
  too_many_rows: 413,
} as const satisfies ErrorTable;

export const importsRoutes = {
  importCustomers: {
    ...branchImportRoute,
    path: '/imports/customers',
    summary: 'Preview or import customers with their opening points',
  },
  importProducts: {
    ...branchImportRoute,
    path: '/imports/products',
    summary: 'Preview or import products into the catalog',
    access: ACCESS.admin,
    input: importOptionsSchema,
  },
  importStock: {
    ...branchImportRoute,
    path: '/imports/stock',
    summary: "Preview or import a branch's opening stock",
  },
  importEmployees: {
    ...branchImportRoute,
    path: '/imports/employees',
    summary: "Preview or import a branch's employees",
  },
  importCourses: {
    ...branchImportRoute,
    path: '/imports/courses',
    summary: 'Preview or import unfinished courses',
  },
  getImportTemplate: {
    method: 'GET',
    path: '/import-templates/:kind',
    summary: 'Download an empty .xlsx file with the headings of an import',
    access: ACCESS.manager,
    input: z.object({ kind: z.enum(IMPORT_KINDS) }),
    output: binaryOutputSchema,
  },
  getMyImportProgress: {
    method: 'GET',
    path: '/me/import-progress',
    summary: "Count the rows that the caller's running import has written; 0 when none runs",
    access: ACCESS.manager,
    input: emptySchema,
    output: z.object({ writtenRowCount: z.int() }),
  },
} satisfies RouteTable;
