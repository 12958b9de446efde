import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { InlineError } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { OptionCard } from '@/components/ui/select';
import { SwitchRow } from '@/components/ui/switch-row';
import { useServices } from '@/hooks/queries/catalog';

interface RotaServicesSectionProps {
  /** Null means every service. */
  value: string[] | null;
  isInvalid: boolean;
  onChange(value: string[] | null): void;
}

export function RotaServicesSection({ value, isInvalid, onChange }: RotaServicesSectionProps): ReactElement {
  const { t } = useTranslation();
  const servicesQuery = useServices({});
  const selectedIds = value ?? [];

  function toggleService(serviceId: string): void {
    const otherIds = selectedIds.filter((id) => id !== serviceId);
    onChange(selectedIds.includes(serviceId) ? otherIds : [...otherIds, serviceId]);
  }
  return (
    <Section title={t('rota.services')}>
      {isInvalid && <InlineError message={t('rota.chooseService')} />}
      <RowGroup>
        <SwitchRow
          label={t('rota.everyService')}
          description={t('rota.everyServiceHint')}
          value={value === null}
          onChange={(isEveryService) => onChange(isEveryService ? null : [])}
        />
      </RowGroup>
      {value && (
        <QueryView query={servicesQuery}>
          {(services) =>
            services.map(({ id, name }) => (
              <OptionCard
                key={id}
                role="checkbox"
                label={name}
                isSelected={value.includes(id)}
                onPress={() => toggleService(id)}
              />
            ))
          }
        </QueryView>
      )}
    </Section>
  );
}
