import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchSubtitle } from '@/components/branches/BranchSubtitle';
import { StockItemSection } from '@/components/inventory/StockItemSection';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/lib/navigation';

export function StockItemScreen({ route }: ScreenProps<'StockItem'>): ReactElement {
  const { t } = useTranslation();
  const { branchId, productId } = route.params;
  return (
    <Screen
      title={t('inventory.itemTitle')}
      subtitle={<BranchSubtitle fixedBranchId={branchId} />}
      isScrollable={false}
    >
      <StockItemSection branchId={branchId} productId={productId} />
    </Screen>
  );
}
