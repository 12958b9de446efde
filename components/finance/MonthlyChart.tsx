import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { COLORS, FONTS } from '@/constants/theme';
import type { FinanceKind, MonthTotals } from '@/contract/routes/finance';
import { formatCompactVnd } from '@/lib/format-compact-vnd';

export const KIND_COLORS: Record<FinanceKind, string> = { income: COLORS.feature, expense: COLORS.muted };

const HEIGHT = 190;
const UNSELECTED_OPACITY = 0.7;
/** Without it, a chart of zeros would have an axis in fractions of a đồng. */
const EMPTY_DOMAIN_VND: [number, number] = [0, 1_000_000];

const THEME = {
  background: COLORS.card,
  plotBackground: COLORS.card,
  grid: COLORS.outline,
  axis: COLORS.outline,
  text: COLORS.main,
  mutedText: COLORS.muted,
  typography: { fontFamily: FONTS.normal, axisLabelSize: 11 },
};

interface MonthlyChartProps {
  label: string;
  months: MonthTotals[];
  selectedMonth: string;
  onSelect(month: string): void;
}

/** Income beside expense for each month. Tapping a bar selects its month. */
export function MonthlyChart({ label, months, selectedMonth, onSelect }: MonthlyChartProps): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const isEmpty = months.every(({ incomeVnd, expenseVnd }) => incomeVnd === 0 && expenseVnd === 0);
  return (
    <View
      className="-mx-3"
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          accessibilityLabel={label}
          data={months}
          xKey="month"
          series={[
            { yKey: 'incomeVnd', label: t('finance.kinds.income'), color: KIND_COLORS.income },
            { yKey: 'expenseVnd', label: t('finance.kinds.expense'), color: KIND_COLORS.expense },
          ]}
          width={width}
          height={HEIGHT}
          theme={THEME}
          legend={false}
          tooltip={false}
          labelStrategy="show"
          barWidthRatio={0.86}
          yTickCount={3}
          yDomain={isEmpty ? EMPTY_DOMAIN_VND : undefined}
          formatXLabel={(month) => String(Number(String(month).slice(5)))}
          formatYLabel={formatCompactVnd}
          interaction={{ onSelect: ({ raw }) => raw && onSelect(raw.month) }}
          renderBar={({ bar }) => (
            <Rect
              x={bar.x}
              y={bar.y}
              width={bar.width}
              height={bar.height}
              rx={2}
              fill={bar.color}
              opacity={bar.xValue === selectedMonth ? 1 : UNSELECTED_OPACITY}
            />
          )}
        />
      )}
    </View>
  );
}
