import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { type QueryState, QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import type { LeaveBalance } from '@/contract/routes/leave';
import { cn } from '@/lib/cn';
import { formatDecimal } from '@/lib/format';

function LegendItem({ label, dotClassName }: { label: string; dotClassName: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={cn('h-2 w-2 rounded-full', dotClassName)} />
      <Text variant="small">{label}</Text>
    </View>
  );
}

function BalanceFigures({ balance }: { balance: LeaveBalance }): ReactElement {
  const { t } = useTranslation();
  const { year, allowance, approved, pending, remaining } = balance;
  return (
    <>
      <Text variant="caption">{t('leave.balance.title', { year })}</Text>
      <Text variant="hero" tone={remaining < 0 ? 'negative' : 'main'}>
        {formatDecimal(remaining)} <Text tone="secondary">/ {t('leave.days', { count: allowance })}</Text>
      </Text>
      <ProgressBar
        label={t('leave.balance.used')}
        total={Math.max(allowance, approved + pending)}
        segments={[
          { value: approved, color: 'feature' },
          { value: pending, color: 'warning' },
        ]}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        <LegendItem dotClassName="bg-feature" label={t('leave.balance.approved', { days: approved })} />
        <LegendItem dotClassName="bg-warning" label={t('leave.balance.pending', { days: pending })} />
        <Text variant="small">{t('leave.balance.balance', { days: balance.balance })}</Text>
      </View>
    </>
  );
}

export function LeaveBalanceCard({ query }: { query: QueryState<LeaveBalance> }): ReactElement {
  return (
    <Card>
      <QueryView query={query}>{(balance) => <BalanceFigures balance={balance} />}</QueryView>
    </Card>
  );
}
