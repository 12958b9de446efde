import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BillQuote } from '@/contract/routes/bills';
import { POINT_VALUE_VND } from '@/contract/rules/points';
import { joinDetails } from '@/lib/format';
import { AmountRow } from './AmountRow';

export function BillTotalsSection({
  totals,
}: {
  totals: BillQuote & { discountReason?: string | null };
}): ReactElement {
  const { t } = useTranslation();
  const { subtotalVnd, discountVnd, discountReason, pointsUsed, totalVnd } = totals;
  return (
    <View className="gap-1">
      {subtotalVnd !== totalVnd && <AmountRow label={t('till.subtotal')} amountVnd={subtotalVnd} />}
      {discountVnd > 0 && (
        <AmountRow
          label={joinDetails(t('till.discount.title'), discountReason)}
          amountVnd={-discountVnd}
          tone="positive"
        />
      )}
      {pointsUsed > 0 && (
        <AmountRow
          label={t('common.points', { count: pointsUsed })}
          amountVnd={-pointsUsed * POINT_VALUE_VND}
          tone="positive"
        />
      )}
      <AmountRow label={t('common.total')} amountVnd={totalVnd} variant="title" />
    </View>
  );
}
