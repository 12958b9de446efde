import type { FieldIssue } from './problem';
import { ERROR_STATUSES, type ErrorCode } from './routes';

export type ErrorFacts = Record<string, unknown> & { issues?: FieldIssue[] };

/** RFC 9457 problem details, with the facts of the refusal as top-level fields. */
export type Problem = ErrorFacts & { type: string; title: string; status: number; code: ErrorCode };

/** A refusal. Thrown in a handler, it rolls the transaction back and becomes the reply. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly facts: ErrorFacts = {},
  ) {
    super(code);
  }

  toProblem(): Problem {
    const { code } = this;
    const status = ERROR_STATUSES[code];
    return {
      ...this.facts,
      type: `urn:senlam:problem:${code}`,
      title: code.replaceAll('_', ' '),
      status,
      code,
    };
  }
}

/** A 400 for one input field, for checks that a schema cannot make. */
export function createFieldError(field: string, code: string): ApiError {
  return new ApiError('invalid_input', { issues: [{ field, code }] });
}
