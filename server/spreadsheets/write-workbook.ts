import { XLSX_CONTENT_TYPE } from '@/contract/routes/exports';
import type { BinaryOutput, Language } from '@/contract/schemas';
import { runSpreadsheetTask } from './run-task';
import type { Cell } from './sheet';

const HEADING_PADDING = 3;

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

/** An .xlsx file of one sheet, with real numbers and dates. */
export async function writeWorkbook(
  layout: WorkbookLayout,
  records: readonly WorkbookRecord[],
  language: Language,
): Promise<BinaryOutput> {
  const title = layout.title[language];
  const columns = Object.entries(layout.columns);
  const bytes = await runSpreadsheetTask('writeWorkbook', {
    sheetName: title,
    columns: columns.map(([, column]) => {
      const { format, width } = COLUMN_STYLES[column.type];
      const heading = column[language];
      return { heading, format, width: Math.max(width, heading.length + HEADING_PADDING) };
    }),
    rows: records.map((record) =>
      columns.map(([field, column]) => toCell(record[field] ?? null, column, language)),
    ),
  });
  return { bytes, contentType: XLSX_CONTENT_TYPE, fileName: `${title}.xlsx` };
}
