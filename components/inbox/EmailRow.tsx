import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { useRemoveEmail } from '@/hooks/queries/notifications';
import { useDisclosure } from '@/hooks/useDisclosure';

export function EmailRow({ email }: { email: string | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removeDialog = useDisclosure();
  const removeEmail = useRemoveEmail();
  const openAddressForm = (): void => navigation.navigate('EmailAddress');

  if (!email)
    return (
      <ListRow title={t('inbox.email.add')} subtitle={t('inbox.email.purpose')} onPress={openAddressForm} />
    );
  return (
    <>
      <ListRow title={t('inbox.email.title')} subtitle={email} />
      <View className="flex-row gap-3 pb-3">
        <Button
          variant="outline"
          label={t('inbox.email.change')}
          onPress={openAddressForm}
          className="grow"
        />
        <Button
          variant="danger"
          label={t('inbox.email.remove')}
          onPress={removeDialog.open}
          className="grow"
        />
      </View>
      {removeDialog.isOpen && (
        <ConfirmDialog
          title={t('inbox.email.removeTitle')}
          description={t('inbox.email.removeDescription', { email })}
          confirmLabel={t('inbox.email.remove')}
          mutation={removeEmail}
          onConfirm={() => removeEmail.mutate({}, { onSuccess: removeDialog.close })}
          onClose={removeDialog.close}
        />
      )}
    </>
  );
}
