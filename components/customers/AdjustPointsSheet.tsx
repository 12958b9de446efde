import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField, TextField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { ACCESS } from '@/contract/access';
import { routes } from '@/contract/routes';
import { useAdjustPoints } from '@/hooks/queries/points';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import { DeskBranchField } from './DeskBranchField';

const DIRECTIONS = ['add', 'subtract'] as const;

export function AdjustPointsSheet({
  customerId,
  onClose,
}: {
  customerId: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { branch } = useSelectedBranch();
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>('add');
  const form = useSchemaForm(routes.adjustPoints.input, { id: customerId, branchId: branch?.id, note: '' });
  const adjustPoints = useAdjustPoints();

  return (
    <FormSheet
      title={t('customers.adjustPoints')}
      form={form}
      mutation={adjustPoints}
      onSubmit={(input) =>
        adjustPoints.mutate({ ...input, delta: direction === 'add' ? input.delta : -input.delta })
      }
      onClose={onClose}
    >
      <SegmentedTabs
        options={DIRECTIONS.map((value) => ({ value, label: t(`customers.directions.${value}`) }))}
        value={direction}
        onChange={setDirection}
      />
      <NumberField control={form.control} name="delta" kind="integer" label={t('customers.pointCount')} />
      <TextField
        control={form.control}
        name="note"
        label={t('common.reason')}
        hint={t('customers.reasonHint')}
      />
      <DeskBranchField control={form.control} name="branchId" actors={ACCESS.manager} />
    </FormSheet>
  );
}
