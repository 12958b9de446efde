import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { reasonSchema } from '@/contract/schemas';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { TextField } from './fields';
import { FormSheet } from './form';
import { Text } from './text';
import type { MutationState } from './write-button';

const formSchema = z.object({ reason: reasonSchema });

interface ReasonSheetProps {
  title: string;
  /** What the action does. */
  description: string;
  submitLabel: string;
  mutation: MutationState & { isSuccess: boolean };
  onSubmit(reason: string): void;
  onClose(): void;
}

/** Confirms an action that needs a reason. */
export function ReasonSheet({ description, onSubmit, ...sheetProps }: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(formSchema, { reason: '' });
  return (
    <FormSheet {...sheetProps} form={form} onSubmit={({ reason }) => onSubmit(reason)}>
      <Text tone="secondary">{description}</Text>
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        inputProps={{ multiline: true }}
      />
    </FormSheet>
  );
}
