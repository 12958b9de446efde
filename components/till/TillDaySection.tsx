import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon';
import { ListRow, ValueRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import type { TillDay } from '@/contract/routes/till';
import { formatVnd } from '@/contract/rules/money';
import { sumTenderMethods, TENDER_METHODS } from '@/contract/rules/till';
import { useDeskCounts } from '@/hooks/queries/desk';
import { useDisclosure } from '@/hooks/useDisclosure';
import { AmountRow } from './AmountRow';
import { CashCloseCard } from './CashCloseCard';
import { CashCountSheet } from './CashCountSheet';

function TakingsCard({ day }: { day: TillDay }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <View className="gap-1 py-3">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="caption">{t('till.close.takings')}</Text>
          <Pill
            label={t(day.isClosed ? 'till.close.closed' : 'till.close.open')}
            tone={day.isClosed ? 'positive' : 'warning'}
          />
        </View>
        <Text variant="hero">{formatVnd(sumTenderMethods(day.netVnd))}</Text>
        <AmountRow label={t('till.close.bills')} amountVnd={day.billsVnd} variant="body" />
        {day.cashOrdersVnd > 0 && (
          <AmountRow label={t('till.close.cashOrders')} amountVnd={day.cashOrdersVnd} variant="body" />
        )}
        {day.refundsVnd > 0 && (
          <AmountRow
            label={t('till.refund.refunds')}
            amountVnd={-day.refundsVnd}
            variant="body"
            tone="negative"
          />
        )}
      </View>
      {TENDER_METHODS.map((method) => (
        <ValueRow key={method} label={t(`till.methods.${method}`)} value={formatVnd(day.netVnd[method])} />
      ))}
    </RowGroup>
  );
}

/** The end-of-day summary: what the till took, what is still unpaid, and each count. */
export function TillDaySection({ day }: { day: TillDay }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countSheet = useDisclosure();
  const { branchId, closes, isClosed } = day;
  const unpaidVisitCount = useDeskCounts({ branchId }).data?.unpaidVisitCount ?? 0;

  return (
    <>
      <TakingsCard day={day} />
      {unpaidVisitCount > 0 && (
        <RowGroup>
          <ListRow
            leading={<IconBadge icon={HandCoins} tone="warning" />}
            title={t('till.close.unpaidVisits', { count: unpaidVisitCount })}
            onPress={() => navigation.navigate('UnpaidVisits', { branchId })}
          />
        </RowGroup>
      )}
      {!isClosed && closes.length > 0 && <Notice message={t('till.close.changedSince')} />}
      {!isClosed && <Button label={t('till.close.count')} onPress={countSheet.open} />}
      {closes.map((cashClose) => (
        <CashCloseCard key={cashClose.id} cashClose={cashClose} />
      ))}
      {isClosed && <Button variant="outline" label={t('till.close.recount')} onPress={countSheet.open} />}
      {countSheet.isOpen && <CashCountSheet day={day} onClose={countSheet.close} />}
    </>
  );
}
