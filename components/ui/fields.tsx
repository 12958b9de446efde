import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { DateInput, type DateInputProps } from './date-input';
import { type FieldProps, FormField } from './form-field';
import { Input, type InputProps } from './input';
import { DecimalInput, IntegerInput, PhoneInput } from './numeric-inputs';
import { Select, type SelectOption } from './select';
import { SwitchRow } from './switch-row';

export function TextField<Values extends FieldValues, Output>({
  inputProps,
  isPhone,
  ...props
}: FieldProps<Values, Output> & { isPhone?: boolean; inputProps?: Partial<InputProps> }): ReactElement {
  const TextInput = isPhone ? PhoneInput : Input;
  return (
    <FormField {...props}>
      {({ ref, value, onChange, onBlur }, isInvalid) => (
        <TextInput
          ref={ref}
          label={props.label}
          value={value ?? ''}
          onChangeText={onChange}
          onBlur={onBlur}
          isInvalid={isInvalid}
          {...inputProps}
        />
      )}
    </FormField>
  );
}

const NUMBER_KINDS = {
  money: { NumberInput: IntegerInput, suffix: '₫' },
  integer: { NumberInput: IntegerInput, suffix: undefined },
  percent: { NumberInput: DecimalInput, suffix: '%' },
  decimal: { NumberInput: DecimalInput, suffix: undefined },
};

/** Holds a number, or null while empty. */
export function NumberField<Values extends FieldValues, Output>({
  kind,
  ...props
}: FieldProps<Values, Output> & { kind: keyof typeof NUMBER_KINDS }): ReactElement {
  const { NumberInput, suffix } = NUMBER_KINDS[kind];
  return (
    <FormField {...props}>
      {({ ref, value, onChange, onBlur }, isInvalid) => (
        <NumberInput
          ref={ref}
          label={props.label}
          value={value ?? null}
          onChange={onChange}
          onBlur={onBlur}
          isInvalid={isInvalid}
          suffix={suffix}
        />
      )}
    </FormField>
  );
}

export function DateField<Values extends FieldValues, Output>({
  minDate,
  maxDate,
  ...props
}: FieldProps<Values, Output> & Pick<DateInputProps, 'minDate' | 'maxDate'>): ReactElement {
  return (
    <FormField {...props}>
      {({ value, onChange }, isInvalid) => (
        <DateInput
          label={props.label}
          value={value || null}
          onChange={onChange}
          onClear={props.isOptional ? () => onChange(null) : undefined}
          minDate={minDate}
          maxDate={maxDate}
          isInvalid={isInvalid}
        />
      )}
    </FormField>
  );
}

export function SelectField<Values extends FieldValues, Output>({
  options,
  ...props
}: FieldProps<Values, Output> & { options: readonly SelectOption<unknown>[] }): ReactElement {
  return (
    <FormField {...props}>
      {({ value, onChange }, isInvalid) => (
        <Select<unknown>
          label={props.label}
          options={options}
          value={value}
          onChange={onChange}
          isInvalid={isInvalid}
        />
      )}
    </FormField>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow label={label} description={hint} value={Boolean(value)} onChange={onChange} />;
}

/** Every half hour of a day, for a `Select` or a `SelectField`. */
export const TIME_OPTIONS: SelectOption<string>[] = Array.from({ length: 48 }, (_, index) => {
  const time = `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`;
  return { value: time, label: time };
});
