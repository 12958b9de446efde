import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PreviousNoteNotice } from '@/components/courses/PreviousNoteNotice';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import type { Appointment } from '@/contract/routes/appointments';
import { StaffActionsRow } from './StaffActionsRow';
import { StaffAppointmentRow } from './StaffAppointmentRow';

/** An appointment with the customer's note and its next action. */
export function StaffAppointmentCard({
  appointment,
  showsDate,
}: {
  appointment: Appointment;
  showsDate?: boolean;
}): ReactElement {
  return (
    <Card>
      <View className="-my-3">
        <StaffAppointmentRow appointment={appointment} showsDate={showsDate} />
      </View>
      {appointment.note ? <Notice tone="link" icon={StickyNote} message={appointment.note} /> : null}
      <PreviousNoteNotice appointment={appointment} />
      <StaffActionsRow appointment={appointment} />
    </Card>
  );
}
