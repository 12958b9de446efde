import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentCard } from '@/components/appointments/AppointmentCard';
import { BookingSheet } from '@/components/booking/BookingSheet';
import { BranchListSection } from '@/components/booking/BranchListSection';
import { ServiceListSection } from '@/components/booking/ServiceListSection';
import { ServiceRow } from '@/components/booking/ServiceRow';
import { TabScreen } from '@/components/shell/TabScreen';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useMyAppointments } from '@/hooks/queries/appointments';
import { useBranches, useServices } from '@/hooks/queries/catalog';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTabParams } from '@/hooks/useTabParams';
import { joinDetails } from '@/lib/format';

function BookedSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appointments = useMyAppointments({ period: 'upcoming' }).data ?? [];
  if (appointments.length === 0) return null;
  return (
    <Section title={t('booking.upcoming')}>
      {appointments.map((appointment) => (
        <AppointmentCard
          key={appointment.id}
          appointment={appointment}
          onPress={() => navigation.navigate('Appointment', { id: appointment.id })}
        />
      ))}
    </Section>
  );
}

export function BookScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  const [{ branchId, serviceId }, setParams] = useTabParams<'Book'>();
  const branch = useBranches({}).data?.find(({ id }) => id === branchId);
  const service = useServices({ branchId }).data?.find(({ id }) => id === serviceId);
  const changeLabel = (
    <Text variant="strong" tone="link">
      {t('common.change')}
    </Text>
  );

  function updateChoice(choice: { branchId?: string; serviceId?: string }): void {
    setParams(choice);
    if (choice.branchId && choice.serviceId) sheet.open();
  }

  return (
    <TabScreen
      title={t('booking.book')}
      footer={!isOnline && !sheet.isOpen && <WriteButton label={t('common.confirm')} onPress={sheet.open} />}
    >
      {!isOnline && <BookedSection />}
      {(branch || service) && (
        <RowGroup>
          {branch && (
            <ListRow
              icon={MapPin}
              title={branch.name}
              subtitle={joinDetails(branch.city, `${branch.openTime}–${branch.closeTime}`)}
              trailing={changeLabel}
              onPress={() => setParams({ branchId: undefined })}
            />
          )}
          {service && (
            <ServiceRow
              service={service}
              trailing={changeLabel}
              onPress={() => setParams({ serviceId: undefined })}
            />
          )}
        </RowGroup>
      )}
      {service?.description ? <Text tone="secondary">{service.description}</Text> : null}
      {!branch && <BranchListSection onSelect={({ id }) => updateChoice({ branchId: id, serviceId })} />}
      {branch && !service && (
        <ServiceListSection
          branchId={branch.id}
          onSelect={({ id }) => updateChoice({ branchId, serviceId: id })}
        />
      )}
      {branch && service && (
        <>
          <Button label={t('booking.chooseTime')} onPress={sheet.open} />
          {sheet.isOpen && <BookingSheet branchId={branch.id} serviceId={service.id} onClose={sheet.close} />}
        </>
      )}
      {isOnline && <BookedSection />}
    </TabScreen>
  );
}
