import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { NumberField, TextField } from '@/components/ui/fields';
import { Sheet } from '@/components/ui/sheet';
import { type BillDiscount, billDiscountSchema } from '@/contract/routes/bills';
import { applyPercent } from '@/contract/rules/money';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const SUGGESTED_PERCENTS = [5, 10, 15, 20];

interface DiscountSheetProps {
  subtotalVnd: number;
  discount: BillDiscount | undefined;
  onChange(discount: BillDiscount | undefined): void;
  onClose(): void;
}

export function DiscountSheet({
  subtotalVnd,
  discount,
  onChange,
  onClose,
}: DiscountSheetProps): ReactElement {
  const { t } = useTranslation();
  const schema = billDiscountSchema.extend({
    amountVnd: billDiscountSchema.shape.amountVnd.max(subtotalVnd),
  });
  const { control, formState, handleSubmit } = useSchemaForm(schema, discount ?? { reason: '' });
  const amountField = useController({ control, name: 'amountVnd' }).field;

  function saveDiscount(newDiscount: BillDiscount | undefined): void {
    onChange(newDiscount);
    onClose();
  }
  return (
    <Sheet
      title={t('till.discount.title')}
      hasUnsavedChanges={formState.dirtyFields.reason}
      onClose={onClose}
    >
      <View className="flex-row gap-2">
        {SUGGESTED_PERCENTS.map((percent) => (
          <Chip
            key={percent}
            label={`${percent}%`}
            isSelected={amountField.value === applyPercent(subtotalVnd, percent)}
            onPress={() => amountField.onChange(applyPercent(subtotalVnd, percent))}
            className="flex-1"
          />
        ))}
      </View>
      <NumberField control={control} name="amountVnd" kind="money" label={t('till.amount')} />
      <TextField control={control} name="reason" label={t('common.reason')} hint={t('till.reasonHint')} />
      <Button label={t('till.discount.apply')} onPress={() => void handleSubmit(saveDiscount)()} />
      {discount && (
        <Button variant="danger" label={t('till.discount.remove')} onPress={() => saveDiscount(undefined)} />
      )}
    </Sheet>
  );
}
