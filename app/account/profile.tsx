import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageRow } from '@/components/account/LanguageRow';
import { RoleSwitcherRow } from '@/components/account/RoleSwitcherRow';
import { SignOutButton } from '@/components/account/SignOutButton';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { formatDate } from '@/contract/rules/time';
import { useProfile } from '@/hooks/queries/profile';
import { formatPhone, joinLines } from '@/lib/format';
import { listHomeRoles } from '@/lib/navigation';

const RECORD_LINKS = [
  { screen: 'Appointments', icon: CalendarDays },
  { screen: 'Courses', icon: Layers },
  { screen: 'Orders', icon: Package },
  { screen: 'Receipts', icon: ReceiptText },
  { screen: 'Addresses', icon: MapPin },
] as const;

const SETTING_LINKS = [
  { screen: 'NotificationSettings', icon: Bell },
  { screen: 'Privacy', icon: ShieldCheck },
  { screen: 'DeleteAccount', icon: UserX },
] as const;

type ProfileLink = (typeof RECORD_LINKS | typeof SETTING_LINKS)[number];

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile({});

  function renderLink({ screen, icon }: ProfileLink): ReactElement {
    return (
      <ListRow
        key={screen}
        icon={icon}
        title={t(`account.links.${screen}`)}
        onPress={() => navigation.navigate(screen)}
      />
    );
  }

  return (
    <Screen title={t('common.tabs.Profile')}>
      <QueryView query={profile}>
        {({ name, phone, birthday, avatarUrl, language, roles }) => (
          <>
            <RowGroup>
              <ListRow
                leading={<Avatar name={name} url={avatarUrl} isLarge />}
                title={name}
                subtitle={joinLines(formatPhone(phone), birthday && formatDate(birthday))}
                trailing={
                  <IconButton
                    icon={Pencil}
                    label={t('account.editProfile')}
                    onPress={() => navigation.navigate('EditProfile')}
                    className="bg-page"
                  />
                }
              />
              {roles.length > 1 && <RoleSwitcherRow roles={listHomeRoles(roles)} />}
            </RowGroup>
            <RowGroup>{RECORD_LINKS.map(renderLink)}</RowGroup>
            <RowGroup>
              <LanguageRow language={language} />
              {SETTING_LINKS.map(renderLink)}
            </RowGroup>
          </>
        )}
      </QueryView>
      <SignOutButton />
    </Screen>
  );
}
