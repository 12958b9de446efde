import Papa from 'papaparse';
import { selectFilledRows, type Sheet } from './sheet';

const CHUNK_CHARACTERS = 64_000;

/** Stops soon after `maxRowCount` rows. Yields to the event loop between chunks, so that other requests are served. */
export function readCsv(text: string, delimiter: string | undefined, maxRowCount: number): Promise<Sheet> {
  const sheet: Sheet = { name: null, rows: [] };
  let nextRowNumber = 1;

  function addChunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
    const brokenRowIndex = errors.find((error) => error.type === 'Quotes')?.row;
    if (brokenRowIndex !== undefined) sheet.brokenQuoteRowNumber ??= nextRowNumber + brokenRowIndex;
    sheet.rows.push(...selectFilledRows(data, nextRowNumber));
    nextRowNumber += data.length;

    if (sheet.rows.length >= maxRowCount) {
      parser.abort();
    } else {
      parser.pause();
      setImmediate(() => parser.resume());
    }
  }

  return new Promise((resolve) => {
    // Papa Parse takes one kind of line break per file, and a file edited in two programs has both.
    Papa.parse(text.replace(/\r\n?/g, '\n'), {
      delimiter,
      chunkSize: CHUNK_CHARACTERS,
      chunk: addChunk,
      complete: () => resolve(sheet),
    });
  });
}
