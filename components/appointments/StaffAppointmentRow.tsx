import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getShortName } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import type { Appointment } from '@/contract/routes/appointments';
import { isAwaitingService } from '@/contract/rules/appointment-status';
import { toLocalDate, toLocalTime } from '@/contract/rules/time';
import { formatPersonName, formatShortDate, joinDetails } from '@/lib/format';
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
  const { id, startAt, customerName, serviceName, therapistName, status, checkedInAt } = appointment;
  return (
    <ListRow
      title={joinDetails(toLocalTime(startAt), formatPersonName(customerName))}
      subtitle={joinDetails(
        showsDate && formatShortDate(toLocalDate(startAt)),
        serviceName,
        appointment.courseId && t('courses.course'),
        getShortName(therapistName),
        showsBranch && appointment.branchName,
        checkedInAt && isAwaitingService(status) && t('booking.events.checked_in'),
      )}
      trailing={<AppointmentStatusPill status={status} />}
      onPress={() => navigation.navigate('Appointment', { id })}
    />
  );
}
