import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoleAssignmentRow } from '@/components/head-office/RoleAssignmentRow';
import { FilterChips } from '@/components/ui/filter-chips';
import { SearchInput } from '@/components/ui/input';
import { ListScreen } from '@/components/ui/list-screen';
import { PagedList } from '@/components/ui/paged-list';
import type { Role } from '@/contract/access';
import { useRoleAssignments } from '@/hooks/queries/roles';
import { useSearchText } from '@/hooks/useSearchText';
import type { ScreenProps } from '@/lib/navigation';

const ASSIGNED_ROLES: readonly Role[] = ['partner', 'investor', 'admin', 'employee'];

export function RolesScreen({ navigation }: ScreenProps<'Roles'>): ReactElement {
  const { t } = useTranslation();
  const [role, setRole] = useState<Role>();
  const { q, inputProps } = useSearchText();
  const query = useRoleAssignments({ role, q });

  const header = (
    <>
      <SearchInput label={t('headOffice.roles.search')} {...inputProps} />
      <FilterChips
        options={ASSIGNED_ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        value={role}
        onChange={setRole}
      />
    </>
  );
  return (
    <ListScreen
      title={t('headOffice.roles.title')}
      addLabel={t('headOffice.roles.grant')}
      onAdd={() => navigation.navigate('GrantRole')}
    >
      <PagedList
        query={query}
        header={header}
        renderItem={(assignment) => <RoleAssignmentRow assignment={assignment} />}
        empty={{
          icon: ShieldCheck,
          title: t('headOffice.roles.empty'),
          description: t('headOffice.roles.emptyHint'),
        }}
      />
    </ListScreen>
  );
}
