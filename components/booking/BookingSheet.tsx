import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Input } from '@/components/ui/input';
import { SwitchRow } from '@/components/ui/switch-row';
import { LIMITS } from '@/contract/limits';
import type { Appointment } from '@/contract/routes/appointments';
import type { Course } from '@/contract/routes/courses';
import { useCreateAppointment } from '@/hooks/queries/appointments';
import { useCustomerCourses, useMyCourses } from '@/hooks/queries/courses';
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

/** The customer's courses of one service, the first to expire first. Without `customerId`, the user's own. */
function useServiceCourses(serviceId: string, customerId?: string): Course[] {
  const ownCourses = useMyCourses(customerId ? null : {});
  const customerCourses = useCustomerCourses(customerId ? { id: customerId } : null);
  return (ownCourses.data ?? customerCourses.data ?? [])
    .filter((course) => course.serviceId === serviceId)
    .sort((first, second) => first.expiresOn.localeCompare(second.expiresOn));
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
  const [note, setNote] = useState('');
  const [usesCourse, setUsesCourse] = useState(true);
  const [pinnedCourseId, setPinnedCourseId] = useState(initialCourseId);
  const course = useServiceCourses(serviceId, customerId).find(({ id, sessionsLeft }) =>
    pinnedCourseId ? id === pinnedCourseId : sessionsLeft > 0,
  );
  const courseId = usesCourse ? (pinnedCourseId ?? course?.id) : undefined;

  function finishBooking({ id }: Appointment): void {
    showSuccess(t('booking.booked'));
    onClose();
    if (!customerId) navigation.navigate('Appointment', { id });
  }

  function confirmBooking(choice: SlotChoice): void {
    // A retry keeps the course even when its last session is taken, and never becomes a full-price booking.
    if (courseId) setPinnedCourseId(courseId);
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
        course && (
          <SwitchRow
            label={t('courses.useCourse')}
            description={joinDetails(course.name, t('courses.visitsLeft', { count: course.sessionsLeft }))}
            value={usesCourse}
            onChange={setUsesCourse}
          />
        )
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
