import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { NumberField, SelectField, TextField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { routes } from '@/contract/routes';
import { PAYSLIP_LINE_KINDS, type PayslipLineKind } from '@/contract/rules/payroll';
import { useAddPayslipLine } from '@/hooks/queries/payslips';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const LINE_PRESETS = [
  { name: 'overtime', kind: 'allowance' },
  { name: 'meals', kind: 'allowance' },
  { name: 'bonus', kind: 'allowance' },
  { name: 'insurance', kind: 'deduction' },
  { name: 'incomeTax', kind: 'deduction' },
  { name: 'advance', kind: 'deduction' },
] as const;

export function AddPayslipLineSheet({
  payslipId,
  onClose,
}: {
  payslipId: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(routes.addPayslipLine.input, { id: payslipId, kind: 'allowance', label: '' });
  const addLine = useAddPayslipLine();
  const currentLabel = useWatch({ control: form.control, name: 'label' });

  function applyPreset(kind: PayslipLineKind, label: string): void {
    form.setValue('kind', kind);
    form.setValue('label', label, { shouldValidate: true });
  }
  return (
    <FormSheet
      title={t('payroll.addLine')}
      form={form}
      mutation={addLine}
      onSubmit={addLine.mutate}
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-2">
        {LINE_PRESETS.map(({ name, kind }) => {
          const label = t(`payroll.linePresets.${name}`);
          return (
            <Chip
              key={name}
              label={label}
              isSelected={label === currentLabel}
              onPress={() => applyPreset(kind, label)}
            />
          );
        })}
      </View>
      <TextField control={form.control} name="label" label={t('payroll.lineLabel')} />
      <SelectField
        control={form.control}
        name="kind"
        label={t('payroll.lineKind')}
        options={PAYSLIP_LINE_KINDS.map((kind) => ({ value: kind, label: t(`payroll.kinds.${kind}`) }))}
      />
      <NumberField control={form.control} name="amountVnd" kind="money" label={t('payroll.amount')} />
    </FormSheet>
  );
}
