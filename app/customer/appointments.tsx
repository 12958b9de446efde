import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentCard } from '@/components/appointments/AppointmentCard';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { useMyAppointments } from '@/hooks/queries/appointments';
import type { ScreenProps } from '@/lib/navigation';

const PERIODS = ['upcoming', 'past'] as const;

export function AppointmentsScreen({ navigation, route }: ScreenProps<'Appointments'>): ReactElement {
  const { t } = useTranslation();
  const period = route.params?.period ?? 'upcoming';
  return (
    <Screen title={t('account.links.Appointments')} isScrollable={false}>
      <PagedList
        query={useMyAppointments({ period })}
        layout="cards"
        header={
          <SegmentedTabs
            options={PERIODS.map((value) => ({ value, label: t(`booking.${value}`) }))}
            value={period}
            onChange={(value) => navigation.setParams({ period: value })}
          />
        }
        renderItem={(appointment) => (
          <AppointmentCard
            appointment={appointment}
            onPress={() => navigation.navigate('Appointment', { id: appointment.id })}
          />
        )}
        empty={{
          icon: CalendarDays,
          title: t(period === 'upcoming' ? 'booking.noBookings' : 'booking.noPastVisits'),
          action: {
            label: t('booking.book'),
            onPress: () => navigation.popTo('CustomerTabs', { screen: 'Book' }),
          },
        }}
      />
    </Screen>
  );
}
