import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { RemoteImage } from '@/components/ui/remote-image';
import { Text } from '@/components/ui/text';
import type { Order } from '@/contract/routes/orders';
import { formatVnd } from '@/contract/rules/money';
import { isAwaitingCardPayment } from '@/contract/rules/order-status';
import { formatDate, toLocalDate } from '@/contract/rules/time';
import { OrderStatusPill, PayStatusPill } from './OrderPills';

const SPLIT_ROW = 'flex-row flex-wrap items-center justify-between gap-x-2';

/** An order in a history list. Pressing it opens the order. */
export function OrderRow({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [firstLine, ...otherLines] = order.lines;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Order', { id: order.id })}
      className="flex-row items-center gap-3 py-3 active:opacity-70"
    >
      <RemoteImage url={firstLine?.imageUrl} className="h-16 w-16 rounded-xl" />
      <View className="flex-1 gap-0.5">
        <View className={SPLIT_ROW}>
          <Text variant="strong">{order.code}</Text>
          {isAwaitingCardPayment(order) ? (
            <PayStatusPill order={order} />
          ) : (
            <OrderStatusPill status={order.status} />
          )}
        </View>
        <Text variant="caption" tone="secondary">
          {firstLine?.productName}{' '}
          {otherLines.length > 0 && t('shop.order.otherProducts', { count: otherLines.length })}
        </Text>
        <View className={SPLIT_ROW}>
          <Text variant="caption">{formatDate(toLocalDate(order.createdAt))}</Text>
          <Text variant="label">{formatVnd(order.totalVnd)}</Text>
        </View>
      </View>
    </Pressable>
  );
}
