import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TreatmentNoteSheet } from '@/components/courses/TreatmentNoteSheet';
import { WriteButton } from '@/components/ui/write-button';
import type { Appointment } from '@/contract/routes/appointments';
import {
  type AppointmentStatus,
  canCheckIn,
  checkAppointmentTransition,
} from '@/contract/rules/appointment-status';
import { useCheckInAppointment, useSetAppointmentStatus } from '@/hooks/queries/appointments';
import { useAppointmentActors } from '@/hooks/useAppointmentActors';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNow } from '@/hooks/useNow';

interface NextStep {
  status: AppointmentStatus;
  action: 'confirm' | 'start' | 'complete' | 'revive';
}

const NEXT_STEPS: Partial<Record<AppointmentStatus, NextStep>> = {
  pending: { status: 'confirmed', action: 'confirm' },
  confirmed: { status: 'in_service', action: 'start' },
  in_service: { status: 'completed', action: 'complete' },
  no_show: { status: 'confirmed', action: 'revive' },
};

interface StepButtonsProps {
  appointment: Appointment;
  onStatusChanged(appointment: Appointment): void;
}

function StepButtons({ appointment, onStatusChanged }: StepButtonsProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const actors = useAppointmentActors(appointment);
  const setStatus = useSetAppointmentStatus();
  const checkIn = useCheckInAppointment();

  const { id } = appointment;
  const step = NEXT_STEPS[appointment.status];
  const hasNextStep =
    step !== undefined && !checkAppointmentTransition(appointment, step.status, actors, now);
  const hasCheckIn = actors.includes('desk') && !appointment.checkedInAt && canCheckIn(appointment, now);
  if (!hasNextStep && !hasCheckIn) return null;

  return (
    <View className="flex-row items-end gap-3">
      {hasCheckIn && (
        <WriteButton
          variant="outline"
          label={t('booking.actions.checkIn')}
          mutation={checkIn}
          onPress={() => checkIn.mutate({ id })}
          className="flex-1"
        />
      )}
      {hasNextStep && (
        <WriteButton
          variant={step.status === 'completed' ? 'success' : 'primary'}
          label={t(`booking.actions.${step.action}`)}
          mutation={setStatus}
          onPress={() => setStatus.mutate({ id, status: step.status }, { onSuccess: onStatusChanged })}
          className="flex-1"
        />
      )}
    </View>
  );
}

/** The next step for the therapist or the desk, and the desk's check-in. Renders nothing when there is none. */
export function StaffActionsRow({ appointment }: { appointment: Appointment }): ReactElement {
  const noteSheet = useDisclosure();
  const isTherapist = useAppointmentActors(appointment).includes('therapist');

  function promptForTreatmentNote({ status, courseId }: Appointment): void {
    if (status === 'completed' && courseId && isTherapist) noteSheet.open();
  }
  return (
    <>
      <StepButtons appointment={appointment} onStatusChanged={promptForTreatmentNote} />
      {noteSheet.isOpen && <TreatmentNoteSheet appointmentId={appointment.id} onClose={noteSheet.close} />}
    </>
  );
}
