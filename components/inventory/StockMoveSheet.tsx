import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField, SelectField, TextField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { Text } from '@/components/ui/text';
import { type RouteInput, routes } from '@/contract/routes';
import type { StockLevel } from '@/contract/routes/stock';
import { useBranches } from '@/hooks/queries/catalog';
import { useCreateStockMove } from '@/hooks/queries/stock';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export type ManualMoveType = RouteInput<'createStockMove'>['type'];

const moveFormSchema = routes.createStockMove.input.refine((move) => move.type !== 'out' || !!move.note, {
  path: ['note'],
  error: 'required',
});

interface StockMoveSheetProps {
  type: ManualMoveType;
  level: StockLevel;
  onClose(): void;
}

export function StockMoveSheet({ type, level, onClose }: StockMoveSheetProps): ReactElement {
  const { t } = useTranslation();
  const { branchId, productId, quantity, available } = level;
  const createStockMove = useCreateStockMove();
  const form = useSchemaForm(moveFormSchema, {
    branchId,
    productId,
    type,
    qty: undefined,
    toBranchId: null,
    unitCostVnd: null,
    note: '',
  });
  const { control } = form;
  const [qty, unitCostVnd] = useWatch({ control, name: ['qty', 'unitCostVnd'] });
  const branchOptions = (useBranches({}).data ?? [])
    .filter((branch) => branch.id !== branchId)
    .map(({ id, name, city }) => ({ value: id, label: name, description: city }));

  return (
    <FormSheet
      title={t(`inventory.actions.${type}`)}
      form={form}
      mutation={createStockMove}
      onSubmit={createStockMove.mutate}
      onClose={onClose}
    >
      <Text tone="secondary">{level.name}</Text>
      {type === 'transfer' && (
        <SelectField
          control={control}
          name="toBranchId"
          label={t('inventory.toBranch')}
          options={branchOptions}
        />
      )}
      <NumberField
        control={control}
        name="qty"
        kind="integer"
        label={t(type === 'stocktake' ? 'inventory.countedQuantity' : 'inventory.quantity')}
        hint={
          type === 'out' || type === 'transfer'
            ? t('inventory.availableHint', { available })
            : t('inventory.onShelfHint', { quantity })
        }
      />
      {type === 'in' && (
        <NumberField
          control={control}
          name="unitCostVnd"
          kind="money"
          label={t('inventory.unitCost')}
          hint={
            qty && unitCostVnd
              ? t('inventory.expenseTotal', { amountVnd: qty * unitCostVnd })
              : t('inventory.expenseHint')
          }
          isOptional
        />
      )}
      {type === 'out' ? (
        <TextField
          control={control}
          name="note"
          label={t('common.reason')}
          hint={t('inventory.reasonHint')}
        />
      ) : (
        <TextField control={control} name="note" label={t('common.note')} isOptional />
      )}
    </FormSheet>
  );
}
