import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CancelAppointmentButton } from '@/components/appointments/CancelAppointmentButton';
import { RescheduleButton } from '@/components/appointments/RescheduleButton';
import { StaffActionsRow } from '@/components/appointments/StaffActionsRow';
import { StaffAppointmentRow } from '@/components/appointments/StaffAppointmentRow';
import { CustomerHeaderSection } from '@/components/customers/CustomerHeaderSection';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import type { Appointment } from '@/contract/routes/appointments';
import type { DayBoard } from '@/contract/routes/desk';
import { useDayBoard } from '@/hooks/queries/desk';
import { useToday } from '@/hooks/useNow';
import { formatShortDate } from '@/lib/format';
import { BookingButtonsRow } from './BookingButtonsRow';

function DeskAppointmentCard({
  appointment,
  showsDate,
}: {
  appointment: Appointment;
  showsDate: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="-my-3">
        <StaffAppointmentRow appointment={appointment} showsDate={showsDate} />
      </View>
      {appointment.needsHandover && <Notice message={t('booking.needsHandover')} />}
      {appointment.note ? <Notice tone="link" icon={StickyNote} message={appointment.note} /> : null}
      <StaffActionsRow appointment={appointment} />
      {appointment.status !== 'completed' && (
        <View className="flex-row flex-wrap gap-3">
          <RescheduleButton appointment={appointment} className="grow" />
          <View className="grow">
            <CancelAppointmentButton appointment={appointment} />
          </View>
        </View>
      )}
    </Card>
  );
}

function AppointmentCards({ board, customerId }: { board: DayBoard; customerId: string }): ReactElement {
  const { t } = useTranslation();
  const isToday = board.date === useToday();
  const appointments = board.columns
    .flatMap((column) => column.appointments)
    .filter((appointment) => appointment.customerId === customerId)
    .sort((first, second) => first.startAt.localeCompare(second.startAt));

  if (appointments.length === 0) {
    const message = isToday
      ? t('desk.noBookingToday')
      : t('desk.noBookingOn', { date: formatShortDate(board.date) });
    return <Notice tone="link" message={message} />;
  }
  // An unpaid visit is a line of the bill instead.
  return (
    <>
      {appointments
        .filter((appointment) => !appointment.isUnpaid)
        .map((appointment) => (
          <DeskAppointmentCard key={appointment.id} appointment={appointment} showsDate={!isToday} />
        ))}
    </>
  );
}

interface CustomerDaySectionProps {
  branchId: string;
  customerId: string;
  date: string;
}

/** The customer at the counter: who they are, their notes, and their appointments on `date` with every action. */
export function CustomerDaySection({ branchId, customerId, date }: CustomerDaySectionProps): ReactElement {
  return (
    <>
      <CustomerHeaderSection customerId={customerId} />
      <QueryView query={useDayBoard({ branchId, date })}>
        {(board) => <AppointmentCards board={board} customerId={customerId} />}
      </QueryView>
      <View className="-my-2">
        <BookingButtonsRow branchId={branchId} customerId={customerId} />
      </View>
    </>
  );
}
