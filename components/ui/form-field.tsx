import type { ReactElement, ReactNode } from 'react';
import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InlineError } from './notice';
import { Text } from './text';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  children(field: ControllerRenderProps<Values>, isInvalid: boolean): ReactNode;
}

/** Binds any control to a form, with its label above and its hint or error below. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  children,
}: FormFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <View className="gap-1.5">
      <Text variant="label" tone="secondary">
        {isOptional ? t('common.optional', { label }) : label}
      </Text>
      {children(field, fieldState.invalid)}
      {fieldState.error?.message ? <InlineError message={fieldState.error.message} /> : null}
      {hint && !fieldState.error ? <Text variant="small">{hint}</Text> : null}
    </View>
  );
}
