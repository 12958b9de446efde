import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import type { Customer } from '@/contract/routes/customers';
import { formatPhone, joinDetails } from '@/lib/format';

export function CustomerRow({ customer, onPress }: { customer: Customer; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { name, phone, avatarUrl, pointsBalance, isListed } = customer;
  return (
    <ListRow
      leading={<Avatar name={name} url={avatarUrl} />}
      title={name}
      subtitle={joinDetails(
        formatPhone(phone),
        t('common.points', { count: pointsBalance }),
        !isListed && t('customers.newToBranch'),
      )}
      onPress={onPress}
    />
  );
}
