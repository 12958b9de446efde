import { toNestErrors } from '@hookform/resolvers';
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  get,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { toFieldIssue } from '@/contract/problem';
import { describeFieldIssue } from '@/lib/api/errors';

// zodResolver would show zod's own messages; this words each issue as the server's refusal would be worded.
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errors: Record<string, FieldError> = {};
    for (const issue of result.error.issues.map(toFieldIssue)) {
      const code = (get(values, issue.field) ?? '') === '' ? 'required' : issue.code;
      errors[issue.field] ??= { type: code, message: describeFieldIssue({ ...issue, code }) };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}

/** A form validated by a schema from the contract, usually `routes.<name>.input`. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: createResolver(schema), defaultValues });
}
