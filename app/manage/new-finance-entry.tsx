import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchField } from '@/components/branches/BranchField';
import { ChipField } from '@/components/ui/chip-field';
import { DateField, NumberField, SelectField, TextField } from '@/components/ui/fields';
import { FormScreen } from '@/components/ui/form';
import { QueryScreen } from '@/components/ui/query-screen';
import { routes } from '@/contract/routes';
import { FINANCE_KINDS, MANUAL_CATEGORIES } from '@/contract/routes/finance';
import { useCreateFinanceEntry } from '@/hooks/queries/finance';
import { useToday } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';

function FinanceEntryForm(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { branches, branch, branchFilter } = useSelectedBranch();
  const form = useSchemaForm(routes.createFinanceEntry.input, {
    branchId: branches.length === 1 ? branch?.id : branchFilter,
    kind: 'expense',
    date: today,
    note: '',
  });
  const { control } = form;
  const createEntry = useCreateFinanceEntry();

  const kindOptions = FINANCE_KINDS.map((value) => ({ value, label: t(`finance.kinds.${value}`) }));
  const categoryOptions = MANUAL_CATEGORIES.map((value) => ({
    value,
    label: t(`finance.categories.${value}`),
  }));
  return (
    <FormScreen
      title={t('finance.entries.add')}
      form={form}
      mutation={createEntry}
      onSubmit={createEntry.mutate}
      successMessage={t('finance.entries.added')}
    >
      <ChipField control={control} name="kind" label={t('finance.entries.kind')} options={kindOptions} />
      <NumberField control={control} name="amountVnd" kind="money" label={t('finance.entries.amount')} />
      <SelectField
        control={control}
        name="category"
        label={t('finance.entries.category')}
        hint={t('finance.entries.categoryHint')}
        options={categoryOptions}
      />
      <DateField control={control} name="date" label={t('finance.entries.date')} maxDate={today} />
      {branches.length !== 1 && <BranchField control={control} name="branchId" />}
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        inputProps={{ multiline: true }}
        isOptional
      />
    </FormScreen>
  );
}

export function NewFinanceEntryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('finance.entries.add')} query={useSelectedBranch().query}>
      {() => <FinanceEntryForm />}
    </QueryScreen>
  );
}
