import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { showSuccess } from '@/lib/toast';
import { ConfirmDialog } from './confirm-dialog';

type DialogProps = Omit<ComponentProps<typeof ConfirmDialog>, 'mutation' | 'onConfirm'>;

interface MutationDialogProps<Input, Output> extends DialogProps {
  mutation: UseMutationResult<Output, Error, Input>;
  input: NoInfer<Input>;
  successMessage: string;
  onSuccess?(): void;
}

/** A confirmation that sends `input`, then announces the success and closes. */
export function MutationDialog<Input, Output>({
  mutation,
  input,
  successMessage,
  onSuccess,
  onClose,
  ...dialogProps
}: MutationDialogProps<Input, Output>): ReactElement {
  function closeDialog(): void {
    mutation.reset();
    onClose();
  }
  function handleSuccess(): void {
    showSuccess(successMessage);
    onClose();
    onSuccess?.();
  }
  return (
    <ConfirmDialog
      {...dialogProps}
      mutation={mutation}
      onConfirm={() => mutation.mutate(input, { onSuccess: handleSuccess })}
      onClose={closeDialog}
    />
  );
}
