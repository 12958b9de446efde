import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeField } from '@/components/ui/date-range-field';
import { SelectField, TextField } from '@/components/ui/fields';
import { FormScreen } from '@/components/ui/form';
import { ACCESS } from '@/contract/access';
import { routes } from '@/contract/routes';
import { useCreateClosure } from '@/hooks/queries/rota';
import { useAccess } from '@/hooks/useAccess';
import { useToday } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import type { ScreenProps } from '@/lib/navigation';

export function NewClosureScreen({ route }: ScreenProps<'NewClosure'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isAdmin = useAccess().hasAccess(ACCESS.admin);
  const { branchId } = route.params;
  const form = useSchemaForm(routes.createClosure.input, { branchId, name: '', startDate: '', endDate: '' });
  const createClosure = useCreateClosure();

  const branchOptions = useSelectedBranch().branches.map(({ id, name }) => ({ value: id, label: name }));
  const chainOption = { value: null, label: t('rota.closures.wholeChain') };
  return (
    <FormScreen
      title={t('rota.closures.add')}
      form={form}
      mutation={createClosure}
      onSubmit={createClosure.mutate}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('common.reason')}
        inputProps={{ placeholder: t('rota.closures.nameExample') }}
      />
      <SelectField
        control={form.control}
        name="branchId"
        label={t('common.branch.label')}
        options={isAdmin ? [chainOption, ...branchOptions] : branchOptions}
      />
      <DateRangeField
        control={form.control}
        startName="startDate"
        endName="endDate"
        label={t('leave.form.dates')}
        hint={t('rota.closures.warning')}
        minDate={today}
      />
    </FormScreen>
  );
}
