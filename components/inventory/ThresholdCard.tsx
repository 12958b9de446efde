import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { NumberField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { ListRow } from '@/components/ui/list-row';
import { routes } from '@/contract/routes';
import type { StockLevel } from '@/contract/routes/stock';
import { useUpdateStockLevel } from '@/hooks/queries/stock';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSchemaForm } from '@/hooks/useSchemaForm';

function ThresholdSheet({ level, onClose }: { level: StockLevel; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { branchId, productId, lowThreshold } = level;
  const form = useSchemaForm(routes.updateStockLevel.input, { branchId, productId, lowThreshold });
  const updateStockLevel = useUpdateStockLevel();
  return (
    <FormSheet
      title={t('inventory.threshold.title')}
      form={form}
      mutation={updateStockLevel}
      onSubmit={updateStockLevel.mutate}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="lowThreshold"
        kind="integer"
        label={t('inventory.quantity')}
        hint={t('inventory.threshold.hint')}
      />
    </FormSheet>
  );
}

export function ThresholdCard({ level }: { level: StockLevel }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <RowGroup>
        <ListRow
          icon={BellRing}
          title={t('inventory.threshold.title')}
          subtitle={t('inventory.threshold.value', { quantity: level.lowThreshold })}
          onPress={sheet.open}
        />
      </RowGroup>
      {sheet.isOpen && <ThresholdSheet level={level} onClose={sheet.close} />}
    </>
  );
}
