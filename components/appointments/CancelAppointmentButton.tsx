import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import type { Appointment } from '@/contract/routes/appointments';
import { checkAppointmentTransition } from '@/contract/rules/appointment-status';
import { useSetAppointmentStatus } from '@/hooks/queries/appointments';
import { useAppointmentActors } from '@/hooks/useAppointmentActors';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNow } from '@/hooks/useNow';
import { showSuccess } from '@/lib/toast';
import { TooLateDialog } from './TooLateDialog';

function CancelDialog({
  id,
  confirmLabel,
  onClose,
}: {
  id: string;
  confirmLabel: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const setStatus = useSetAppointmentStatus();

  function finishCancelling(): void {
    showSuccess(t('booking.cancelled'));
    onClose();
  }
  return (
    <ConfirmDialog
      title={t('booking.cancelTitle')}
      description={t('booking.cancelDescription')}
      confirmLabel={confirmLabel}
      mutation={setStatus}
      onConfirm={() => setStatus.mutate({ id, status: 'cancelled' }, { onSuccess: finishCancelling })}
      onClose={onClose}
    />
  );
}

/** Cancels, or releases a no-show. Renders nothing when the user can never do so. */
export function CancelAppointmentButton({ appointment }: { appointment: Appointment }): ReactElement | null {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const refusal = checkAppointmentTransition(
    appointment,
    'cancelled',
    useAppointmentActors(appointment),
    useNow(),
  );
  if (refusal && refusal !== 'too_late_to_change') return null;

  const label = t(appointment.status === 'no_show' ? 'booking.actions.release' : 'booking.actions.cancel');
  return (
    <>
      <Button variant="danger" label={label} onPress={dialog.open} />
      {dialog.isOpen && refusal && (
        <TooLateDialog branchPhone={appointment.branchPhone} onClose={dialog.close} />
      )}
      {dialog.isOpen && !refusal && (
        <CancelDialog id={appointment.id} confirmLabel={label} onClose={dialog.close} />
      )}
    </>
  );
}
