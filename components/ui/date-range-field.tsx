import type { ReactElement } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Calendar } from './calendar';
import { Card } from './card';
import { type FieldProps, FormField } from './form-field';

interface DateRangeFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output>,
  'name'
> {
  /** Both fields hold '' until a date is selected. */
  startName: FieldPath<Values>;
  /** The field whose error is shown. */
  endName: FieldPath<Values>;
  minDate?: string;
  isSingleDate?: boolean;
}

/** An inline calendar. The first tap selects one date, a tap on a later date extends it, and the next starts over. */
export function DateRangeField<Values extends FieldValues, Output>({
  startName,
  endName,
  minDate,
  isSingleDate,
  ...props
}: DateRangeFieldProps<Values, Output>): ReactElement {
  const startField = useController({ control: props.control, name: startName }).field;
  const endField = useController({ control: props.control, name: endName }).field;
  const startDate: string = startField.value;
  const endDate: string = endField.value;

  function selectDate(date: string): void {
    const hasOneDate = startDate !== '' && startDate === endDate;
    const extendsRange = !isSingleDate && hasOneDate && date > startDate;
    if (!extendsRange) startField.onChange(date);
    endField.onChange(date);
  }
  return (
    <FormField {...props} name={endName}>
      {(_field, isInvalid) => (
        <Card className={isInvalid ? 'border-negative p-1' : 'p-1'}>
          <Calendar
            startDate={startDate || null}
            endDate={endDate}
            minDate={minDate}
            onDatePress={selectDate}
          />
        </Card>
      )}
    </FormField>
  );
}
