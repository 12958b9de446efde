import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BillRow } from '@/components/till/BillRow';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { useMyBills } from '@/hooks/queries/till';
import type { ScreenProps } from '@/lib/navigation';

export function ReceiptsScreen({ navigation }: ScreenProps<'Receipts'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('till.receipts')} isScrollable={false}>
      <PagedList
        query={useMyBills({})}
        empty={{ icon: ReceiptText, title: t('till.noReceipts'), description: t('till.noReceiptsHint') }}
        renderItem={(bill) => (
          <BillRow
            bill={bill}
            title={bill.branchName}
            onPress={() => navigation.navigate('Bill', { id: bill.id })}
          />
        )}
      />
    </Screen>
  );
}
