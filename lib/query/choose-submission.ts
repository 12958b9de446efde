interface MutationStatus {
  isPending: boolean;
  isSuccess: boolean;
  error: Error | null;
}

type Mutation<Input> = MutationStatus & { mutate: (input: Input) => void };

/** A form's `mutation` and `onSubmit`: they update the record `id`, or create one when `id` is undefined. */
export function chooseSubmission<Values>(
  id: string | undefined,
  createRecord: Mutation<Values>,
  updateRecord: Mutation<NoInfer<Values> & { id: string }>,
): { mutation: MutationStatus; onSubmit(values: Values): void } {
  if (id === undefined) return { mutation: createRecord, onSubmit: createRecord.mutate };
  return { mutation: updateRecord, onSubmit: (values) => updateRecord.mutate({ ...values, id }) };
}
