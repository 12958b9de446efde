import CalendarIcon from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/contract/rules/time';
import { useDisclosure } from '@/hooks/useDisclosure';
import { Button } from './button';
import { Calendar } from './calendar';
import { PickerButton } from './select';
import { Sheet } from './sheet';

export interface DateInputProps {
  label: string;
  value: string | null;
  onChange(date: string): void;
  /** Offers to remove the date. */
  onClear?(): void;
  minDate?: string;
  maxDate?: string;
}

export function DateSheet({
  label,
  value,
  onChange,
  onClear,
  minDate,
  maxDate,
  onClose,
}: DateInputProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();

  function selectDate(date: string): void {
    onClose();
    onChange(date);
  }
  function clearDate(): void {
    onClose();
    onClear?.();
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <Calendar startDate={value} minDate={minDate} maxDate={maxDate} onDatePress={selectDate} />
      {onClear && value !== null && (
        <Button variant="outline" label={t('common.clear')} onPress={clearDate} />
      )}
    </Sheet>
  );
}

export function DateInput({ isInvalid, ...props }: DateInputProps & { isInvalid?: boolean }): ReactElement {
  const sheet = useDisclosure();
  const text = props.value ? formatDate(props.value) : undefined;
  return (
    <>
      <PickerButton
        label={props.label}
        text={text}
        icon={CalendarIcon}
        isInvalid={isInvalid}
        onPress={sheet.open}
      />
      {sheet.isOpen && <DateSheet {...props} onClose={sheet.close} />}
    </>
  );
}
