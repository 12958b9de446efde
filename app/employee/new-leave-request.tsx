import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LeaveCostSection } from '@/components/leave/LeaveCostSection';
import { ChipField } from '@/components/ui/chip-field';
import { DateRangeField } from '@/components/ui/date-range-field';
import { TextField } from '@/components/ui/fields';
import { FormScreen } from '@/components/ui/form';
import { SwitchRow } from '@/components/ui/switch-row';
import { routes } from '@/contract/routes';
import {
  getEarliestLeaveDate,
  HALF_DAY_PARTS,
  HALF_DAY_SPLIT_TIME,
  LEAVE_TYPES,
} from '@/contract/rules/leave';
import { useCreateLeaveRequest } from '@/hooks/queries/leave';
import { useNow } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const DEFAULT_VALUES = {
  type: 'annual',
  startDate: '',
  endDate: '',
  halfDay: false,
  halfDayPart: 'morning',
  reason: '',
} as const;

export function NewLeaveRequestScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const form = useSchemaForm(routes.createLeaveRequest.input, DEFAULT_VALUES);
  const createRequest = useCreateLeaveRequest();
  const { control } = form;
  const values = { ...DEFAULT_VALUES, ...useWatch({ control }) };

  function setHalfDay(isHalfDay: boolean): void {
    form.setValue('halfDay', isHalfDay, { shouldDirty: true });
    if (isHalfDay) form.setValue('endDate', values.startDate);
  }
  return (
    <FormScreen
      title={t('leave.form.title')}
      form={form}
      mutation={createRequest}
      onSubmit={createRequest.mutate}
      submitLabel={t('leave.form.send')}
      successMessage={t('leave.form.sent')}
    >
      <ChipField
        control={control}
        name="type"
        label={t('leave.form.type')}
        options={LEAVE_TYPES.map((type) => ({ value: type, label: t(`leave.types.${type}`) }))}
      />
      <DateRangeField
        control={control}
        startName="startDate"
        endName="endDate"
        label={t(values.halfDay ? 'leave.form.date' : 'leave.form.dates')}
        minDate={getEarliestLeaveDate(values.type, now)}
        isSingleDate={values.halfDay}
      />
      {values.endDate ? <LeaveCostSection type={values.type} period={values} /> : null}
      <SwitchRow
        label={t('leave.form.halfDay')}
        description={t('leave.form.halfDayHint', { time: HALF_DAY_SPLIT_TIME })}
        value={values.halfDay}
        onChange={setHalfDay}
      />
      {values.halfDay && (
        <ChipField
          control={control}
          name="halfDayPart"
          label={t('leave.form.halfDayPart')}
          options={HALF_DAY_PARTS.map((part) => ({ value: part, label: t(`leave.halfDayParts.${part}`) }))}
        />
      )}
      <TextField
        control={control}
        name="reason"
        label={t('common.reason')}
        isOptional
        inputProps={{ multiline: true }}
      />
    </FormScreen>
  );
}
