import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StaffAppointmentCard } from '@/components/appointments/StaffAppointmentCard';
import { TabScreen } from '@/components/shell/TabScreen';
import { Button } from '@/components/ui/button';
import { PagedList } from '@/components/ui/paged-list';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { addDays } from '@/contract/rules/time';
import { useBranchAppointments, useMySchedule } from '@/hooks/queries/appointments';
import { useProfile } from '@/hooks/queries/profile';
import { useToday } from '@/hooks/useNow';

/** A therapist's own appointments, or the whole branch's for a receptionist. */
export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [period, setPeriod] = useState<'today' | 'week'>('today');
  const dates = { from: today, to: period === 'today' ? today : addDays(today, 6) };

  const deskBranchId = useProfile({}).data?.roles.find(({ job }) => job === 'receptionist')?.branchId;
  const ownAppointments = useMySchedule(deskBranchId ? null : dates);
  const branchAppointments = useBranchAppointments(
    deskBranchId ? { branchId: deskBranchId, ...dates } : null,
  );

  const header = (
    <>
      {deskBranchId ? (
        <Button
          icon={ScanLine}
          label={t('booking.schedule.frontDesk')}
          onPress={() => navigation.navigate('FrontDesk')}
        />
      ) : null}
      <SegmentedTabs
        options={[
          { value: 'today', label: t('common.today') },
          { value: 'week', label: t('booking.schedule.week') },
        ]}
        value={period}
        onChange={setPeriod}
      />
    </>
  );
  return (
    <TabScreen title={t('common.tabs.Schedule')} isScrollable={false}>
      <PagedList
        query={deskBranchId ? branchAppointments : ownAppointments}
        layout="cards"
        header={header}
        renderItem={(appointment) => (
          <StaffAppointmentCard appointment={appointment} showsDate={period === 'week'} />
        )}
        empty={{
          icon: CalendarDays,
          title: t('booking.schedule.empty'),
          description: t('booking.schedule.emptyHint'),
        }}
      />
    </TabScreen>
  );
}
