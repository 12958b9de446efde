import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeText } from '@/components/finance/ChangeText';
import { KpiCard, KpiGrid } from '@/components/ui/kpi-card';
import type { Dashboard } from '@/contract/routes/dashboard';
import { calculateChangePct } from '@/contract/rules/finance';
import { groupDigits } from '@/contract/rules/money';
import { getWeekday } from '@/contract/rules/time';
import { useToday } from '@/hooks/useNow';
import { formatWeekday } from '@/lib/format';
import { formatCompactVnd } from '@/lib/format-compact-vnd';
import { LowStockCard } from './LowStockCard';

interface KpiSectionProps {
  figures: Dashboard;
  branchId: string | undefined;
}

/** Today's figures. Each opens the records behind it. */
export function KpiSection({ figures, branchId }: KpiSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const changePct = calculateChangePct(figures.revenueLastWeekVnd, figures.revenueTodayVnd);

  const revenueCaption =
    changePct === null ? (
      t('dashboard.sinceOpening')
    ) : (
      <>
        <ChangeText changePct={changePct} />{' '}
        {t('dashboard.versusLastWeek', { weekday: formatWeekday(getWeekday(today)) })}
      </>
    );
  return (
    <>
      <KpiGrid>
        <KpiCard
          icon={CalendarCheck}
          label={t('dashboard.bookingsToday')}
          value={groupDigits(figures.bookingsToday)}
          caption={t('dashboard.completedCount', { count: figures.completedToday })}
          onPress={() => navigation.navigate('Bookings')}
        />
        <KpiCard
          icon={TrendingUp}
          tone="positive"
          label={t('dashboard.revenue')}
          value={formatCompactVnd(figures.revenueTodayVnd)}
          caption={revenueCaption}
          onPress={() => navigation.navigate('FinanceEntries', { branchId, date: today, kind: 'income' })}
        />
        <LowStockCard count={figures.lowStockCount} />
        <KpiCard
          icon={TreePalm}
          tone="warning"
          label={t('dashboard.pendingLeave')}
          value={groupDigits(figures.pendingLeaveCount)}
          caption={t('dashboard.toDecide')}
          onPress={() => navigation.navigate('ManageTabs', { screen: 'Staff', params: { section: 'leave' } })}
        />
      </KpiGrid>
    </>
  );
}
