import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmploymentFields } from '@/components/staff/EmploymentFields';
import { FormScreen } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-screen';
import { type Employee, employmentSchema } from '@/contract/routes/employees';
import { useEmployee, useUpdateEmployee } from '@/hooks/queries/employees';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/lib/navigation';

function EmploymentForm({ employee }: { employee: Employee }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(employmentSchema, employee);
  const updateEmployee = useUpdateEmployee();
  const [job, branchId] = useWatch({ control: form.control, name: ['job', 'branchId'] });
  const causesHandover =
    employee.job === 'therapist' && (job !== 'therapist' || branchId !== employee.branchId);
  return (
    <FormScreen
      title={employee.name}
      form={form}
      mutation={updateEmployee}
      onSubmit={(employment) => updateEmployee.mutate({ id: employee.id, ...employment })}
    >
      {causesHandover && <Notice message={t('rota.handoverWarning')} />}
      <FormProvider {...form}>
        <EmploymentFields />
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
