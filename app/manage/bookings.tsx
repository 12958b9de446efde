import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StaffAppointmentCard } from '@/components/appointments/StaffAppointmentCard';
import { BranchSubtitle } from '@/components/branches/BranchSubtitle';
import { Columns } from '@/components/ui/columns';
import { DateStepper } from '@/components/ui/date-stepper';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { formatDate } from '@/contract/rules/time';
import { useBranchAppointments } from '@/hooks/queries/appointments';
import { useUnfinishedAppointments } from '@/hooks/queries/dashboard';
import { useIsWide } from '@/hooks/useIsWide';
import { useToday } from '@/hooks/useNow';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import type { ScreenProps } from '@/lib/navigation';

/** The appointments of one day, or of the range that a link names, each with its next action. */
export function BookingsScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'Bookings'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isWide = useIsWide();
  const { branches, branchFilter } = useSelectedBranch();
  const { branchId = branchFilter, from = today, to = from, filter = 'all' } = params;
  const isRange = from !== to;

  const allAppointments = useBranchAppointments(filter === 'all' ? { branchId, from, to } : null);
  const unfinishedAppointments = useUnfinishedAppointments(filter === 'all' ? null : { branchId, from, to });

  const header = (
    <Columns>
      {!isRange && (
        <DateStepper date={from} onChange={(date) => navigation.setParams({ from: date, to: date })} />
      )}
      <SegmentedTabs
        options={[
          { value: 'all', label: t('common.all') },
          { value: 'unfinished', label: t('dashboard.bookings.unfinished') },
        ]}
        value={filter}
        onChange={(value) => navigation.setParams({ filter: value })}
      />
    </Columns>
  );
  return (
    <Screen
      title={t('dashboard.bookings.title')}
      overline={isRange ? `${formatDate(from)} – ${formatDate(to)}` : undefined}
      subtitle={<BranchSubtitle fixedBranchId={params.branchId} />}
      isScrollable={false}
      isFullWidth
    >
      <PagedList
        query={filter === 'all' ? allAppointments : unfinishedAppointments}
        layout="cards"
        columnCount={isWide ? 2 : 1}
        header={header}
        renderItem={(appointment) => (
          <StaffAppointmentCard
            appointment={appointment}
            showsDate={isRange}
            showsBranch={!branchId && branches.length > 1}
          />
        )}
        empty={{
          icon: CalendarDays,
          title: t('dashboard.bookings.empty'),
          description: t('dashboard.bookings.emptyHint'),
          action: {
            label: t('dashboard.shortcuts.FrontDesk'),
            onPress: () => navigation.navigate('FrontDesk'),
          },
        }}
      />
    </Screen>
  );
}
