import readExcelFile from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/node';
import { type Cell, selectFilledRows, type Sheet } from './sheet';

async function readWorkbook(input: { bytes: Uint8Array; maxRowCount: number }): Promise<Sheet[]> {
  const sheets = await readExcelFile(input.bytes);
  // The library declares a date cell as the Date constructor instead of an instance.
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: selectFilledRows(data as Cell[][], 1).slice(0, input.maxRowCount),
  }));
}

function writeWorkbook(input: {
  sheetName: string;
  columns: { heading: string; width: number; format: string }[];
  rows: Cell[][];
}): Promise<Uint8Array> {
  const { sheetName, columns, rows } = input;
  const header = columns.map(({ heading }) => ({ value: heading, fontWeight: 'bold' as const }));
  const body = rows.map((cells) =>
    cells.map((value, index) => (value === null ? null : { value, format: columns[index]?.format })),
  );
  return writeExcelFile([header, ...body], {
    sheet: sheetName,
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  }).toBuffer();
}

/** Each blocks its thread for seconds on a large file, so call them through `runSpreadsheetTask`. */
export const spreadsheetTasks = { readWorkbook, writeWorkbook };
export type SpreadsheetTasks = typeof spreadsheetTasks;
