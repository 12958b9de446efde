import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageSearch from 'lucide-react-native/icons/package-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '@/components/ui/empty-state';
import { SearchInput } from '@/components/ui/input';
import { PagedList } from '@/components/ui/paged-list';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { useStockLevels, useStockTotals } from '@/hooks/queries/stock';
import { useSearchText } from '@/hooks/useSearchText';
import { useTabParams } from '@/hooks/useTabParams';
import { StockLevelRow } from './StockLevelRow';
import { StockTotalsCard } from './StockTotalsCard';

interface StockListSectionProps {
  branchId: string;
  selectedProductId: string | undefined;
  onSelect(productId: string): void;
}

export function StockListSection({
  branchId,
  selectedProductId,
  onSelect,
}: StockListSectionProps): ReactElement {
  const { t } = useTranslation();
  const [{ filter = 'all' }, setParams] = useTabParams<'Inventory'>();
  const { q, inputProps } = useSearchText();
  const totals = useStockTotals({ branchId }).data;
  const levelsQuery = useStockLevels({ branchId, q, lowOnly: filter === 'low' });

  function getEmptyState(): EmptyStateProps {
    if (q) return { icon: PackageSearch, title: t('common.noMatches') };
    if (filter === 'low') return { icon: PackageCheck, tone: 'positive', title: t('inventory.nothingLow') };
    return { icon: Package, title: t('inventory.empty'), description: t('inventory.emptyHint') };
  }

  return (
    <PagedList
      query={levelsQuery}
      header={
        <>
          {totals && <StockTotalsCard branchId={branchId} totals={totals} />}
          <SegmentedTabs
            options={[
              { value: 'all', label: t('common.all') },
              { value: 'low', label: t('inventory.lowStock'), count: totals?.lowStockCount },
            ]}
            value={filter}
            onChange={(value) => setParams({ filter: value })}
          />
          <SearchInput label={t('inventory.search')} {...inputProps} />
        </>
      }
      renderItem={(level) => (
        <StockLevelRow
          level={level}
          isSelected={level.productId === selectedProductId}
          onPress={() => onSelect(level.productId)}
        />
      )}
      empty={getEmptyState()}
    />
  );
}
