import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { runExclusively } from './run-exclusively';
import type { SpreadsheetTasks } from './tasks';

const MAX_HEAP_MB = 1024;
const TASK_TIMEOUT_MS = 100_000;

// The worker is a sibling file both in the source tree (.ts, which needs a loader) and in the build (.js).
const FILE_EXTENSION = path.extname(__filename);
const WORKER_PATH = path.join(__dirname, `spreadsheet-worker${FILE_EXTENSION}`);
const LOADER_ARGUMENTS = FILE_EXTENSION === '.ts' ? ['--require', 'tsx/cjs'] : [];

type TaskName = keyof SpreadsheetTasks;
type TaskInput<Name extends TaskName> = Parameters<SpreadsheetTasks[Name]>[0];
type TaskOutput<Name extends TaskName> = Awaited<ReturnType<SpreadsheetTasks[Name]>>;

async function runInWorker<Name extends TaskName>(
  taskName: Name,
  input: TaskInput<Name>,
): Promise<TaskOutput<Name>> {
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

/** Runs a task in a thread of its own, so that the server keeps answering. */
export function runSpreadsheetTask<Name extends TaskName>(
  taskName: Name,
  input: TaskInput<Name>,
): Promise<TaskOutput<Name>> {
  return runExclusively(() => runInWorker(taskName, input));
}
