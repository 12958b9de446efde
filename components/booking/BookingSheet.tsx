import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Input } from '@/components/ui/input';
import { LIMITS } from '@/contract/limits';
import type { Appointment } from '@/contract/routes/appointments';
import { useCreateAppointment } from '@/hooks/queries/appointments';
import { showSuccess } from '@/lib/toast';
import { SlotSheet, type SlotSheetProps } from './SlotSheet';

interface BookingSheetProps extends Pick<SlotSheetProps, 'initialDate' | 'initialStartAt' | 'onClose'> {
  branchId: string;
  serviceId: string;
  therapistId?: string;
  /** Set when the desk books for a customer. The desk stays where it is; a customer lands on the appointment. */
  customerId?: string;
}

export function BookingSheet({
  branchId,
  serviceId,
  therapistId,
  customerId,
  onClose,
  ...initialChoice
}: BookingSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createAppointment = useCreateAppointment();
  const [note, setNote] = useState('');

  function finishBooking({ id }: Appointment): void {
    showSuccess(t('booking.booked'));
    onClose();
    if (!customerId) navigation.navigate('Appointment', { id });
  }

  return (
    <SlotSheet
      {...initialChoice}
      availability={{ branchId, serviceId, therapistId, booker: customerId ? 'desk' : 'customer' }}
      mutation={createAppointment}
      hasUnsavedChanges={note !== ''}
      onConfirm={(choice) =>
        createAppointment.mutate(
          { branchId, serviceId, customerId, note, ...choice },
          { onSuccess: finishBooking },
        )
      }
      onClose={onClose}
    >
      <Input
        label={t('common.note')}
        placeholder={t('common.optional', { label: t('common.note') })}
        value={note}
        onChangeText={setNote}
        maxLength={LIMITS.noteLength}
        multiline
      />
    </SlotSheet>
  );
}
