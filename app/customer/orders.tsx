import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderRow } from '@/components/orders/OrderRow';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { useMyOrders } from '@/hooks/queries/orders';
import type { ScreenProps } from '@/lib/navigation';

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>): ReactElement {
  const { t } = useTranslation();
  const openShop = (): void => navigation.popTo('CustomerTabs', { screen: 'Shop' });
  return (
    <Screen title={t('account.links.Orders')} isScrollable={false}>
      <PagedList
        query={useMyOrders({})}
        renderItem={(order) => <OrderRow order={order} />}
        empty={{
          icon: Package,
          title: t('shop.order.none'),
          action: { label: t('shop.goToShop'), onPress: openShop },
        }}
      />
    </Screen>
  );
}
