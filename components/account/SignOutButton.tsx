import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { signOut } from '@/hooks/queries/auth';
import { useDisclosure } from '@/hooks/useDisclosure';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  return (
    <>
      <Button variant="danger" icon={LogOut} label={t('account.signOut')} onPress={dialog.open} />
      {dialog.isOpen && (
        <ConfirmDialog
          title={t('account.signOutTitle')}
          description={t('account.signOutDescription')}
          confirmLabel={t('account.signOut')}
          onConfirm={signOut}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
