import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BranchSwitcher } from '@/components/branches/BranchSwitcher';
import { SelectedBranchView } from '@/components/branches/SelectedBranchView';
import { CustomerProfileSection } from '@/components/customers/CustomerProfileSection';
import { CustomerRow } from '@/components/customers/CustomerRow';
import { WalkInSheet } from '@/components/customers/WalkInSheet';
import { TabScreen } from '@/components/shell/TabScreen';
import { ExportButton } from '@/components/spreadsheets/ExportButton';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchInput } from '@/components/ui/input';
import { InlineError } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { SplitView } from '@/components/ui/split-view';
import type { Customer } from '@/contract/routes/customers';
import { useCustomers } from '@/hooks/queries/customers';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsWide } from '@/hooks/useIsWide';
import { useSearchText } from '@/hooks/useSearchText';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import { useServeCustomer } from '@/hooks/useServeCustomer';
import { describeError } from '@/lib/api/errors';

const PAGE_SIZE = 20;

function CustomerDirectory({ branchId }: { branchId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const search = useSearchText();
  const walkInSheet = useDisclosure();
  const { branchFilter } = useSelectedBranch();
  const customers = useCustomers({ branchId: branchFilter, q: search.q, limit: PAGE_SIZE });
  const [selectedId, setSelectedId] = useState<string>();

  function openCustomer({ id }: Customer): void {
    if (isWide) setSelectedId(id);
    else navigation.navigate('Customer', { id });
  }
  const { serveCustomer, error } = useServeCustomer(branchId, openCustomer);

  const header = (
    <>
      <SearchInput label={t('customers.search')} {...search.inputProps} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          icon={UserPlus}
          label={t('customers.addWalkIn')}
          onPress={walkInSheet.open}
          className="grow"
        />
        <ExportButton kind="customers" branchId={branchFilter} className="grow" />
      </View>
      {error && <InlineError message={describeError(error)} />}
    </>
  );
  return (
    <SplitView
      detail={
        selectedId ? (
          <CustomerProfileSection key={selectedId} customerId={selectedId} />
        ) : (
          <EmptyState icon={Users} title={t('customers.choose')} />
        )
      }
    >
      <PagedList
        query={customers}
        header={header}
        renderItem={(customer) => <CustomerRow customer={customer} onPress={() => serveCustomer(customer)} />}
        empty={{
          icon: Users,
          title: t(search.q ? 'common.noMatches' : 'customers.empty'),
          description: t('customers.searchHint'),
        }}
      />
      {walkInSheet.isOpen && (
        <WalkInSheet
          branchId={branchId}
          isBranchEditable
          searchText={search.inputProps.value}
          onAdded={openCustomer}
          onClose={walkInSheet.close}
        />
      )}
    </SplitView>
  );
}

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen
      title={t('customers.title')}
      subtitle={<BranchSwitcher allowsAll />}
      hasAvatar
      isFullWidth
      isScrollable={false}
    >
      <SelectedBranchView>{(branch) => <CustomerDirectory branchId={branch.id} />}</SelectedBranchView>
    </TabScreen>
  );
}
