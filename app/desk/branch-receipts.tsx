import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BillRow } from '@/components/till/BillRow';
import { ReceiptSection } from '@/components/till/ReceiptSection';
import { DateStepper } from '@/components/ui/date-stepper';
import { PagedList } from '@/components/ui/paged-list';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { SplitView } from '@/components/ui/split-view';
import { useBranchBills } from '@/hooks/queries/till';
import { useIsWide } from '@/hooks/useIsWide';
import { useToday } from '@/hooks/useNow';
import { formatPersonName } from '@/lib/format';
import type { ScreenProps } from '@/lib/navigation';

export function BranchReceiptsScreen({ route, navigation }: ScreenProps<'BranchReceipts'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const today = useToday();
  const { branchId, date = today } = route.params;
  const bills = useBranchBills({ branchId, date });
  const [selectedBillId, setSelectedBillId] = useState<string>();
  const shownBill = bills.data?.find(({ id }) => id === selectedBillId) ?? bills.data?.[0];

  function openBill(id: string): void {
    if (isWide) setSelectedBillId(id);
    else navigation.navigate('Bill', { id });
  }

  const detail = shownBill && (
    <ScrollBody key={shownBill.id}>
      <ReceiptSection billId={shownBill.id} />
    </ScrollBody>
  );
  return (
    <Screen title={t('till.receipts')} isScrollable={false} isFullWidth>
      <SplitView detail={detail}>
        <PagedList
          query={bills}
          header={
            <DateStepper
              date={date}
              maxDate={today}
              onChange={(newDate) => navigation.setParams({ date: newDate })}
            />
          }
          empty={{
            icon: ReceiptText,
            title: t('till.noReceiptsOnDay'),
            description: t('till.noReceiptsOnDayHint'),
          }}
          renderItem={(bill) => (
            <BillRow
              bill={bill}
              title={formatPersonName(bill.customerName)}
              onPress={() => openBill(bill.id)}
            />
          )}
        />
      </SplitView>
    </Screen>
  );
}
