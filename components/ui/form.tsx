import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useErrorOfInput } from '@/hooks/useErrorOfInput';
import { type FormSubmission, useFormSubmission } from '@/hooks/useFormSubmission';
import { useGoBack } from '@/hooks/useGoBack';
import type { ButtonProps } from './button';
import { Screen } from './screen';
import { Sheet } from './sheet';
import { UnsavedChangesGuard } from './unsaved-changes-guard';
import { WriteButton } from './write-button';

interface FormProps<Input extends FieldValues, Output> extends FormSubmission<Input, Output> {
  title: string;
  children: ReactNode;
}

function SubmitButton<Input extends FieldValues, Output>({
  submission: { form, mutation },
  ...buttonProps
}: ButtonProps & { submission: FormSubmission<Input, Output> }): ReactElement {
  const error = useErrorOfInput(mutation.error, useWatch({ control: form.control }));
  return <WriteButton mutation={{ isPending: mutation.isPending, error }} {...buttonProps} />;
}

/** A form as a screen: a pinned submit button, a guard for unsaved input, and back (or `onSaved`) once saved. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  children,
  onSaved,
  ...submission
}: FormProps<Input, Output> & { onSaved?(): void }): ReactElement {
  const goBack = useGoBack();
  const { hasUnsavedChanges, buttonProps } = useFormSubmission(submission, onSaved ?? goBack);
  return (
    <Screen title={title} footer={<SubmitButton submission={submission} {...buttonProps} />}>
      {children}
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}

/** A short form as a sheet, which closes once saved. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  children,
  onClose,
  ...submission
}: FormProps<Input, Output> & { onClose(): void }): ReactElement {
  const { hasUnsavedChanges, buttonProps } = useFormSubmission(submission, onClose);
  return (
    <Sheet title={title} hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
      {children}
      <SubmitButton submission={submission} {...buttonProps} />
    </Sheet>
  );
}
