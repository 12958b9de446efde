import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipField } from '@/components/ui/chip-field';
import { DateRangeField } from '@/components/ui/date-range-field';
import { FormSheet } from '@/components/ui/form';
import { routes } from '@/contract/routes';
import { ABSENCE_REASONS, type Rota } from '@/contract/routes/rota';
import { useCreateAbsence } from '@/hooks/queries/rota';
import { useToday } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export function AbsenceSheet({ rota, onClose }: { rota: Rota; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const form = useSchemaForm(routes.createAbsence.input, {
    employeeId: rota.id,
    reason: 'day_off',
    startDate: '',
    endDate: '',
  });
  const createAbsence = useCreateAbsence();
  return (
    <FormSheet
      title={t('rota.absences.title', { name: rota.name })}
      form={form}
      mutation={createAbsence}
      onSubmit={createAbsence.mutate}
      onClose={onClose}
    >
      <ChipField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        options={ABSENCE_REASONS.map((reason) => ({
          value: reason,
          label: t(`rota.absences.reasons.${reason}`),
        }))}
      />
      <DateRangeField
        control={form.control}
        startName="startDate"
        endName="endDate"
        label={t('leave.form.dates')}
        hint={t('rota.handoverWarning')}
        minDate={today}
      />
    </FormSheet>
  );
}
