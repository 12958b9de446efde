import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/fields';
import type { FieldProps } from '@/components/ui/form-field';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';

interface BranchFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output>,
  'label'
> {
  /** Also offers the whole chain, as the value null. */
  allowsAll?: boolean;
}

/** Holds the id of one of the branches that the user manages. */
export function BranchField<Values extends FieldValues, Output>({
  allowsAll,
  ...props
}: BranchFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const options = useSelectedBranch().branches.map(({ id, name, city }) => ({
    value: id,
    label: name,
    description: city,
  }));
  const allOption = { value: null, label: t('headOffice.allBranches') };
  return (
    <SelectField
      {...props}
      label={t('common.branch.label')}
      options={allowsAll ? [allOption, ...options] : options}
    />
  );
}
