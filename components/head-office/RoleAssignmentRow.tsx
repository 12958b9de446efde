import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { MutationDialog } from '@/components/ui/mutation-dialog';
import type { RoleAssignment } from '@/contract/routes/roles';
import { useRemoveRole } from '@/hooks/queries/roles';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatPhone, joinDetails, joinLines } from '@/lib/format';

export function RoleAssignmentRow({ assignment }: { assignment: RoleAssignment }): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const removeRole = useRemoveRole();
  const { id, name, phone, role, job, branchName } = assignment;
  const roleName = job ? t(`common.jobs.${job}`) : t(`common.roles.${role}`);
  const summary = joinDetails(roleName, branchName ?? t('headOffice.allBranches'));

  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinLines(formatPhone(phone), summary)}
        trailing={
          <IconButton
            icon={UserMinus}
            label={t('headOffice.roles.removeLabel', { role: roleName, name })}
            onPress={dialog.open}
            className="-mr-2"
          />
        }
      />
      {dialog.isOpen && (
        <MutationDialog
          title={t('headOffice.roles.removeTitle')}
          description={
            role === 'employee'
              ? t('headOffice.roles.removeEmployeeDescription', { name })
              : t('headOffice.roles.removeDescription', {
                  name,
                  assignment: summary,
                })
          }
          confirmLabel={t('headOffice.roles.remove')}
          mutation={removeRole}
          input={{ id }}
          successMessage={t('headOffice.roles.removed')}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
