import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { QueryView, Spinner } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import type { FinanceKind, MonthTotals, ReportScope } from '@/contract/routes/finance';
import { calculateChangePct } from '@/contract/rules/finance';
import { formatVnd } from '@/contract/rules/money';
import { toLocalMonth } from '@/contract/rules/time';
import { useFinanceSummary } from '@/hooks/queries/finance';
import { useNow } from '@/hooks/useNow';
import { useTrendRange } from '@/hooks/useTrendRange';
import { ChangeText } from './ChangeText';
import { KIND_COLORS, MonthlyChart } from './MonthlyChart';

function ProfitHeadline({ totals, previous }: { totals: MonthTotals; previous?: MonthTotals }): ReactElement {
  const { t } = useTranslation();
  // Part of a month cannot be compared with a whole one.
  const isInProgress = totals.month === toLocalMonth(useNow());
  const changePct =
    previous && !isInProgress ? calculateChangePct(previous.profitVnd, totals.profitVnd) : null;
  return (
    <View>
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="caption">{t('finance.profitOfMonth', { month: totals.month })}</Text>
        {isInProgress && <Pill tone="link" label={t('finance.monthToDate')} />}
        {changePct !== null && <ChangeText changePct={changePct} />}
      </View>
      <Text variant="title" tone={totals.profitVnd < 0 ? 'negative' : 'main'}>
        {formatVnd(totals.profitVnd)}
      </Text>
    </View>
  );
}

function LegendItem({ kind, amountVnd }: { kind: FinanceKind; amountVnd: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="grow">
      <View className="flex-row items-center gap-1.5">
        <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: KIND_COLORS[kind] }} />
        <Text variant="caption">{t(`finance.kinds.${kind}`)}</Text>
      </View>
      <Text variant="strong">{formatVnd(amountVnd)}</Text>
    </View>
  );
}

interface ProfitCardProps {
  scope: ReportScope;
  month: string;
  onMonthChange(month: string): void;
}

/** A month's profit, income and expense, around the chart of twelve months. */
export function ProfitCard({ scope, month, onMonthChange }: ProfitCardProps): ReactElement {
  const { t } = useTranslation();
  const range = useTrendRange(month);
  const query = useFinanceSummary({ ...range, ...scope });

  function renderMonths(months: MonthTotals[]): ReactElement {
    const index = months.findIndex((totals) => totals.month === month);
    const totals = months[index];
    // The previous range stays on screen while the range that holds `month` loads.
    if (!totals) return <Spinner />;
    return (
      <>
        <ProfitHeadline totals={totals} previous={months[index - 1]} />
        <MonthlyChart
          label={t('finance.chartLabel', range)}
          months={months}
          selectedMonth={month}
          onSelect={onMonthChange}
        />
        <View className="flex-row flex-wrap gap-x-3 gap-y-2">
          <LegendItem kind="income" amountVnd={totals.incomeVnd} />
          <LegendItem kind="expense" amountVnd={totals.expenseVnd} />
        </View>
      </>
    );
  }
  return (
    <Card className="gap-0">
      <QueryView query={query}>{({ items }) => renderMonths(items)}</QueryView>
    </Card>
  );
}
