import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { SearchInput } from '@/components/ui/input';
import { InlineError } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import type { Customer } from '@/contract/routes/customers';
import { useCustomers } from '@/hooks/queries/customers';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSearchText } from '@/hooks/useSearchText';
import { useServeCustomer } from '@/hooks/useServeCustomer';
import { describeError } from '@/lib/api/errors';
import { CustomerRow } from './CustomerRow';
import { WalkInSheet } from './WalkInSheet';

const RESULT_COUNT = 20;

interface CustomerSheetProps {
  branchId: string;
  /** The caller unmounts the sheet. */
  onSelect(customer: Customer): void;
  onClose(): void;
}

/** Finds a customer as the user types, or adds a walk-in from the same text. */
export function CustomerSheet({ branchId, onSelect, onClose }: CustomerSheetProps): ReactElement {
  const { t } = useTranslation();
  const search = useSearchText();
  const walkInSheet = useDisclosure();
  const customers = useCustomers({ branchId, q: search.q, limit: RESULT_COUNT });
  const { serveCustomer, error } = useServeCustomer(branchId, onSelect);

  return (
    <Sheet title={t('customers.choose')} isTall onClose={onClose}>
      <SearchInput label={t('customers.search')} {...search.inputProps} />
      <Button variant="outline" icon={UserPlus} label={t('customers.addWalkIn')} onPress={walkInSheet.open} />
      {error && <InlineError message={describeError(error)} />}
      <QueryView
        query={customers}
        empty={{
          icon: Users,
          title: t(search.q ? 'common.noMatches' : 'customers.empty'),
          description: t('customers.searchHint'),
        }}
      >
        {(matches) => (
          <RowGroup className="bg-page">
            {matches.map((customer) => (
              <CustomerRow key={customer.id} customer={customer} onPress={() => serveCustomer(customer)} />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {walkInSheet.isOpen && (
        <WalkInSheet
          branchId={branchId}
          searchText={search.inputProps.value}
          onAdded={onSelect}
          onClose={walkInSheet.close}
        />
      )}
    </Sheet>
  );
}
