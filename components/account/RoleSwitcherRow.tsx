import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/select';
import type { Role } from '@/contract/access';
import { useDisclosure } from '@/hooks/useDisclosure';
import { HOME_SCREENS } from '@/lib/navigation';
import { useSessionStore } from '@/stores/useSessionStore';

export function RoleSwitcherRow({ roles }: { roles: Role[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const activeRole = useSessionStore((state) => state.activeRole);
  return (
    <>
      <ListRow
        icon={Repeat}
        title={t('account.switchRole')}
        subtitle={t(`common.roles.${activeRole}`)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          label={t('account.switchRole')}
          options={roles.map((role) => ({ value: role, label: t(`common.roles.${role}`) }))}
          value={activeRole}
          onChange={(role) => navigation.reset({ index: 0, routes: [{ name: HOME_SCREENS[role] }] })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
