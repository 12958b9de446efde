import Flower2 from 'lucide-react-native/icons/flower-2';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Service } from '@/contract/routes/catalog';
import { SERVICE_CATEGORIES } from '@/contract/service-categories';
import { useServices } from '@/hooks/queries/catalog';
import { ServiceRow } from './ServiceRow';

export function ServiceListSection({
  branchId,
  onSelect,
}: {
  branchId: string;
  onSelect(service: Service): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('booking.chooseService')}>
      <QueryView query={useServices({ branchId })} empty={{ icon: Flower2, title: t('booking.noServices') }}>
        {(services) =>
          SERVICE_CATEGORIES.filter((category) =>
            services.some((service) => service.category === category),
          ).map((category) => (
            <Fragment key={category}>
              <Text variant="caption">{t(`booking.categories.${category}`)}</Text>
              <RowGroup>
                {services
                  .filter((service) => service.category === category)
                  .map((service) => (
                    <ServiceRow key={service.id} service={service} onPress={() => onSelect(service)} />
                  ))}
              </RowGroup>
            </Fragment>
          ))
        }
      </QueryView>
    </Section>
  );
}
