import { parentPort, workerData } from 'node:worker_threads';
import { type SpreadsheetTasks, spreadsheetTasks } from './tasks';

const MAX_BUFFER_BYTES = 600_000_000;
const MEMORY_CHECK_INTERVAL_MS = 20;

/** The thread's heap limit does not cover the buffers into which a workbook is unzipped. */
function checkBufferMemory(): void {
  const { arrayBuffers } = process.memoryUsage();
  if (arrayBuffers > MAX_BUFFER_BYTES) {
    throw new Error(`arrayBuffers ${arrayBuffers} exceeds MAX_BUFFER_BYTES ${MAX_BUFFER_BYTES}`);
  }
}

setInterval(checkBufferMemory, MEMORY_CHECK_INTERVAL_MS);

const taskName: keyof SpreadsheetTasks = workerData.taskName;
// An unhandled rejection reaches the parent as the worker's 'error' event.
void spreadsheetTasks[taskName](workerData.input).then((output) => parentPort?.postMessage(output));
