import Package from 'lucide-react-native/icons/package';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BranchSwitcher } from '@/components/branches/BranchSwitcher';
import { OrderStatusPill } from '@/components/orders/OrderPills';
import { QueueOrderCard } from '@/components/orders/QueueOrderCard';
import { Chip } from '@/components/ui/chip';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { Text } from '@/components/ui/text';
import { ACCESS } from '@/contract/access';
import type { RouteOutput } from '@/contract/routes';
import { sumBy } from '@/contract/rules/money';
import { isOrderOpen, ORDER_STATUSES, type OrderStatus } from '@/contract/rules/order-status';
import { useBranchOrders, useOrderCounts } from '@/hooks/queries/orders';
import { useIsWide } from '@/hooks/useIsWide';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import { cn } from '@/lib/cn';

const OPEN_STATUSES = ORDER_STATUSES.filter(isOrderOpen);
const CLOSED_STATUSES = ORDER_STATUSES.filter((status) => !isOrderOpen(status));

type QueueFilter = OrderStatus | 'stuckRefunds';
type StatusCounts = RouteOutput<'getOrderCounts'>['byStatus'];

interface QueueTab {
  value: QueueFilter;
  label: string;
  count?: number;
}

interface QueueFiltersProps {
  options: QueueTab[];
  value: QueueFilter;
  onChange(filter: QueueFilter): void;
}

/** Tabs on a tablet. On a phone the filters wrap as chips, so that every count stays on screen. */
function QueueFilters({ options, value, onChange }: QueueFiltersProps): ReactElement {
  const isWide = useIsWide();
  if (isWide) {
    return (
      <View className="px-4 pb-3">
        <SegmentedTabs options={options} value={value} onChange={onChange} />
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2 px-4 pb-3">
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.count ? `${option.label} (${option.count})` : option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          className="min-w-[28%] grow px-1"
        />
      ))}
    </View>
  );
}

function QueueList({ filter, columnCount }: { filter: QueueFilter; columnCount?: number }): ReactElement {
  const { t } = useTranslation();
  const { branches, branchFilter: branchId } = useSelectedBranch(ACCESS.desk);
  const query = useBranchOrders(
    filter === 'stuckRefunds' ? { branchId, isRefundStuck: true } : { branchId, status: filter },
  );
  return (
    <PagedList
      query={query}
      layout="cards"
      columnCount={columnCount}
      renderItem={(order) => <QueueOrderCard order={order} showsBranch={!branchId && branches.length > 1} />}
      empty={{ icon: Package, title: t('shop.queue.empty'), description: t('shop.queue.emptyHint') }}
    />
  );
}

/** A column for each open status. */
function QueueBoard({ counts }: { counts: StatusCounts }): ReactElement {
  return (
    <View className="flex-1 flex-row">
      {OPEN_STATUSES.map((status, index) => (
        <View key={status} className={cn('flex-1', index > 0 && 'border-l border-divider')}>
          <View className="flex-row items-center justify-between px-4 pb-3">
            <OrderStatusPill status={status} />
            <Text variant="strong" tone="secondary">
              {counts[status] ?? 0}
            </Text>
          </View>
          <QueueList filter={status} />
        </View>
      ))}
    </View>
  );
}

export function OrderQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { branchFilter } = useSelectedBranch(ACCESS.desk);
  const counts = useOrderCounts({ branchId: branchFilter }).data;
  const statusCounts = counts?.byStatus ?? {};
  const [filter, setFilter] = useState<QueueFilter>('placed');
  const showsBoard = isWide && filter !== 'stuckRefunds' && isOrderOpen(filter);

  const toStatusTab = (status: OrderStatus): QueueTab => ({
    value: status,
    label: t(`shop.statuses.${status}`),
    count: statusCounts[status],
  });
  const boardTab: QueueTab = {
    value: 'placed',
    label: t('shop.queue.open'),
    count: sumBy(OPEN_STATUSES, (status) => statusCounts[status] ?? 0),
  };
  const refundsTab: QueueTab = {
    value: 'stuckRefunds',
    label: t('shop.queue.stuckRefunds'),
    count: counts?.stuckRefundCount,
  };
  const tabs = [
    ...(isWide ? [boardTab] : OPEN_STATUSES.map(toStatusTab)),
    ...CLOSED_STATUSES.map(toStatusTab),
    ...(refundsTab.count || filter === 'stuckRefunds' ? [refundsTab] : []),
  ];

  return (
    <Screen
      title={t('shop.queue.title')}
      subtitle={<BranchSwitcher actors={ACCESS.desk} allowsAll />}
      isScrollable={false}
      isFullWidth
    >
      <QueueFilters options={tabs} value={showsBoard ? boardTab.value : filter} onChange={setFilter} />
      {showsBoard ? (
        <QueueBoard counts={statusCounts} />
      ) : (
        <QueueList filter={filter} columnCount={isWide ? 3 : 1} />
      )}
    </Screen>
  );
}
