import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { StockMove } from '@/contract/routes/stock';
import { formatDateTime } from '@/contract/rules/time';
import { formatPersonName, joinDetails } from '@/lib/format';
import { QuantityChange } from './QuantityChange';

export function StockMoveRow({ move }: { move: StockMove }): ReactElement {
  const { t } = useTranslation();
  const kind = move.type === 'in' && move.refId ? 'return' : move.type;
  const cost = !!move.unitCostVnd && t('inventory.costEach', { amountVnd: move.unitCostVnd });
  const author = move.byUserName !== null && formatPersonName(move.byUserName);
  const subtitleLines = [joinDetails(move.note, cost), joinDetails(formatDateTime(move.at), author)];
  return (
    <ListRow
      title={t(`inventory.moves.${kind}`, { branch: move.otherBranchName })}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      trailing={
        <View className="items-end">
          <QuantityChange delta={move.delta} />
          <Text variant="small">{t('inventory.quantityAfter', { quantity: move.quantityAfter })}</Text>
        </View>
      }
    />
  );
}
