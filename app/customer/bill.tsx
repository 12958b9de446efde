import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReceiptSection } from '@/components/till/ReceiptSection';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/lib/navigation';

export function BillScreen({ route }: ScreenProps<'Bill'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('till.receipt')}>
      <ReceiptSection billId={route.params.id} />
    </Screen>
  );
}
