import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { IntegerInput } from '@/components/ui/numeric-inputs';
import { Text } from '@/components/ui/text';
import type { StockLevel } from '@/contract/routes/stock';
import { getChangeTone } from './QuantityChange';

// Fits 9.999.999, which is below the largest quantity that the server takes.
const MAX_COUNT_LENGTH = 9;

function VarianceText({ variance }: { variance: number }): ReactElement {
  const { t } = useTranslation();
  const difference = t(variance < 0 ? 'inventory.stocktake.short' : 'inventory.stocktake.over', {
    quantity: Math.abs(variance),
  });
  return (
    <Text variant="label" tone={getChangeTone(variance)}>
      {' · '}
      {variance === 0 ? t('inventory.stocktake.matches') : difference}
    </Text>
  );
}

interface StocktakeRowProps {
  level: StockLevel;
  /** Null until the product is counted. */
  count: number | null;
  onChange(count: number | null): void;
}

export function StocktakeRow({ level, count, onChange }: StocktakeRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={level.name}
      subtitle={
        <>
          {t('inventory.stocktake.expected', { quantity: level.quantity })}
          {count !== null && <VarianceText variance={count - level.quantity} />}
        </>
      }
      trailing={
        <IntegerInput
          label={t('inventory.stocktake.countOf', { name: level.name })}
          placeholder={t('inventory.stocktake.countPlaceholder')}
          maxLength={MAX_COUNT_LENGTH}
          value={count}
          onChange={onChange}
          className="w-24"
          style={{ textAlign: 'right' }}
        />
      }
    />
  );
}
