import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Returns the milliseconds until `condition` held. Throws when it does not hold within `timeoutMs`. */
export async function waitUntil(description: string, timeoutMs: number, condition: () => unknown) {
  const startedAt = Date.now();
  while (!(await condition())) {
    if (Date.now() - startedAt > timeoutMs) throw new Error(`timeout of ${timeoutMs} ms: ${description}`);
    await delay(POLL_INTERVAL_MS);
  }
  return Date.now() - startedAt;
}

export function applyTimeout<Result>(description: string, timeoutMs: number, promise: Promise<Result>) {
  const timeout = delay(timeoutMs, undefined, { ref: false }).then(() => {
    throw new Error(`timeout of ${timeoutMs} ms: ${description}`);
  });
  return Promise.race([promise, timeout]);
}
