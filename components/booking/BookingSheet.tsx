import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseSwitchRow } from '@/components/courses/CourseSwitchRow';
import { Input } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { LIMITS } from '@/contract/limits';
import type { Appointment } from '@/contract/routes/appointments';
import { useCreateAppointment } from '@/hooks/queries/appointments';
import { useServices } from '@/hooks/queries/catalog';
import { useCourseChoice } from '@/hooks/useCourseChoice';
import { joinDetails } from '@/lib/format';
import { showSuccess } from '@/lib/toast';
import { type SlotChoice, SlotSheet, type SlotSheetProps } from './SlotSheet';

interface BookingSheetProps extends Pick<SlotSheetProps, 'initialDate' | 'initialStartAt' | 'onClose'> {
  branchId: string;
  serviceId: string;
  therapistId?: string;
  /** When omitted, a course of this service is used if the customer has one. */
  courseId?: string;
  /** Set when the desk books for a customer. The desk stays where it is; a customer lands on the appointment. */
  customerId?: string;
}

export function BookingSheet({
  branchId,
  serviceId,
  therapistId,
  courseId: initialCourseId,
  customerId,
  onClose,
  ...initialChoice
}: BookingSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createAppointment = useCreateAppointment();
  const service = useServices({}).data?.find(({ id }) => id === serviceId);
  const [note, setNote] = useState('');
  const courseChoice = useCourseChoice({ serviceId, customerId, initialCourseId });
  const { courseId } = courseChoice;

  function finishBooking({ id }: Appointment): void {
    showSuccess(t('booking.booked'));
    onClose();
    if (!customerId) navigation.navigate('Appointment', { id });
  }

  function confirmBooking(choice: SlotChoice): void {
    courseChoice.pinCourse();
    createAppointment.mutate(
      { serviceId, customerId, courseId, note, ...choice },
      { onSuccess: finishBooking },
    );
  }

  return (
    <SlotSheet
      {...initialChoice}
      availability={{ branchId, serviceId, therapistId, courseId, booker: customerId ? 'desk' : 'customer' }}
      showsBranch={Boolean(initialCourseId) && !customerId}
      header={
        <>
          {service && (
            <Text tone="secondary">
              {joinDetails(service.name, t('common.minutes', { count: service.durationMin }))}
            </Text>
          )}
          <CourseSwitchRow choice={courseChoice} />
        </>
      }
      mutation={createAppointment}
      hasUnsavedChanges={note !== ''}
      onConfirm={confirmBooking}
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
