import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '@/contract/rules/text';
import { useDisclosure } from '@/hooks/useDisclosure';
import { Button } from './button';
import { type FieldProps, FormField } from './form-field';
import { SearchInput } from './input';
import { OptionCard, PickerButton, type SelectOption } from './select';
import { Sheet } from './sheet';
import { Text } from './text';

interface MultiSelectProps {
  label: string;
  options: readonly SelectOption<string>[];
  values: string[];
  onChange(values: string[]): void;
  isInvalid: boolean;
}

function MultiSelect({ label, options, values, onChange, isInvalid }: MultiSelectProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [searchText, setSearchText] = useState('');
  const matches = options.filter((option) => matchesSearch(option.label, searchText));
  const selectedLabels = options
    .filter((option) => values.includes(option.value))
    .map((option) => option.label);

  function toggleValue(value: string): void {
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  }
  return (
    <>
      <PickerButton
        label={label}
        text={selectedLabels.join(', ') || undefined}
        isInvalid={isInvalid}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet
          title={label}
          onClose={sheet.close}
          footer={<Button label={t('common.done')} onPress={sheet.close} />}
        >
          <SearchInput label={t('common.search')} value={searchText} onChangeText={setSearchText} />
          {matches.map(({ value, ...option }) => (
            <OptionCard
              key={value}
              {...option}
              role="checkbox"
              isSelected={values.includes(value)}
              onPress={() => toggleValue(value)}
            />
          ))}
          {matches.length === 0 && <Text variant="caption">{t('common.noMatches')}</Text>}
        </Sheet>
      )}
    </>
  );
}

/** Holds the array of the selected options' values. */
export function MultiSelectField<Values extends FieldValues, Output>({
  options,
  ...props
}: FieldProps<Values, Output> & Pick<MultiSelectProps, 'options'>): ReactElement {
  return (
    <FormField {...props}>
      {({ value, onChange }, isInvalid) => (
        <MultiSelect
          label={props.label}
          options={options}
          values={value ?? []}
          onChange={onChange}
          isInvalid={isInvalid}
        />
      )}
    </FormField>
  );
}
