import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerSheet } from '@/components/customers/CustomerSheet';
import { Button, IconButton } from '@/components/ui/button';
import type { Customer } from '@/contract/routes/customers';
import { useIsWide } from '@/hooks/useIsWide';
import { ScanSheet } from './ScanSheet';

interface FindCustomerButtonsProps {
  branchId: string;
  onSelect(customerId: string): void;
}

export function FindCustomerButtons({ branchId, onSelect }: FindCustomerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [openSheet, setOpenSheet] = useState<'search' | 'scan' | null>(null);

  function selectCustomer(customer: Customer): void {
    setOpenSheet(null);
    onSelect(customer.id);
  }

  const buttons = [
    { icon: Search, label: t('desk.findCustomer'), onPress: () => setOpenSheet('search') },
    { icon: ScanLine, label: t('desk.scan.action'), onPress: () => setOpenSheet('scan') },
  ];
  const sheetProps = { branchId, onSelect: selectCustomer, onClose: () => setOpenSheet(null) };
  return (
    <>
      {buttons.map((button) =>
        isWide ? (
          <Button key={button.label} variant="outline" {...button} />
        ) : (
          <IconButton key={button.label} {...button} />
        ),
      )}
      {openSheet === 'search' && <CustomerSheet {...sheetProps} />}
      {openSheet === 'scan' && <ScanSheet {...sheetProps} onTypeInstead={() => setOpenSheet('search')} />}
    </>
  );
}
