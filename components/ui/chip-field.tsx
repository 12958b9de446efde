import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from './chip';
import { type FieldProps, FormField } from './form-field';
import type { SelectOption } from './select';

/** One choice among a few short options, all in view. */
export function ChipField<Values extends FieldValues, Output>({
  options,
  ...props
}: FieldProps<Values, Output> & { options: readonly SelectOption<string>[] }): ReactElement {
  return (
    <FormField {...props}>
      {({ value, onChange }) => (
        <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-2">
          {options.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
              className="grow"
            />
          ))}
        </View>
      )}
    </FormField>
  );
}
