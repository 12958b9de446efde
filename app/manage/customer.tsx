import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerProfileSection } from '@/components/customers/CustomerProfileSection';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/lib/navigation';

export function CustomerScreen({ route }: ScreenProps<'Customer'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('booking.customer')} isScrollable={false}>
      <CustomerProfileSection customerId={route.params.id} />
    </Screen>
  );
}
