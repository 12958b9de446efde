import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchSwitcher } from '@/components/branches/BranchSwitcher';
import { SelectedBranchView } from '@/components/branches/SelectedBranchView';
import { StockItemSection } from '@/components/inventory/StockItemSection';
import { StockListSection } from '@/components/inventory/StockListSection';
import { TabScreen } from '@/components/shell/TabScreen';
import { EmptyState } from '@/components/ui/empty-state';
import { SplitView } from '@/components/ui/split-view';
import { useIsWide } from '@/hooks/useIsWide';

function BranchInventory({ branchId }: { branchId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [selectedProductId, setSelectedProductId] = useState<string>();

  function openProduct(productId: string): void {
    if (isWide) setSelectedProductId(productId);
    else navigation.navigate('StockItem', { branchId, productId });
  }

  const detail = selectedProductId ? (
    <StockItemSection key={selectedProductId} branchId={branchId} productId={selectedProductId} />
  ) : (
    <EmptyState
      icon={Package}
      title={t('inventory.noSelection')}
      description={t('inventory.noSelectionHint')}
    />
  );
  return (
    <SplitView detail={detail}>
      <StockListSection
        branchId={branchId}
        selectedProductId={isWide ? selectedProductId : undefined}
        onSelect={openProduct}
      />
    </SplitView>
  );
}

export function InventoryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen
      title={t('common.tabs.Inventory')}
      subtitle={<BranchSwitcher />}
      isScrollable={false}
      hasAvatar
      isFullWidth
    >
      <SelectedBranchView>
        {(branch) => <BranchInventory key={branch.id} branchId={branch.id} />}
      </SelectedBranchView>
    </TabScreen>
  );
}
