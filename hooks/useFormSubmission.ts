import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { type FieldPath, type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, describeFieldIssue } from '@/lib/api/errors';
import { showSuccess } from '@/lib/toast';

export interface FormSubmission<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  mutation: { isPending: boolean; isSuccess: boolean; error: Error | null };
  onSubmit(values: Output): void;
  submitLabel?: string;
  successMessage?: string;
}

/** Puts the server's field errors beside their fields, and announces a success before calling `onSaved`. */
export function useFormSubmission<Input extends FieldValues, Output>(
  { form, mutation, onSubmit, submitLabel, successMessage }: FormSubmission<Input, Output>,
  onSaved: () => void,
): { hasUnsavedChanges: boolean; buttonProps: { label: string; isDisabled: boolean; onPress(): void } } {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const { isSuccess, error } = mutation;
  // Saving during an upload would save the form without its photo.
  const isUploading = useIsMutating({ mutationKey: ['uploadMedia'] }) > 0;

  const handleResult = useEffectEvent(() => {
    if (isSuccess) {
      showSuccess(successMessage ?? t('common.saved'));
      onSaved();
    }
    if (!hasErrorCode(error, 'invalid_input')) return;
    for (const issue of error.facts.issues ?? []) {
      form.setError(issue.field as FieldPath<Input>, { message: describeFieldIssue(issue) });
    }
  });
  useEffect(() => handleResult(), [isSuccess, error]);

  return {
    hasUnsavedChanges: isDirty && !isSuccess,
    buttonProps: {
      label: submitLabel ?? t('common.save'),
      isDisabled: isUploading,
      onPress: () => void form.handleSubmit((values) => onSubmit(values))(),
    },
  };
}
