import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentCard } from '@/components/appointments/AppointmentCard';
import { CancelAppointmentButton } from '@/components/appointments/CancelAppointmentButton';
import { CustomerLinkRow } from '@/components/appointments/CustomerLinkRow';
import { RescheduleButton } from '@/components/appointments/RescheduleButton';
import { StaffActionsRow } from '@/components/appointments/StaffActionsRow';
import { BookAgainButton } from '@/components/booking/BookAgainButton';
import { TreatmentNotesSection } from '@/components/courses/TreatmentNotesSection';
import { RowGroup } from '@/components/ui/card';
import { ListRow, ValueRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import type { RouteOutput } from '@/contract/routes';
import { isAwaitingService } from '@/contract/rules/appointment-status';
import { formatVnd } from '@/contract/rules/money';
import { formatDateTime } from '@/contract/rules/time';
import { useAppointment } from '@/hooks/queries/appointments';
import { useAppointmentActors } from '@/hooks/useAppointmentActors';
import { dialPhone } from '@/lib/dial-phone';
import { formatPersonName } from '@/lib/format';
import type { ScreenProps } from '@/lib/navigation';

function AppointmentDetail({ appointment }: { appointment: RouteOutput<'getAppointment'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actors = useAppointmentActors(appointment);
  const { courseId, branchPhone, note } = appointment;
  const isCustomer = actors.includes('customer');
  const isDesk = actors.includes('desk');

  return (
    <>
      {appointment.needsHandover && <Notice message={t('booking.needsHandover')} />}
      <AppointmentCard appointment={appointment} />
      <RowGroup>
        {!isCustomer && <CustomerLinkRow customer={appointment} canOpenProfile={isDesk} />}
        <ValueRow label={t('booking.therapist')} value={formatPersonName(appointment.therapistName)} />
        {courseId ? (
          <ListRow
            icon={Layers}
            title={t('courses.courseVisit')}
            subtitle={t('courses.prepaid', { amount: formatVnd(appointment.priceVnd) })}
            onPress={isCustomer || isDesk ? () => navigation.navigate('Course', { id: courseId }) : undefined}
          />
        ) : (
          <ValueRow label={t('booking.price')} value={formatVnd(appointment.priceVnd)} />
        )}
        {note ? <ListRow title={t('common.note')} subtitle={note} /> : null}
      </RowGroup>
      {isCustomer && (
        <RowGroup>
          <ListRow icon={MapPin} title={appointment.branchName} subtitle={appointment.branchAddress} />
          {branchPhone ? (
            <ListRow
              icon={Phone}
              title={t('booking.callBranch')}
              subtitle={branchPhone}
              onPress={() => dialPhone(branchPhone)}
            />
          ) : null}
        </RowGroup>
      )}
      <TreatmentNotesSection appointment={appointment} />
      <StaffActionsRow appointment={appointment} />
      {isCustomer && !isAwaitingService(appointment.status) && <BookAgainButton appointment={appointment} />}
      <RescheduleButton appointment={appointment} />
      <CancelAppointmentButton appointment={appointment} />
      <Section title={t('booking.history')}>
        <RowGroup>
          {appointment.history.map((event, index) => (
            <ValueRow
              key={index}
              label={t(`booking.events.${event.type}`)}
              value={formatDateTime(event.at)}
              tone="muted"
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export function AppointmentScreen({ route }: ScreenProps<'Appointment'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('booking.appointment')}>
      <QueryView query={useAppointment({ id: route.params.id })}>
        {(appointment) => <AppointmentDetail appointment={appointment} />}
      </QueryView>
    </Screen>
  );
}
