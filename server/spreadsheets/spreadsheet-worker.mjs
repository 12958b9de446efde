// The entry of the thread that worker-tasks.ts starts. It is JavaScript because Node loads it without a compiler.
import { parentPort, workerData } from 'node:worker_threads';

const MEMORY_CHECK_INTERVAL_MS = 20;

function toNonEmptyRows(cellRows) {
  return cellRows.flatMap((cells, index) =>
    cells.some((cell) => String(cell ?? '').trim() !== '') ? [{ rowNumber: index + 1, cells }] : [],
  );
}

const tasks = {
  async readCsv({ text, delimiter, maxRowCount }) {
    const { default: Papa } = await import('papaparse');
    const { data, errors } = Papa.parse(text, { delimiter });
    const quoteError = errors.find((error) => error.type === 'Quotes');
    return {
      rows: toNonEmptyRows(data).slice(0, maxRowCount),
      brokenQuoteRowNumber: quoteError ? quoteError.row + 1 : null,
    };
  },

  async readWorkbook({ bytes, maxRowCount, maxUnzippedBytes }) {
    const { default: readExcelFile } = await import('read-excel-file/node');
    // The thread's heap limit does not cover the buffers into which the archive is unzipped.
    setInterval(() => {
      if (process.memoryUsage().arrayBuffers > maxUnzippedBytes) {
        throw new Error(`workbook exceeds maxUnzippedBytes ${maxUnzippedBytes}`);
      }
    }, MEMORY_CHECK_INTERVAL_MS).unref();
    const sheets = await readExcelFile(bytes);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: toNonEmptyRows(data).slice(0, maxRowCount),
    }));
  },

  async writeWorkbook({ sheetName, columns, rows }) {
    const { default: writeExcelFile } = await import('write-excel-file/node');
    const header = columns.map(({ heading }) => ({ value: heading, fontWeight: 'bold' }));
    const body = rows.map((cells) =>
      cells.map((value, index) => (value === null ? null : { value, format: columns[index].format })),
    );
    return writeExcelFile([header, ...body], {
      sheet: sheetName,
      columns: columns.map(({ width }) => ({ width })),
      stickyRowsCount: 1,
    }).toBuffer();
  },
};

parentPort.postMessage(await tasks[workerData.taskName](workerData.input));
