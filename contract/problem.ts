import type { z } from 'zod';

/** HTTP status by error code. */
export type ErrorTable = Record<string, number>;

export const commonErrors = {
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  invalid_transition: 409,
  idempotency_key_reused: 409,
  too_large: 413,
  too_many_requests: 429,
  internal_error: 500,
} as const satisfies ErrorTable;

/** Why one input field was refused. The server sends it, and forms derive the same value locally. */
export interface FieldIssue {
  field: string;
  code: string;
  limit?: number;
}

/** A schema's `refine` names its own code in `error`; the app words each code. */
export function toFieldIssue(issue: z.core.$ZodIssue): FieldIssue {
  const field = issue.path.join('.');
  switch (issue.code) {
    case 'custom':
      return { field, code: issue.message };
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') return { field, code: 'too_long', limit };
      return { field, code: issue.origin === 'array' ? 'too_many' : 'too_big', limit };
    }
    case 'too_small':
      if (issue.origin === 'string' || issue.origin === 'array') return { field, code: 'required' };
      return { field, code: 'too_small', limit: Number(issue.minimum) };
    default:
      return { field, code: 'invalid' };
  }
}
