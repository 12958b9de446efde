import { expect, test } from 'vitest';
import { readCsv } from '@/server/spreadsheets/read-csv';

test('rows keep their cells and numbers across chunks', async () => {
  const rowNumbers = Array.from({ length: 10_000 }, (_, index) => index + 1);
  const text = rowNumbers.map((rowNumber) => `"Hà, ${rowNumber}",${rowNumber}`).join('\r\n');
  expect(await readCsv(text, ',', 20_000)).toEqual({
    name: null,
    rows: rowNumbers.map((rowNumber) => ({ rowNumber, cells: [`Hà, ${rowNumber}`, String(rowNumber)] })),
  });
});

test('an empty row is skipped and still counted', async () => {
  const { rows } = await readCsv('a;b\n;\n\nc;d', ';', 10);
  expect(rows.map((row) => row.rowNumber)).toEqual([1, 4]);
});
