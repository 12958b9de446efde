import { PassThrough } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { XLSX_CONTENT_TYPE } from '@/contract/routes/exports';
import type { BinaryOutput, Language } from '@/contract/schemas';
import type { Cell } from './sheet';

const HEADING_PADDING = 3;
const ROWS_PER_PAUSE = 100;
const PAUSE_MS = 2;

// The text format `@` keeps a value such as `=1+1` from becoming a formula, even when the cell is edited.
const COLUMN_STYLES = {
  text: { format: '@', width: 30 },
  code: { format: '@', width: 16 },
  integer: { format: '#,##0', width: 10 },
  money: { format: '#,##0', width: 16 },
  decimal: { format: '0.00', width: 10 },
  date: { format: 'dd/mm/yyyy', width: 12 },
  month: { format: 'mm/yyyy', width: 10 },
};

type LocalizedText = Record<Language, string>;

/** `vi` and `en` are the heading. */
export interface WorkbookColumn extends LocalizedText {
  type: keyof typeof COLUMN_STYLES;
  /** The wording of each value of an enum. */
  labels?: Record<string, LocalizedText>;
}

export interface WorkbookLayout {
  title: LocalizedText;
  /** By record field, in the order of the sheet. */
  columns: Record<string, WorkbookColumn>;
}

export type WorkbookRecord = Record<string, string | number | null>;

function toCell(value: string | number | null, column: WorkbookColumn, language: Language): Cell {
  if (value === null || value === '') return null;
  if (column.type === 'date' || column.type === 'month') return new Date(value);
  return column.labels?.[value]?.[language] ?? value;
}

/** An .xlsx file of one sheet, with real numbers and dates. Only the compressed file is held in memory. */
export async function writeWorkbook(
  layout: WorkbookLayout,
  records: Iterable<WorkbookRecord> | AsyncIterable<WorkbookRecord>,
  language: Language,
): Promise<BinaryOutput> {
  // Loaded on first use, to keep the server's start-up time and idle memory low.
  const { default: ExcelJS } = await import('exceljs');
  const title = layout.title[language];
  const columns = Object.entries(layout.columns);

  const chunks: Buffer[] = [];
  const stream = new PassThrough().on('data', (chunk: Buffer) => chunks.push(chunk));
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true });
  const sheet = workbook.addWorksheet(title, { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns.map(([, column]) => {
    const { format, width } = COLUMN_STYLES[column.type];
    const header = column[language];
    return { header, style: { numFmt: format }, width: Math.max(width, header.length + HEADING_PADDING) };
  });
  sheet.getRow(1).font = { bold: true };

  for await (const record of records) {
    const row = sheet.addRow(
      columns.map(([field, column]) => toCell(record[field] ?? null, column, language)),
    );
    // The writer caches a style by object identity, and would otherwise serialise each cell's own copy.
    row.eachCell({ includeEmpty: true }, (cell, columnNumber) => {
      cell.style = sheet.getColumn(columnNumber).style;
    });
    row.commit();
    // The writer has no backpressure. The pause lets the compression keep up, and other requests run.
    if (row.number % ROWS_PER_PAUSE === 0) await setTimeout(PAUSE_MS);
  }
  await workbook.commit();
  return { bytes: Buffer.concat(chunks), contentType: XLSX_CONTENT_TYPE, fileName: `${title}.xlsx` };
}
