import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SlotSheet } from '@/components/booking/SlotSheet';
import { Button } from '@/components/ui/button';
import type { Appointment } from '@/contract/routes/appointments';
import { checkReschedule } from '@/contract/rules/appointment-status';
import type { Booker } from '@/contract/rules/booking-window';
import { toLocalDate } from '@/contract/rules/time';
import { useRescheduleAppointment } from '@/hooks/queries/appointments';
import { useAppointmentActors } from '@/hooks/useAppointmentActors';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNow } from '@/hooks/useNow';
import { showSuccess } from '@/lib/toast';
import { TooLateDialog } from './TooLateDialog';

function RescheduleSheet({
  appointment,
  booker,
  onClose,
}: {
  appointment: Appointment;
  booker: Booker;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const reschedule = useRescheduleAppointment();
  const { id, branchId, serviceId, startAt } = appointment;
  const therapistId = appointment.anyTherapist ? undefined : appointment.therapistId;

  function finishMove(): void {
    showSuccess(t('booking.moved'));
    onClose();
  }
  return (
    <SlotSheet
      availability={{ branchId, serviceId, therapistId, booker, appointmentId: id }}
      initialDate={toLocalDate(startAt)}
      // The desk often keeps the time and changes only the therapist.
      initialStartAt={booker === 'desk' ? startAt : undefined}
      mutation={reschedule}
      onConfirm={(choice) =>
        reschedule.mutate(
          { id, startAt: choice.startAt, therapistId: choice.therapistId },
          { onSuccess: finishMove },
        )
      }
      onClose={onClose}
    />
  );
}

/** Renders nothing when the user can never move this appointment. */
export function RescheduleButton({
  appointment,
  className,
}: {
  appointment: Appointment;
  className?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const actors = useAppointmentActors(appointment);
  const booker = actors.includes('desk') ? 'desk' : 'customer';
  const refusal = checkReschedule(appointment, booker, useNow());
  if (!actors.includes(booker) || refusal === 'invalid_transition') return null;

  return (
    <>
      <Button
        variant="outline"
        label={t('booking.actions.reschedule')}
        onPress={sheet.open}
        className={className}
      />
      {sheet.isOpen && refusal && (
        <TooLateDialog branchPhone={appointment.branchPhone} onClose={sheet.close} />
      )}
      {sheet.isOpen && !refusal && (
        <RescheduleSheet appointment={appointment} booker={booker} onClose={sheet.close} />
      )}
    </>
  );
}
