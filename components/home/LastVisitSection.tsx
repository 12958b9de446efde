import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookAgainButton } from '@/components/booking/BookAgainButton';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { formatDate, toLocalDate } from '@/contract/rules/time';
import { useMyAppointments } from '@/hooks/queries/appointments';
import { joinLines } from '@/lib/format';

export function LastVisitSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visit = useMyAppointments({ status: 'completed', limit: 1 }).data?.[0];
  if (!visit) return null;

  return (
    <Section
      title={t('booking.lastVisit')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Appointments', { period: 'past' }),
      }}
    >
      <RowGroup>
        <ListRow
          title={visit.serviceName}
          subtitle={joinLines(formatDate(toLocalDate(visit.startAt)), visit.branchName)}
          trailing={<BookAgainButton appointment={visit} />}
        />
      </RowGroup>
    </Section>
  );
}
