import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField, SelectField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { Text } from '@/components/ui/text';
import { routes } from '@/contract/routes';
import type { Payroll } from '@/contract/routes/payroll';
import { PAYSLIP_LINE_KINDS } from '@/contract/rules/payroll';
import { useCreatePayslip } from '@/hooks/queries/payslips';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatPersonName } from '@/lib/format';

interface ManualPayslipSheetProps {
  month: string;
  employees: Payroll['employeesWithoutPayslip'];
  onClose(): void;
}

export function ManualPayslipSheet({ month, employees, onClose }: ManualPayslipSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(routes.createPayslip.input, {
    month,
    employeeId: '',
    baseVnd: null,
    commissionVnd: null,
    allowanceVnd: null,
    deductionVnd: null,
  });
  const createPayslip = useCreatePayslip();
  return (
    <FormSheet
      title={t('payroll.enterManually')}
      form={form}
      mutation={createPayslip}
      onSubmit={createPayslip.mutate}
      onClose={onClose}
    >
      <Text variant="caption">{t('payroll.manualHint')}</Text>
      <SelectField
        control={form.control}
        name="employeeId"
        label={t('common.roles.employee')}
        options={employees.map(({ id, name }) => ({ value: id, label: formatPersonName(name) }))}
      />
      {PAYSLIP_LINE_KINDS.map((kind) => (
        <NumberField
          key={kind}
          control={form.control}
          name={`${kind}Vnd`}
          kind="money"
          label={t(`payroll.kinds.${kind}`)}
          isOptional={kind !== 'base'}
        />
      ))}
    </FormSheet>
  );
}
