import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { InboxButton } from '@/components/inbox/InboxButton';
import { Avatar } from '@/components/ui/avatar';
import { Screen, type ScreenProps } from '@/components/ui/screen';
import { useProfile } from '@/hooks/queries/profile';

function AccountButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile({}).data;
  return (
    <Pressable
      role="button"
      aria-label={t('common.tabs.Profile')}
      onPress={() => navigation.navigate('Account')}
      className="active:opacity-70"
    >
      <Avatar name={profile?.name ?? ''} url={profile?.avatarUrl} />
    </Pressable>
  );
}

/** A role's top-level screen, with the inbox bell. Owners have no Profile tab, so they pass `hasAvatar`. */
export function TabScreen({
  hasAvatar,
  actions,
  ...props
}: ScreenProps & { hasAvatar?: boolean }): ReactElement {
  return (
    <Screen
      {...props}
      hasBackButton={false}
      actions={
        <>
          {actions}
          <InboxButton />
          {hasAvatar && <AccountButton />}
        </>
      }
    />
  );
}
