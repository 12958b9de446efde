import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

const WORKER_PATH = path.join(__dirname, 'spreadsheet-worker.mjs');
const MAX_HEAP_MB = 1024;

export type Cell = string | number | boolean | Date | null;

/** A row that has at least one filled cell. `rowNumber` is the one that a spreadsheet program shows. */
export interface SheetRow {
  rowNumber: number;
  cells: Cell[];
}

interface Tasks {
  readCsv: {
    input: { text: string; delimiter: string; maxRowCount: number };
    output: { rows: SheetRow[]; brokenQuoteRowNumber: number | null };
  };
  readWorkbook: {
    input: { bytes: Uint8Array; maxRowCount: number; maxUnzippedBytes: number };
    output: { name: string; rows: SheetRow[] }[];
  };
  writeWorkbook: {
    input: {
      sheetName: string;
      columns: { heading: string; width: number; format: string }[];
      rows: Cell[][];
    };
    output: Uint8Array;
  };
}

/** Runs a task in a thread of its own, because the spreadsheet libraries block for seconds on a large file. */
export async function runSpreadsheetTask<Name extends keyof Tasks>(
  taskName: Name,
  input: Tasks[Name]['input'],
): Promise<Tasks[Name]['output']> {
  const worker = new Worker(WORKER_PATH, {
    workerData: { taskName, input },
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  try {
    const [output] = await once(worker, 'message');
    return output;
  } finally {
    await worker.terminate();
  }
}
