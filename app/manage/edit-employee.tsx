import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmploymentFields } from '@/components/staff/EmploymentFields';
import { DateField } from '@/components/ui/fields';
import { FormScreen } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-screen';
import { type Employee, employmentChangeSchema } from '@/contract/routes/employees';
import { getDefaultEffectiveDate } from '@/contract/rules/employment';
import { toLocalDate } from '@/contract/rules/time';
import { useEmployee, useUpdateEmployee } from '@/hooks/queries/employees';
import { useNow } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/lib/navigation';

function EmploymentForm({ employee }: { employee: Employee }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const form = useSchemaForm(employmentChangeSchema, {
    ...employee,
    effectiveDate: getDefaultEffectiveDate(employee, now),
  });
  const updateEmployee = useUpdateEmployee();
  const [job, branchId, baseSalaryVnd] = useWatch({
    control: form.control,
    name: ['job', 'branchId', 'baseSalaryVnd'],
  });
  const changesPay = baseSalaryVnd !== employee.baseSalaryVnd || branchId !== employee.branchId;
  const causesHandover =
    employee.job === 'therapist' && (job !== 'therapist' || branchId !== employee.branchId);
  const effectiveDateField = (
    <DateField
      control={form.control}
      name="effectiveDate"
      label={t('staff.fields.effectiveDate')}
      hint={t('staff.fields.effectiveDateHint')}
      maxDate={toLocalDate(now)}
    />
  );
  return (
    <FormScreen
      title={employee.name}
      form={form}
      mutation={updateEmployee}
      onSubmit={(employment) => updateEmployee.mutate({ id: employee.id, ...employment })}
    >
      {causesHandover && <Notice message={t('rota.handoverWarning')} />}
      <FormProvider {...form}>
        <EmploymentFields afterSalary={changesPay && effectiveDateField} />
      </FormProvider>
    </FormScreen>
  );
}

export function EditEmployeeScreen({ route }: ScreenProps<'EditEmployee'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('common.roles.employee')} query={useEmployee({ id: route.params.id })}>
      {(employee) => <EmploymentForm employee={employee} />}
    </QueryScreen>
  );
}
