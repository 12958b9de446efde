import i18next, { t } from 'i18next';
import { ApiError } from '@/contract/api-error';
import type { FieldIssue } from '@/contract/problem';
import type { ErrorCode } from '@/contract/routes';

/** The request got no answer from the API, so a write may or may not have happened. */
export class ConnectionError extends Error {
  constructor(readonly reason: 'offline' | 'timeout' | 'unreachable') {
    super(reason);
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function describeFieldIssue({ code, limit }: FieldIssue): string {
  return t(`fieldErrors.${code}`, { limit, defaultValue: t('fieldErrors.invalid') });
}

/** Words a failure for the user. The facts of a refusal fill the placeholders of `errors.<code>`. */
export function describeError(error: unknown): string {
  if (error instanceof ConnectionError) return t(`common.connection.${error.reason}`);
  const defaultValue = t('errors.internal_error');
  if (!(error instanceof ApiError)) return defaultValue;
  const key: string = `errors.${error.code}`;
  return i18next.t(key, { replace: error.facts, defaultValue });
}
