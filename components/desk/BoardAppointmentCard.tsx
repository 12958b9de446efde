import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { APPOINTMENT_TONES } from '@/components/appointments/AppointmentStatusPill';
import { Text } from '@/components/ui/text';
import { COLORS, type Tone } from '@/constants/theme';
import type { BoardAppointment } from '@/contract/routes/desk';
import { isAwaitingService } from '@/contract/rules/appointment-status';
import { cn } from '@/lib/cn';
import { formatPersonName, formatTimeRange, joinDetails } from '@/lib/format';
import { getRangeHeight, STEP_HEIGHT } from './board-geometry';

const BACKGROUNDS: Record<Tone, string> = {
  link: 'bg-link-deep/50',
  positive: 'bg-positive-deep/50',
  negative: 'bg-negative-deep/50',
  warning: 'bg-warning-deep/50',
  progress: 'bg-progress-deep/50',
  muted: 'bg-muted-deep/50',
};

// The card's height stands for its duration, so it cannot grow with the text.
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

interface BoardAppointmentCardProps {
  appointment: BoardAppointment;
  isSelected: boolean;
  onPress(): void;
}

export function BoardAppointmentCard({
  appointment,
  isSelected,
  onPress,
}: BoardAppointmentCardProps): ReactElement {
  const { t } = useTranslation();
  const { startAt, endAt, serviceName, status, isUnpaid, needsHandover, checkedInAt } = appointment;
  const customerName = formatPersonName(appointment.customerName);
  const tone = APPOINTMENT_TONES[status];
  const stepCount = getRangeHeight(appointment) / STEP_HEIGHT;

  function getStateLabel(): string {
    if (needsHandover) return t('desk.needsHandover');
    if (isUnpaid) return t('desk.unpaid');
    if (checkedInAt && isAwaitingService(status)) return t('booking.events.checked_in');
    return t(`booking.statuses.${status}`);
  }

  return (
    <Pressable
      role="button"
      aria-label={joinDetails(customerName, serviceName, getStateLabel(), formatTimeRange(startAt, endAt))}
      onPress={() => onPress()}
      className={cn(
        'flex-1 flex-row overflow-hidden rounded-lg border-2 border-card bg-page active:opacity-70',
        isSelected && 'border-link',
      )}
    >
      <View className="w-1" style={{ backgroundColor: COLORS[tone] }} />
      <View className={cn('flex-1 px-1.5 py-1', BACKGROUNDS[tone])}>
        <Text variant="label" {...LINE_PROPS} numberOfLines={stepCount >= 2 ? 2 : 1}>
          {customerName}
        </Text>
        {stepCount > 1 && (
          <Text variant="small" tone="secondary" {...LINE_PROPS}>
            {serviceName}
          </Text>
        )}
        <Text variant="small" tone={isUnpaid || needsHandover ? 'warning' : tone} {...LINE_PROPS}>
          {getStateLabel()}
        </Text>
      </View>
    </Pressable>
  );
}
