import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentCard } from '@/components/appointments/AppointmentCard';
import { RescheduleButton } from '@/components/appointments/RescheduleButton';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { useMyAppointments } from '@/hooks/queries/appointments';

export function UpcomingSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const upcoming = useMyAppointments({ period: 'upcoming' });

  if (upcoming.data?.length === 0) {
    return (
      <Card className="p-0">
        <EmptyState
          icon={CalendarPlus}
          title={t('booking.noBookings')}
          description={t('booking.noBookingsHint')}
          action={{
            label: t('booking.book'),
            onPress: () => navigation.navigate('CustomerTabs', { screen: 'Book' }),
          }}
        />
      </Card>
    );
  }
  return (
    <QueryView query={upcoming}>
      {(appointments) =>
        appointments.map((appointment, index) => (
          <AppointmentCard
            key={appointment.id}
            appointment={appointment}
            onPress={() => navigation.navigate('Appointment', { id: appointment.id })}
          >
            {index === 0 && (
              <>
                <RescheduleButton appointment={appointment} className="grow" />
                <Button
                  icon={QrCode}
                  label={t('booking.memberCode')}
                  onPress={() => navigation.navigate('CustomerTabs', { screen: 'Points' })}
                  className="grow"
                />
              </>
            )}
          </AppointmentCard>
        ))
      }
    </QueryView>
  );
}
