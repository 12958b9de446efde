import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RotaServicesSection } from '@/components/rota/RotaServicesSection';
import { WeeklyHoursSection } from '@/components/rota/WeeklyHoursSection';
import { FormScreen } from '@/components/ui/form';
import { QueryScreen } from '@/components/ui/query-screen';
import { Text } from '@/components/ui/text';
import { routes } from '@/contract/routes';
import type { Rota } from '@/contract/routes/rota';
import { useRota, useUpdateRota } from '@/hooks/queries/rota';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/lib/navigation';

function RotaForm({ rota }: { rota: Rota }): ReactElement {
  const { t } = useTranslation();
  const { id, workingDays, serviceIds } = rota;
  const form = useSchemaForm(routes.updateRota.input, { id, workingDays, serviceIds });
  const updateRota = useUpdateRota();
  const hours = useController({ control: form.control, name: 'workingDays' });
  const services = useController({ control: form.control, name: 'serviceIds' });
  return (
    <FormScreen title={rota.name} form={form} mutation={updateRota} onSubmit={updateRota.mutate}>
      <WeeklyHoursSection value={hours.field.value} onChange={hours.field.onChange} openingHours={rota} />
      <RotaServicesSection
        value={services.field.value}
        onChange={services.field.onChange}
        isInvalid={services.fieldState.invalid}
      />
      <Text variant="small">{t('rota.handoverWarning')}</Text>
    </FormScreen>
  );
}

export function EditRotaScreen({ route }: ScreenProps<'EditRota'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('rota.title')} query={useRota({ id: route.params.id })}>
      {(rota) => <RotaForm rota={rota} />}
    </QueryScreen>
  );
}
