import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import type { BoardColumn, DayBoard } from '@/contract/routes/desk';
import { getEarliestStart } from '@/contract/rules/booking-window';
import { toLocalTime } from '@/contract/rules/time';
import { getOffsetTop, getRangeStyle, STEP_HEIGHT } from './board-geometry';
import { BoardAppointmentCard } from './BoardAppointmentCard';
import { OffPeriodCard } from './OffPeriodCard';

export interface BoardInteractions {
  selectedCustomerId: string | undefined;
  onCustomerPress(customerId: string): void;
  onGapPress(gap: { therapistId: string; startAt: string }): void;
}

interface TherapistColumnSectionProps extends BoardInteractions {
  board: DayBoard;
  column: BoardColumn;
  width: number;
  now: Date;
}

export function TherapistColumnSection({
  board,
  column,
  width,
  now,
  selectedCustomerId,
  onCustomerPress,
  onGapPress,
}: TherapistColumnSectionProps): ReactElement {
  const { t } = useTranslation();
  const { therapistId, therapistName } = column;
  const openGaps = column.gaps.filter((startAt) => new Date(startAt) >= getEarliestStart(now, 'desk'));

  return (
    <View role="group" aria-label={therapistName} className="border-l border-outline" style={{ width }}>
      {column.offPeriods.map((period) => (
        <View key={period.startAt} className="absolute inset-x-0.5" style={getRangeStyle(board, period)}>
          <OffPeriodCard reason={period.reason} />
        </View>
      ))}
      {column.appointments.map((appointment) => (
        <View
          key={appointment.id}
          className="absolute inset-x-0.5 pt-px"
          style={getRangeStyle(board, appointment)}
        >
          <BoardAppointmentCard
            appointment={appointment}
            isSelected={appointment.customerId === selectedCustomerId}
            onPress={() => onCustomerPress(appointment.customerId)}
          />
        </View>
      ))}
      {openGaps.map((startAt) => (
        <Pressable
          key={startAt}
          role="button"
          aria-label={t('desk.bookGap', { name: therapistName, time: toLocalTime(startAt) })}
          onPress={() => onGapPress({ therapistId, startAt })}
          className="absolute inset-x-0 items-center justify-center active:bg-link-deep/30"
          style={{ top: getOffsetTop(board, startAt), height: STEP_HEIGHT }}
        >
          <Icon icon={Plus} color="outline" size={16} />
        </Pressable>
      ))}
    </View>
  );
}
