import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ServiceRow } from '@/components/booking/ServiceRow';
import { RowGroup } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useServices } from '@/hooks/queries/catalog';

export function LeadingServicesSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices({}).data?.filter((service) => service.leading) ?? [];
  if (services.length === 0) return null;

  const openBooking = (serviceId?: string): void =>
    navigation.navigate('CustomerTabs', { screen: 'Book', params: { serviceId } });
  return (
    <Section
      title={t('booking.leadingServices')}
      action={{ label: t('common.seeAll'), onPress: openBooking }}
    >
      <RowGroup>
        {services.map((service) => (
          <ServiceRow key={service.id} service={service} onPress={() => openBooking(service.id)} />
        ))}
      </RowGroup>
    </Section>
  );
}
