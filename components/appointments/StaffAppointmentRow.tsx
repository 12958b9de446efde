import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getShortName } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import type { Appointment } from '@/contract/routes/appointments';
import { isAwaitingService } from '@/contract/rules/appointment-status';
import { toLocalDate, toLocalTime } from '@/contract/rules/time';
import { formatPersonName, formatShortDate, joinDetails, joinLines } from '@/lib/format';
import { useSessionStore } from '@/stores/useSessionStore';
import { AppointmentStatusPill } from './AppointmentStatusPill';

export interface StaffAppointmentProps {
  appointment: Appointment;
  showsDate?: boolean;
  showsBranch?: boolean;
}

/** An appointment as staff see it. It opens the detail. */
export function StaffAppointmentRow({
  appointment,
  showsDate,
  showsBranch,
}: StaffAppointmentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useSessionStore((state) => state.session?.userId) === appointment.therapistId;
  const { id, startAt, customerName, serviceName, therapistName, status, checkedInAt } = appointment;
  const details = joinDetails(
    showsDate && formatShortDate(toLocalDate(startAt)),
    serviceName,
    appointment.courseId && t('courses.course'),
    !isOwn && getShortName(therapistName),
    checkedInAt && isAwaitingService(status) && t('booking.events.checked_in'),
  );
  return (
    <ListRow
      title={joinDetails(toLocalTime(startAt), formatPersonName(customerName))}
      subtitle={joinLines(details, showsBranch && appointment.branchName)}
      trailing={<AppointmentStatusPill status={status} />}
      onPress={() => navigation.navigate('Appointment', { id })}
    />
  );
}
