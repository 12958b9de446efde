import { type ReactElement, useState } from 'react';
import { formatWithMask } from 'react-native-mask-input';
import { groupDigits } from '@/contract/rules/money';
import { formatDecimal } from '@/lib/format';
import { Input, type InputProps } from './input';

const DIGIT = /\d/;
const NATIONAL_PHONE_MASK = [DIGIT, DIGIT, DIGIT, ' ', DIGIT, DIGIT, DIGIT, ' ', DIGIT, DIGIT, DIGIT, DIGIT];

/** Masks a national number as `090 123 4567`. Any other spelling stays as typed, so no digit is dropped. */
export function PhoneInput({ value = '', ...props }: InputProps): ReactElement {
  const digits = value.replace(/[\s.-]/g, '');
  const text = /^0\d{0,9}$/.test(digits)
    ? formatWithMask({ text: digits, mask: NATIONAL_PHONE_MASK }).masked
    : value;
  return <Input inputMode="tel" placeholder="090 123 4567" maxLength={20} value={text} {...props} />;
}

export type NumericInputProps = Omit<InputProps, 'value' | 'onChange'> & {
  /** Null while the input is empty. */
  value: number | null;
  onChange(value: number | null): void;
};

/** A whole number of 0 or more that groups its digits as they are typed. */
export function IntegerInput({ value, onChange, ...props }: NumericInputProps): ReactElement {
  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    onChange(digits ? Number(digits) : null);
  }
  return (
    <Input
      inputMode="numeric"
      maxLength={19}
      value={value === null ? '' : groupDigits(value)}
      onChangeText={handleChangeText}
      {...props}
    />
  );
}

function parseDecimal(text: string): number | null {
  return text.trim() ? Number(text.replace(',', '.')) : null;
}

/** A small number such as a percentage or days, with a comma or a point. */
export function DecimalInput({ value, onChange, ...props }: NumericInputProps): ReactElement {
  // Keeps text such as "8," that the number alone cannot represent.
  const [typedText, setTypedText] = useState('');
  const formattedValue = value === null ? '' : formatDecimal(value);

  function handleChangeText(text: string): void {
    setTypedText(text);
    onChange(parseDecimal(text));
  }
  return (
    <Input
      inputMode="decimal"
      maxLength={8}
      value={Object.is(parseDecimal(typedText), value) ? typedText : formattedValue}
      onChangeText={handleChangeText}
      {...props}
    />
  );
}
