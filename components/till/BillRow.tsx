import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { BillSummary } from '@/contract/routes/bills';
import { formatVnd } from '@/contract/rules/money';
import { formatBillNumber } from '@/contract/rules/till';
import { formatDateTime } from '@/contract/rules/time';
import { joinLines } from '@/lib/format';

interface BillRowProps {
  bill: BillSummary;
  title: string;
  onPress(): void;
}

export function BillRow({ bill, title, onPress }: BillRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={title}
      subtitle={joinLines(formatBillNumber(bill.number), formatDateTime(bill.paidAt))}
      trailing={
        <View className="items-end">
          <Text variant="strong">{formatVnd(bill.totalVnd)}</Text>
          {bill.refundedVnd > 0 && (
            <Text variant="small">{t('till.refund.refundedAmount', { amountVnd: bill.refundedVnd })}</Text>
          )}
        </View>
      }
      onPress={onPress}
    />
  );
}
