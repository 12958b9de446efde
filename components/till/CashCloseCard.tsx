import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import type { CashClose } from '@/contract/routes/till';
import { TENDER_METHODS } from '@/contract/rules/till';
import { formatDateTime } from '@/contract/rules/time';
import { formatPersonName, joinDetails } from '@/lib/format';
import { describeDifference } from '@/lib/till/describe-difference';
import { AmountRow } from './AmountRow';

export function CashCloseCard({ cashClose }: { cashClose: CashClose }): ReactElement {
  const { t } = useTranslation();
  const { expectedVnd, countedVnd, openingCashVnd, closedByName, closedAt, note } = cashClose;
  return (
    <RowGroup>
      <ListRow
        title={t('till.close.closedBy', { name: formatPersonName(closedByName) })}
        subtitle={joinDetails(formatDateTime(closedAt), t('till.close.openedWith', { openingCashVnd }))}
      />
      {TENDER_METHODS.map((method) => {
        const differenceVnd = countedVnd[method] - expectedVnd[method];
        return (
          <View key={method} className="gap-1 py-3">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Text variant="strong">{t(`till.methods.${method}`)}</Text>
              <Pill
                label={describeDifference(differenceVnd)}
                tone={differenceVnd === 0 ? 'positive' : 'negative'}
              />
            </View>
            <AmountRow label={t('till.close.expected')} amountVnd={expectedVnd[method]} variant="body" />
            <AmountRow label={t('till.close.counted')} amountVnd={countedVnd[method]} variant="body" />
          </View>
        );
      })}
      {note ? (
        <View className="py-3">
          <Notice tone="link" icon={StickyNote} message={note} />
        </View>
      ) : null}
    </RowGroup>
  );
}
