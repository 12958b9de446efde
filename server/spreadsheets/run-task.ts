import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import type { SpreadsheetTasks } from './tasks';

const MAX_HEAP_MB = 768;
const TASK_TIMEOUT_MS = 60_000;

// The worker is a sibling file both in the source tree (.ts, which needs a loader) and in the build (.js).
const FILE_EXTENSION = path.extname(__filename);
const WORKER_PATH = path.join(__dirname, `spreadsheet-worker${FILE_EXTENSION}`);
const LOADER_ARGUMENTS = FILE_EXTENSION === '.ts' ? ['--require', 'tsx/cjs'] : [];

/** Runs a task in a thread of its own, with limits on memory and time, so that the server keeps answering. */
export async function runSpreadsheetTask<Name extends keyof SpreadsheetTasks>(
  taskName: Name,
  input: Parameters<SpreadsheetTasks[Name]>[0],
): Promise<Awaited<ReturnType<SpreadsheetTasks[Name]>>> {
  const worker = new Worker(WORKER_PATH, {
    workerData: { taskName, input },
    execArgv: LOADER_ARGUMENTS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  try {
    const [output] = await once(worker, 'message', { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
    return output;
  } finally {
    await worker.terminate();
  }
}
