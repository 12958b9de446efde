import { readFileSync } from 'node:fs';
import writeExcelFile from 'write-excel-file/node';

const IMPORT_FIXTURE_DIRECTORY = 'test/fixtures/imports';

export function readFixtureFile(name: string) {
  return { name, bytes: readFileSync(`${IMPORT_FIXTURE_DIRECTORY}/${name}`) };
}

export function createCsvFile(...lines: string[]) {
  return { name: 'data.csv', bytes: Buffer.from(lines.join('\n')) };
}

/** `sheets` holds each sheet's rows by its name. */
export async function createWorkbookFile(sheets: Record<string, unknown[][]>) {
  const sheetList = Object.entries(sheets).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy',
  }));
  return { name: 'data.xlsx', bytes: await writeExcelFile(sheetList).toBuffer() };
}
