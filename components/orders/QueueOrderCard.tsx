import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Order } from '@/contract/routes/orders';
import { formatVnd } from '@/contract/rules/money';
import { formatDateTime } from '@/contract/rules/time';
import { formatPersonName, joinDetails } from '@/lib/format';
import { AdvanceOrderButton } from './AdvanceOrderButton';
import { formatFulfilment, formatPayMethod } from './order-labels';
import { PayStatusPill } from './OrderPills';
import { PaymentNotice } from './PaymentNotice';

/** An order as the desk sees it: what to pack, for whom, and the next action. */
export function QueueOrderCard({ order, showsBranch }: { order: Order; showsBranch: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card className="pt-1">
      <View>
        <ListRow
          icon={order.fulfilment === 'delivery' ? Truck : Store}
          title={order.code}
          subtitle={formatDateTime(order.createdAt)}
          onPress={() => navigation.navigate('Order', { id: order.id })}
        />
        <Text variant="strong">{formatPersonName(order.customerName)}</Text>
        <Text variant="caption">
          {joinDetails(
            formatFulfilment(order),
            !order.isCounterSale && formatPayMethod(order),
            showsBranch && order.branchName,
          )}
        </Text>
      </View>
      <View className="gap-1 rounded-xl bg-page p-3">
        {order.lines.map((line) => (
          <View key={line.productId} className="flex-row gap-2">
            <Text variant="label">{line.qty} ×</Text>
            <Text variant="caption" tone="secondary" className="flex-1">
              {line.productName}
            </Text>
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong">{formatVnd(order.totalVnd)}</Text>
        <PayStatusPill order={order} />
      </View>
      <PaymentNotice order={order} isDesk />
      <AdvanceOrderButton order={order} />
    </Card>
  );
}
