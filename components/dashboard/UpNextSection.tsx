import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StaffAppointmentRow } from '@/components/appointments/StaffAppointmentRow';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { useUnfinishedAppointments } from '@/hooks/queries/dashboard';
import { useToday } from '@/hooks/useNow';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';

const ROW_COUNT = 5;

export function UpNextSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { branches, branchFilter: branchId } = useSelectedBranch();
  const query = useUnfinishedAppointments({ branchId, from: today, to: today, limit: ROW_COUNT });
  return (
    <Section
      title={t('dashboard.upNext')}
      action={{ label: t('dashboard.wholeDay'), onPress: () => navigation.navigate('Bookings') }}
    >
      <QueryView query={query}>
        {(appointments) => (
          <RowGroup>
            {appointments.map((appointment) => (
              <StaffAppointmentRow
                key={appointment.id}
                appointment={appointment}
                showsBranch={!branchId && branches.length > 1}
              />
            ))}
            {appointments.length === 0 && (
              <EmptyState
                icon={CalendarDays}
                title={t('dashboard.nothingNext')}
                description={t('dashboard.nothingNextHint')}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
