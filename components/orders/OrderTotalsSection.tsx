import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { formatVnd } from '@/contract/rules/money';
import type { OrderTotals } from '@/contract/rules/order-totals';
import { POINT_VALUE_VND } from '@/contract/rules/points';

interface AmountRowProps {
  label: string;
  amountVnd: number;
  isTotal?: boolean;
}

export function AmountRow({ label, amountVnd, isTotal }: AmountRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant={isTotal ? 'strong' : 'caption'}>{label}</Text>
      <Text variant={isTotal ? 'title' : 'label'} tone={amountVnd < 0 ? 'positive' : 'main'}>
        {formatVnd(amountVnd)}
      </Text>
    </View>
  );
}

export function OrderTotalsSection({
  totals,
}: {
  totals: OrderTotals & { refundedVnd?: number };
}): ReactElement {
  const { t } = useTranslation();
  const { subtotalVnd, discountVnd, pointsUsed, totalVnd, refundedVnd = 0 } = totals;
  return (
    <View className="gap-1">
      {subtotalVnd !== totalVnd && <AmountRow label={t('shop.subtotal')} amountVnd={subtotalVnd} />}
      {discountVnd > 0 && <AmountRow label={t('shop.discount')} amountVnd={-discountVnd} />}
      {pointsUsed > 0 && (
        <AmountRow
          label={t('shop.pointsUsed', { count: pointsUsed })}
          amountVnd={-pointsUsed * POINT_VALUE_VND}
        />
      )}
      <AmountRow label={t('common.total')} amountVnd={totalVnd} isTotal />
      {refundedVnd > 0 && <AmountRow label={t('shop.payStatuses.refunded')} amountVnd={refundedVnd} />}
    </View>
  );
}
