import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';
import type { AppointmentStatus } from '@/contract/rules/appointment-status';

export const APPOINTMENT_TONES: Record<AppointmentStatus, Tone> = {
  pending: 'warning',
  confirmed: 'link',
  in_service: 'progress',
  completed: 'positive',
  cancelled: 'negative',
  no_show: 'negative',
};

export function AppointmentStatusPill({ status }: { status: AppointmentStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`booking.statuses.${status}`)} tone={APPOINTMENT_TONES[status]} />;
}
