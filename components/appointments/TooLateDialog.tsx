import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { dialPhone } from '@/lib/dial-phone';

/** The 2-hour refusal, with the way forward. */
export function TooLateDialog({
  branchPhone,
  onClose,
}: {
  branchPhone: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('booking.tooLateTitle')}
      description={t('errors.too_late_to_change')}
      variant="primary"
      confirmLabel={branchPhone ? t('booking.callNumber', { phone: branchPhone }) : t('common.done')}
      onConfirm={branchPhone ? () => dialPhone(branchPhone) : onClose}
      onClose={onClose}
    />
  );
}
