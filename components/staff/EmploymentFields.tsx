import type { ReactElement, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '@/components/ui/chip-field';
import { DateField, NumberField, SelectField, TextField } from '@/components/ui/fields';
import { Section } from '@/components/ui/section';
import { JOBS } from '@/contract/access';
import type { Employment } from '@/contract/routes/employees';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';

/** The fields that hiring and editing share. It needs a `FormProvider` above it. */
export function EmploymentFields({ afterSalary }: { afterSalary?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Employment>();
  const { branches } = useSelectedBranch();
  return (
    <>
      <ChipField
        control={control}
        name="job"
        label={t('staff.fields.job')}
        hint={t('staff.fields.jobHint')}
        options={JOBS.map((job) => ({ value: job, label: t(`common.jobs.${job}`) }))}
      />
      <TextField
        control={control}
        name="title"
        label={t('staff.fields.title')}
        inputProps={{ placeholder: t('staff.fields.titleExample') }}
      />
      <SelectField
        control={control}
        name="branchId"
        label={t('common.branch.label')}
        options={branches.map(({ id, name, city }) => ({ value: id, label: name, description: city }))}
      />
      <DateField control={control} name="hireDate" label={t('staff.fields.hireDate')} />
      <Section title={t('staff.payAndLeave')}>
        <NumberField
          control={control}
          name="baseSalaryVnd"
          kind="money"
          label={t('staff.fields.baseSalary')}
          hint={t('staff.fields.baseSalaryHint')}
        />
        {afterSalary}
        <NumberField
          control={control}
          name="serviceCommissionPct"
          kind="percent"
          label={t('staff.fields.serviceCommission')}
        />
        <NumberField
          control={control}
          name="productCommissionPct"
          kind="percent"
          label={t('staff.fields.productCommission')}
        />
        <NumberField
          control={control}
          name="annualLeaveDays"
          kind="decimal"
          label={t('staff.fields.annualLeaveDays')}
        />
      </Section>
    </>
  );
}
