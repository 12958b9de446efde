import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import type { Order } from '@/contract/routes/orders';
import { dialPhone } from '@/lib/dial-phone';
import { formatPersonName, formatPhone, joinLines } from '@/lib/format';

function CallButton({ label, phone }: { label: string; phone: string | null }): ReactElement | null {
  if (!phone) return null;
  return <IconButton icon={Phone} label={label} onPress={() => dialPhone(phone)} className="bg-page" />;
}

/** The recipient and the branch, with a button that calls the other party. */
export function OrderContactsCard({
  order,
  isCustomer,
}: {
  order: Order;
  isCustomer: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { recipientPhone } = order;
  const isDelivery = order.fulfilment === 'delivery';
  return (
    <RowGroup>
      {(isDelivery || !isCustomer) && (
        <ListRow
          icon={isDelivery ? MapPin : User}
          title={formatPersonName(order.recipientName)}
          subtitle={joinLines(recipientPhone && formatPhone(recipientPhone), order.addressText)}
          trailing={
            !isCustomer && <CallButton label={t('shop.order.callRecipient')} phone={recipientPhone} />
          }
        />
      )}
      <ListRow
        icon={Store}
        title={order.branchName}
        subtitle={order.branchAddress}
        trailing={isCustomer && <CallButton label={t('shop.order.callBranch')} phone={order.branchPhone} />}
      />
    </RowGroup>
  );
}
