import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { matchesSearch } from '@/contract/rules/text';
import { Chip } from './chip';
import { TextField } from './fields';
import type { FieldProps } from './form-field';

/** A text field that offers the values already in use, so that one value is not spelled in two ways. */
export function SuggestionField<Values extends FieldValues, Output>({
  suggestions,
  ...props
}: FieldProps<Values, Output> & { suggestions: readonly string[] }): ReactElement {
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  const matches = [...new Set(suggestions)].filter(
    (text) => text !== value && matchesSearch(text, value ?? ''),
  );
  return (
    <View className="gap-2">
      <TextField {...props} />
      {matches.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2"
        >
          {matches.map((text) => (
            <Chip key={text} label={text} isSelected={false} onPress={() => onChange(text)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
