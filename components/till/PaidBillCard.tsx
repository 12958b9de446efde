import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Bill } from '@/contract/routes/bills';
import { AmountRow } from './AmountRow';

export function PaidBillCard({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card role="status" aria-live="polite" className="border-success bg-positive-deep/30">
      <View className="flex-row items-center gap-2">
        <Icon icon={CircleCheck} color="positive" size={24} />
        <Text variant="section" className="flex-1">
          {t('till.paid', { totalVnd: bill.totalVnd })}
        </Text>
      </View>
      {bill.changeVnd > 0 && (
        <AmountRow label={t('till.change')} amountVnd={bill.changeVnd} variant="title" tone="positive" />
      )}
      <Button
        variant="outline"
        label={t('till.viewReceipt')}
        onPress={() => navigation.navigate('Bill', { id: bill.id })}
      />
    </Card>
  );
}
