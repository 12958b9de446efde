import Package from 'lucide-react-native/icons/package';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KpiCard, KpiGrid } from '@/components/ui/kpi-card';
import { getVisibleData } from '@/components/ui/query-view';
import type { ReportScope } from '@/contract/routes/finance';
import { groupDigits, sumBy } from '@/contract/rules/money';
import { useBranchStockSummaries } from '@/hooks/queries/dashboard';
import { useFinanceSummary } from '@/hooks/queries/finance';
import { TREND_MONTH_COUNT, useTrendRange } from '@/hooks/useTrendRange';
import { formatCompactVnd } from '@/lib/format-compact-vnd';

/** Renders nothing until both queries have data: the sections below it show their loading and error states. */
export function InvestorKpiSection({ scope }: { scope: ReportScope }): ReactElement | null {
  const { t } = useTranslation();
  const range = useTrendRange();
  const months = getVisibleData(useFinanceSummary({ ...range, ...scope }))?.items;
  const stock = getVisibleData(useBranchStockSummaries(scope))?.items;
  if (!months || !stock) return null;

  const incomeVnd = sumBy(months, (month) => month.incomeVnd);
  const profitVnd = sumBy(months, (month) => month.profitVnd);
  const lowStockCount = sumBy(stock, (branch) => branch.lowStockCount);
  return (
    <KpiGrid>
      <KpiCard
        icon={Wallet}
        label={t('finance.incomeOfPeriod', { count: TREND_MONTH_COUNT })}
        value={formatCompactVnd(incomeVnd)}
        caption={t('finance.investor.since', { month: range.from })}
      />
      <KpiCard
        icon={TrendingUp}
        tone="positive"
        label={t('finance.profitOfPeriod', { count: TREND_MONTH_COUNT })}
        value={formatCompactVnd(profitVnd)}
        caption={
          incomeVnd > 0 &&
          profitVnd > 0 &&
          t('finance.investor.margin', { percent: Math.round((100 * profitVnd) / incomeVnd) })
        }
      />
      <KpiCard
        icon={Package}
        label={t('finance.investor.stockValue')}
        value={formatCompactVnd(sumBy(stock, (branch) => branch.retailValueVnd))}
        caption={t('finance.investor.atRetailPrices')}
      />
      <KpiCard
        icon={TriangleAlert}
        tone="negative"
        label={t('dashboard.lowStock')}
        value={groupDigits(lowStockCount)}
        caption={t('dashboard.products', { count: lowStockCount })}
      />
    </KpiGrid>
  );
}
