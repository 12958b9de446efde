import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PreviousNoteNotice } from '@/components/courses/PreviousNoteNotice';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { StaffActionsRow } from './StaffActionsRow';
import { type StaffAppointmentProps, StaffAppointmentRow } from './StaffAppointmentRow';

/** An appointment with the customer's note and its next action. */
export function StaffAppointmentCard({ appointment, ...rowOptions }: StaffAppointmentProps): ReactElement {
  return (
    <Card>
      <View className="-my-3">
        <StaffAppointmentRow appointment={appointment} {...rowOptions} />
      </View>
      {appointment.note ? <Notice tone="link" icon={StickyNote} message={appointment.note} /> : null}
      <PreviousNoteNotice appointment={appointment} />
      <StaffActionsRow appointment={appointment} />
    </Card>
  );
}
