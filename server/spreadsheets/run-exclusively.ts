let previousTaskEnd: Promise<unknown> = Promise.resolve();

/** Runs the process's workbook tasks one at a time, which bounds the memory and connections that they hold. */
export function runExclusively<Output>(task: () => Promise<Output>): Promise<Output> {
  const output = previousTaskEnd.then(task);
  // Resolving to undefined keeps the queue from holding on to a large output.
  previousTaskEnd = Promise.allSettled([output]).then(() => undefined);
  return output;
}
