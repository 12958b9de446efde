import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImageField } from '@/components/media/ImageField';
import { DateField, TextField } from '@/components/ui/fields';
import { FormScreen } from '@/components/ui/form';
import { QueryScreen } from '@/components/ui/query-screen';
import { routes } from '@/contract/routes';
import type { Profile } from '@/contract/routes/profile';
import { useProfile, useUpdateProfile } from '@/hooks/queries/profile';
import { useToday } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';

function ProfileForm({ profile: { name, birthday, avatarUrl } }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const form = useSchemaForm(routes.updateProfile.input, { name, birthday, avatarUrl });
  const updateProfile = useUpdateProfile();

  return (
    <FormScreen
      title={t('account.editProfile')}
      form={form}
      mutation={updateProfile}
      onSubmit={updateProfile.mutate}
    >
      <ImageField
        control={form.control}
        name="avatarUrl"
        label={t('news.photo.avatar')}
        avatarName={name}
        isOptional
      />
      <TextField
        control={form.control}
        name="name"
        label={t('account.name')}
        inputProps={{ autoCapitalize: 'words' }}
      />
      <DateField
        control={form.control}
        name="birthday"
        label={t('account.birthday')}
        maxDate={today}
        isOptional
      />
    </FormScreen>
  );
}

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('account.editProfile')} query={useProfile({})}>
      {(profile) => <ProfileForm profile={profile} />}
    </QueryScreen>
  );
}
