import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/fields';
import type { FieldProps } from '@/components/ui/form-field';
import { ACCESS, type Actor } from '@/contract/access';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';

/** Chooses among the user's branches. Someone with only one is not asked. */
export function DeskBranchField<Values extends FieldValues, Output>({
  actors = ACCESS.desk,
  ...props
}: Pick<FieldProps<Values, Output>, 'control' | 'name'> & {
  actors?: readonly Actor[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { branches } = useSelectedBranch(actors);
  if (branches.length < 2) return null;
  return (
    <SelectField
      {...props}
      label={t('common.branch.label')}
      options={branches.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}
