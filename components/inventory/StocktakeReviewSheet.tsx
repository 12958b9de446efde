import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { TextField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { ListRow, ValueRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { routes } from '@/contract/routes';
import type { StockLevel } from '@/contract/routes/stock';
import { sumBy } from '@/contract/rules/money';
import { calculateShortfall } from '@/contract/rules/stock';
import type { useCreateStocktake } from '@/hooks/queries/stock';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatSignedVnd } from '@/lib/format';
import { getChangeTone, QuantityChange } from './QuantityChange';

const noteFormSchema = routes.createStocktake.input.pick({ note: true });

interface StocktakeReviewSheetProps {
  branchId: string;
  countedLevels: (StockLevel & { count: number })[];
  mutation: ReturnType<typeof useCreateStocktake>;
  onClose(): void;
}

export function StocktakeReviewSheet({
  branchId,
  countedLevels,
  mutation,
  onClose,
}: StocktakeReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(noteFormSchema, { note: '' });
  const lines = countedLevels.map(({ productId, count }) => ({ productId, qty: count }));
  const differingLevels = countedLevels.filter(({ count, quantity }) => count !== quantity);
  const varianceVnd = sumBy(
    differingLevels,
    ({ count, quantity, priceVnd }) => (count - quantity) * priceVnd,
  );
  const shortfall = sumBy(countedLevels, ({ count, reserved }) =>
    calculateShortfall({ quantity: count, reserved }),
  );

  return (
    <FormSheet
      title={t('inventory.stocktake.variance')}
      submitLabel={t('inventory.stocktake.save')}
      successMessage={t('inventory.stocktake.saved')}
      form={form}
      mutation={mutation}
      onSubmit={({ note }) => mutation.mutate({ branchId, lines, note })}
      onClose={onClose}
    >
      {differingLevels.length === 0 ? (
        <Notice tone="positive" icon={CircleCheck} message={t('inventory.stocktake.noVariance')} />
      ) : (
        <RowGroup className="bg-page">
          {differingLevels.map(({ productId, name, quantity, count }) => (
            <ListRow
              key={productId}
              title={name}
              subtitle={t('inventory.stocktake.comparison', { expected: quantity, counted: count })}
              trailing={<QuantityChange delta={count - quantity} />}
            />
          ))}
          <ValueRow
            label={t('inventory.stocktake.varianceValue')}
            value={formatSignedVnd(varianceVnd)}
            tone={getChangeTone(varianceVnd)}
          />
        </RowGroup>
      )}
      {shortfall > 0 && <Notice message={t('inventory.shortfall', { quantity: shortfall })} />}
      <TextField control={form.control} name="note" label={t('common.note')} isOptional />
    </FormSheet>
  );
}
