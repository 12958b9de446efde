import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchName } from '@/components/inventory/BranchName';
import { StockItemSection } from '@/components/inventory/StockItemSection';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/lib/navigation';

export function StockItemScreen({ route }: ScreenProps<'StockItem'>): ReactElement {
  const { t } = useTranslation();
  const { branchId, productId } = route.params;
  return (
    <Screen
      title={t('inventory.itemTitle')}
      subtitle={<BranchName branchId={branchId} />}
      isScrollable={false}
    >
      <StockItemSection branchId={branchId} productId={productId} />
    </Screen>
  );
}
