import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-screen';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import type { RouteOutput } from '@/contract/routes';
import { useDeleteAccount, useDeletionPreview } from '@/hooks/queries/account-deletion';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSessionStore } from '@/stores/useSessionStore';

const LOSSES = [
  'pointsBalance',
  'courseVisitCount',
  'appointmentCount',
  'orderCount',
  'shippedOrderCount',
] as const;

function DeletionSummary({ preview }: { preview: RouteOutput<'getDeletionPreview'> }): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const deleteAccount = useDeleteAccount();
  const endSession = useSessionStore((state) => state.endSession);
  const title = t('account.links.DeleteAccount');
  const losses = LOSSES.filter((loss) => preview[loss] > 0).map((loss) =>
    t(`privacy.losses.${loss}`, { count: preview[loss] }),
  );

  return (
    <Screen
      title={title}
      footer={
        <WriteButton
          variant="destructive"
          label={title}
          isDisabled={preview.hasStaffRole}
          onPress={dialog.open}
        />
      }
    >
      {preview.hasStaffRole && <Notice tone="negative" message={t('errors.has_staff_role')} />}
      <Card>
        <Text tone="secondary">{t('privacy.deletion.erased')}</Text>
        <Text tone="secondary">{t('privacy.deletion.kept')}</Text>
      </Card>
      {losses.map((loss) => (
        <Notice key={loss} message={loss} />
      ))}
      {dialog.isOpen && (
        <ConfirmDialog
          title={t('privacy.deletion.question')}
          description={[...losses, t('privacy.deletion.irreversible')].join('\n')}
          confirmLabel={t('privacy.deletion.confirm')}
          mutation={deleteAccount}
          onConfirm={() => deleteAccount.mutate({}, { onSuccess: endSession })}
          onClose={dialog.close}
        />
      )}
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('account.links.DeleteAccount')} query={useDeletionPreview({})}>
      {(preview) => <DeletionSummary preview={preview} />}
    </QueryScreen>
  );
}
