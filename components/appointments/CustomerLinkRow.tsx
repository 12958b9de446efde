import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { formatPersonName } from '@/lib/format';

interface CustomerLinkRowProps {
  customer: { customerId: string; customerName: string };
  canOpenProfile: boolean;
}

/** Names a record's customer to staff. A deleted account has no profile to open. */
export function CustomerLinkRow({
  customer: { customerId, customerName },
  canOpenProfile,
}: CustomerLinkRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={customerName} />}
      title={formatPersonName(customerName)}
      subtitle={t('booking.customer')}
      onPress={
        canOpenProfile && customerName ? () => navigation.navigate('Customer', { id: customerId }) : undefined
      }
    />
  );
}
