import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RemoteImage } from '@/components/ui/remote-image';
import { Text } from '@/components/ui/text';
import type { PricedLine } from '@/contract/routes/orders';
import { formatVnd } from '@/contract/rules/money';

export function OrderLineRow({ line }: { line: PricedLine & { refundedQty?: number } }): ReactElement {
  const { t } = useTranslation();
  const { qty, unitPriceVnd, refundedQty = 0 } = line;
  return (
    <View className="flex-row items-center gap-3 py-3">
      <RemoteImage url={line.imageUrl} className="h-12 w-12 rounded-xl" />
      <View className="flex-1">
        <Text variant="strong">{line.productName}</Text>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption">
            {qty} × {formatVnd(unitPriceVnd)}
          </Text>
          <Text variant="label">{formatVnd(qty * unitPriceVnd)}</Text>
        </View>
        {refundedQty > 0 && (
          <Text variant="caption" tone="warning">
            {t('shop.order.returnedQty', { count: refundedQty })}
          </Text>
        )}
      </View>
    </View>
  );
}
