import type { ReactElement } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { SelectField, TIME_OPTIONS } from '@/components/ui/fields';
import { InlineError } from '@/components/ui/notice';
import type { SelectOption } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { workingDaySchema } from '@/contract/routes/rota';
import { isBreakWithinHours, type OpeningHours, type WorkingDay } from '@/contract/rules/rota';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const DEFAULT_BREAK = { startTime: '12:00', endTime: '13:00' };

/** The half hours within `openingHours`, and the ends of `day`, which may predate a change of those hours. */
function listTimeOptions(day: WorkingDay, { openTime, closeTime }: OpeningHours): SelectOption<string>[] {
  const halfHours = TIME_OPTIONS.map(({ value }) => value).filter(
    (time) => openTime < time && time < closeTime,
  );
  const times = new Set([openTime, ...halfHours, closeTime, day.startTime, day.endTime]);
  return [...times].sort().map((time) => ({ value: time, label: time }));
}

interface TimeFieldProps {
  control: Control<WorkingDay>;
  name: 'startTime' | 'endTime' | 'break.startTime' | 'break.endTime';
  options: SelectOption<string>[];
}

function TimeField(props: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1">
      <SelectField {...props} label={t(`rota.times.${props.name}`)} />
    </View>
  );
}

interface WorkingDaySheetProps {
  title: string;
  day: WorkingDay;
  openingHours: OpeningHours;
  onApply(day: WorkingDay): void;
  onApplyToWeek(day: WorkingDay): void;
  onClose(): void;
}

/** Edits one weekday of the rota form. Nothing is sent until that form is saved. */
export function WorkingDaySheet({
  title,
  day,
  openingHours,
  onApply,
  onApplyToWeek,
  onClose,
}: WorkingDaySheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useSchemaForm(workingDaySchema, day);
  const { isDirty } = useFormState({ control });
  const [startTime, endTime, dayBreak] = useWatch({ control, name: ['startTime', 'endTime', 'break'] });
  const hasBreak = dayBreak !== null;
  // Derived from the values, because the form revalidates only the field that changed.
  const isBreakOutsideHours = hasBreak && !isBreakWithinHours(dayBreak, { startTime, endTime });
  const options = listTimeOptions(day, openingHours);

  function setHasBreak(isEnabled: boolean): void {
    setValue('break', isEnabled ? DEFAULT_BREAK : null, { shouldDirty: true });
  }
  return (
    <Sheet title={title} hasUnsavedChanges={isDirty} onClose={onClose}>
      <View className="flex-row gap-3">
        <TimeField control={control} name="startTime" options={options} />
        <TimeField control={control} name="endTime" options={options} />
      </View>
      <SwitchRow label={t('rota.hasBreak')} value={hasBreak} onChange={setHasBreak} />
      {hasBreak && (
        <View className="flex-row gap-3">
          <TimeField control={control} name="break.startTime" options={options} />
          <TimeField control={control} name="break.endTime" options={options} />
        </View>
      )}
      {isBreakOutsideHours && <InlineError message={t('rota.fieldErrors.break_outside_hours')} />}
      <Button label={t('rota.applyToDay')} onPress={() => void handleSubmit(onApply)()} />
      <Button
        variant="outline"
        label={t('rota.applyToWeek')}
        onPress={() => void handleSubmit(onApplyToWeek)()}
      />
    </Sheet>
  );
}
