import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmploymentFields } from '@/components/staff/EmploymentFields';
import { TextField } from '@/components/ui/fields';
import { FormScreen } from '@/components/ui/form';
import { QueryScreen } from '@/components/ui/query-screen';
import { type RouteInput, routes } from '@/contract/routes';
import { DEFAULT_ANNUAL_LEAVE_DAYS, type Employee } from '@/contract/routes/employees';
import { useCreateEmployee, useEmployee } from '@/hooks/queries/employees';
import { useToday } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import { formatPhone } from '@/lib/format';
import type { ScreenProps } from '@/lib/navigation';

type HireValues = Partial<RouteInput<'createEmployee'>>;

const DEFAULT_VALUES: HireValues = {
  phone: '',
  name: '',
  job: 'therapist',
  title: '',
  baseSalaryVnd: undefined,
  serviceCommissionPct: 0,
  productCommissionPct: 0,
  annualLeaveDays: DEFAULT_ANNUAL_LEAVE_DAYS,
};

function HireForm({ title, initialValues }: { title: string; initialValues: HireValues }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(routes.createEmployee.input, {
    ...DEFAULT_VALUES,
    ...initialValues,
  });
  const createEmployee = useCreateEmployee();
  return (
    <FormScreen
      title={title}
      form={form}
      mutation={createEmployee}
      onSubmit={createEmployee.mutate}
      successMessage={t('staff.added')}
    >
      <TextField
        control={form.control}
        name="phone"
        isPhone
        label={t('staff.fields.phone')}
        hint={t('staff.fields.phoneHint')}
      />
      <TextField
        control={form.control}
        name="name"
        label={t('staff.fields.name')}
        inputProps={{ autoCapitalize: 'words' }}
      />
      <FormProvider {...form}>
        <EmploymentFields />
      </FormProvider>
    </FormScreen>
  );
}

export function NewEmployeeScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { query, branches, branchFilter } = useSelectedBranch();
  const branchId = branches.length === 1 ? branches[0]?.id : branchFilter;
  return (
    <QueryScreen title={t('staff.add')} query={query}>
      {() => <HireForm title={t('staff.add')} initialValues={{ branchId, hireDate: today }} />}
    </QueryScreen>
  );
}

/** Rehiring on the day that an employment ended undoes the ending, so it keeps the first `hireDate`. */
function getRehireValues(employee: Employee, today: string): HireValues {
  const hireDate = employee.endDate === today ? employee.hireDate : today;
  return { ...employee, phone: formatPhone(employee.phone ?? ''), hireDate };
}

export function RehireEmployeeScreen({ route }: ScreenProps<'RehireEmployee'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <QueryScreen title={t('staff.rehire')} query={useEmployee({ id: route.params.id })}>
      {(employee) => <HireForm title={t('staff.rehire')} initialValues={getRehireValues(employee, today)} />}
    </QueryScreen>
  );
}
