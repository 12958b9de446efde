import pg from 'pg';
import pino, { type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { redactText } from '@/contract/rules/privacy';

/** Keeps named fields only: pg's `detail` and an HTTP error's request can hold personal data. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const code = 'code' in error ? String(error.code) : undefined;
  const quotesInput = error instanceof pg.DatabaseError && code?.startsWith('22');
  return {
    type: error.name,
    code,
    message: quotesInput ? undefined : redactText(error.message),
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
  };
}

/** Log an exception under the key `error`, which is scrubbed. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    { level, serializers: { error: serializeError } },
    destination ?? pino.destination({ sync: false }),
  );
}
