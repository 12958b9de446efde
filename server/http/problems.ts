import type { Response } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { ApiError } from '@/contract/api-error';

const FOREIGN_KEY_VIOLATION = '23503';

// A value that PostgreSQL cannot read as its column's type, such as one from an edited cursor.
const UNREADABLE_VALUE_CODES = ['22003', '22007', '22008', '22009', '22021', '22P02'];

function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return new ApiError('invalid_input');
  const sqlState = (error instanceof pg.DatabaseError && error.code) || '';
  // Nothing in use is deleted, so a missing parent row means the request named an id that does not exist.
  if (sqlState === FOREIGN_KEY_VIOLATION) return new ApiError('not_found');
  if (UNREADABLE_VALUE_CODES.includes(sqlState)) {
    logger.warn({ error }, 'database refused an input value');
    return new ApiError('invalid_input');
  }
  logger.error({ error }, 'request failed');
  return new ApiError('internal_error');
}

export function sendProblem(response: Response, error: unknown, logger: Logger): void {
  const problem = toApiError(error, logger).toProblem();
  if (problem.code === 'unauthenticated') response.set('WWW-Authenticate', 'Bearer');
  if (problem.retryAfterSeconds) response.set('Retry-After', String(problem.retryAfterSeconds));
  response.status(problem.status).type('application/problem+json').json(problem);
}
