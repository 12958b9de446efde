import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdvanceOrderButton } from '@/components/orders/AdvanceOrderButton';
import { CancelOrderButton } from '@/components/orders/CancelOrderButton';
import { formatFulfilment, formatPayMethod } from '@/components/orders/order-labels';
import { OrderContactsCard } from '@/components/orders/OrderContactsCard';
import { OrderLineRow } from '@/components/orders/OrderLineRow';
import { PayStatusPill } from '@/components/orders/OrderPills';
import { OrderTimelineCard } from '@/components/orders/OrderTimelineCard';
import { OrderTotalsSection } from '@/components/orders/OrderTotalsSection';
import { PaymentNotice } from '@/components/orders/PaymentNotice';
import { PayOrderButton } from '@/components/orders/PayOrderButton';
import { RefundOrderButton } from '@/components/till/RefundOrderButton';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { QueryScreen } from '@/components/ui/query-screen';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ACCESS } from '@/contract/access';
import type { RouteOutput } from '@/contract/routes';
import { isAwaitingCardPayment, isOrderOpen } from '@/contract/rules/order-status';
import { useOrder } from '@/hooks/queries/orders';
import { useAccess } from '@/hooks/useAccess';
import type { ScreenProps } from '@/lib/navigation';
import { addToCart } from '@/stores/useCartStore';

function OrderDetail({ order }: { order: RouteOutput<'getOrder'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, hasAccess } = useAccess();
  const isCustomer = order.customerId === userId;
  const isDesk = hasAccess(ACCESS.desk, order.branchId);

  function buyAgain(): void {
    addToCart(order.lines);
    navigation.navigate('Cart');
  }

  function renderMainAction(): ReactElement | null {
    if (isCustomer && isAwaitingCardPayment(order)) return <PayOrderButton order={order} />;
    if (isOrderOpen(order.status)) return isDesk ? <AdvanceOrderButton order={order} /> : null;
    return isCustomer ? (
      <Button icon={RotateCcw} label={t('shop.order.buyAgain')} onPress={buyAgain} />
    ) : null;
  }

  return (
    <Screen overline={formatFulfilment(order)} title={order.code} footer={renderMainAction()}>
      <PaymentNotice order={order} isDesk={isDesk} />
      <OrderTimelineCard order={order} />
      <RowGroup>
        {order.lines.map((line) => (
          <OrderLineRow key={line.productId} line={line} />
        ))}
        <View className="gap-2 py-3">
          <OrderTotalsSection totals={order} />
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="caption">
              {order.isCounterSale ? t('shop.counterSale') : formatPayMethod(order)}
            </Text>
            <PayStatusPill order={order} />
          </View>
        </View>
      </RowGroup>
      <OrderContactsCard order={order} isCustomer={isCustomer} />
      <RefundOrderButton order={order} />
      <CancelOrderButton order={order} actor={isDesk ? 'desk' : 'customer'} />
    </Screen>
  );
}

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('shop.order.title')} query={useOrder({ id: route.params.id })}>
      {(order) => <OrderDetail order={order} />}
    </QueryScreen>
  );
}
