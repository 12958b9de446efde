import readExcelFile from 'read-excel-file/node';
import { type Cell, selectFilledRows, type Sheet } from './sheet';

async function readWorkbook(input: { bytes: Uint8Array; maxRowCount: number }): Promise<Sheet[]> {
  const sheets = await readExcelFile(input.bytes);
  // The library declares a date cell as the Date constructor instead of an instance.
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: selectFilledRows(data as Cell[][], 1).slice(0, input.maxRowCount),
  }));
}

/** Each blocks its thread for seconds on a large file, so call them through `runSpreadsheetTask`. */
export const spreadsheetTasks = { readWorkbook };
export type SpreadsheetTasks = typeof spreadsheetTasks;
