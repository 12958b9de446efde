import type { Role } from '@/contract/access';
import { ApiError } from '@/contract/api-error';
import { redactText } from '@/contract/rules/privacy';
import { ConnectionError } from '@/lib/api/errors';

/** A reporter also catches uncaught errors by itself, and drops reports silently when it cannot send them. */
export interface CrashReporter {
  setRole(role: Role | null): void;
  recordError(error: unknown): void;
}

/** A copy with only the name, a redacted message and the stack frames: no request, token, cause or phone. */
export function scrubError(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`a value of type ${typeof thrown} was thrown`);
  const error = new Error(redactText(thrown.message));
  error.name = thrown.name;
  error.stack = thrown.stack?.replace(thrown.message, () => error.message);
  return error;
}

/** A refusal or a lost connection is part of normal use; anything else is a defect worth a report. */
export function isDefect(error: Error): boolean {
  return error instanceof ApiError ? error.code === 'internal_error' : !(error instanceof ConnectionError);
}
