import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { KpiCard } from '@/components/ui/kpi-card';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { groupDigits } from '@/contract/rules/money';
import { useBranchStockSummaries } from '@/hooks/queries/dashboard';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import { selectBranch } from '@/stores/useBranchStore';

interface LowStockSheetProps {
  onSelect(branchId: string): void;
  onClose(): void;
}

function LowStockSheet({ onSelect, onClose }: LowStockSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useBranchStockSummaries({ heldAs: 'manager' });
  return (
    <Sheet title={t('dashboard.lowStock')} onClose={onClose}>
      <QueryView query={query}>
        {({ items }) => (
          <RowGroup className="bg-page">
            {items
              .filter((branch) => branch.lowStockCount > 0)
              .map(({ id, name, lowStockCount: count }) => (
                <ListRow
                  key={id}
                  title={name}
                  subtitle={`${groupDigits(count)} ${t('dashboard.products', { count })}`}
                  onPress={() => onSelect(id)}
                />
              ))}
          </RowGroup>
        )}
      </QueryView>
    </Sheet>
  );
}

/** Inventory shows one branch at a time, so a count over several first asks which one to open. */
export function LowStockCard({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const { branches, branchFilter } = useSelectedBranch();
  const needsBranchChoice = count > 0 && !branchFilter && branches.length > 1;

  function openInventory(): void {
    navigation.navigate('ManageTabs', { screen: 'Inventory', params: { filter: 'low' } });
  }
  function openBranchInventory(branchId: string): void {
    sheet.close();
    selectBranch(branchId);
    openInventory();
  }
  return (
    <>
      <KpiCard
        icon={Package}
        tone="negative"
        label={t('dashboard.lowStock')}
        value={groupDigits(count)}
        caption={t('dashboard.products', { count })}
        onPress={needsBranchChoice ? sheet.open : openInventory}
      />
      {sheet.isOpen && <LowStockSheet onSelect={openBranchInventory} onClose={sheet.close} />}
    </>
  );
}
