import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/ui/paged-list';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { useStockLevel, useStockMoves } from '@/hooks/queries/stock';
import { StockActionsSection } from './StockActionsSection';
import { StockLevelCard } from './StockLevelCard';
import { StockMoveRow } from './StockMoveRow';
import { ThresholdCard } from './ThresholdCard';

/** One product's figures, actions and history. It scrolls itself, as a screen's body or beside the list. */
export function StockItemSection({
  branchId,
  productId,
}: {
  branchId: string;
  productId: string;
}): ReactElement {
  const { t } = useTranslation();
  const levelQuery = useStockLevel({ branchId, productId });
  const movesQuery = useStockMoves({ branchId, productId });
  return (
    <QueryView query={levelQuery}>
      {(level) => (
        <PagedList
          query={movesQuery}
          header={
            <>
              <StockLevelCard level={level} />
              <StockActionsSection level={level} />
              <ThresholdCard level={level} />
              <Section title={t('inventory.history')} />
            </>
          }
          renderItem={(move) => <StockMoveRow move={move} />}
          empty={{
            icon: PackageOpen,
            title: t('inventory.noMoves'),
            description: t('inventory.noMovesHint'),
          }}
        />
      )}
    </QueryView>
  );
}
