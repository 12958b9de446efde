import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BranchField } from '@/components/branches/BranchField';
import { TextField } from '@/components/ui/fields';
import { FormScreen } from '@/components/ui/form';
import { FormField } from '@/components/ui/form-field';
import { OptionCard } from '@/components/ui/select';
import type { Role } from '@/contract/access';
import { routes } from '@/contract/routes';
import { useGrantRole } from '@/hooks/queries/roles';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const GRANTABLE_ROLES = ['partner', 'investor', 'admin'] as const;

export function GrantRoleScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(routes.createRoleAssignment.input, { phone: '', name: '', role: 'partner' });
  const { control } = form;
  const selectedRole = useWatch({ control, name: 'role' });
  const grantRole = useGrantRole();

  function selectRole(role: Role): void {
    form.setValue('role', role, { shouldDirty: true });
    // An admin has no branch, and the hidden field would otherwise fail validation.
    if (role === 'admin') form.unregister('branchId');
  }
  return (
    <FormScreen
      title={t('headOffice.roles.grant')}
      form={form}
      mutation={grantRole}
      onSubmit={grantRole.mutate}
      successMessage={t('headOffice.roles.granted')}
    >
      <TextField control={control} name="phone" label={t('account.signIn.phone')} isPhone />
      <TextField
        control={control}
        name="name"
        label={t('account.name')}
        hint={t('headOffice.roles.nameHint')}
        inputProps={{ autoCapitalize: 'words' }}
      />
      <FormField
        control={control}
        name="role"
        label={t('headOffice.roles.role')}
        hint={t('headOffice.roles.employeeHint')}
      >
        {() =>
          GRANTABLE_ROLES.map((role) => (
            <OptionCard
              key={role}
              label={t(`common.roles.${role}`)}
              description={t(`headOffice.roles.descriptions.${role}`)}
              isSelected={role === selectedRole}
              onPress={() => selectRole(role)}
            />
          ))
        }
      </FormField>
      {selectedRole !== 'admin' && <BranchField control={control} name="branchId" allowsAll />}
    </FormScreen>
  );
}
