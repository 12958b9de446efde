import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Appointment } from '@/contract/routes/appointments';
import { formatDate, getWeekday, toLocalDate } from '@/contract/rules/time';
import { formatTimeRange, formatWeekday, joinLines } from '@/lib/format';
import { AppointmentStatusPill } from './AppointmentStatusPill';

interface AppointmentCardProps {
  appointment: Appointment;
  onPress?(): void;
  /** Buttons under the summary. */
  children?: ReactNode;
}

/** An appointment as its customer sees it. */
export function AppointmentCard({ appointment, onPress, children }: AppointmentCardProps): ReactElement {
  const { startAt, endAt, serviceName, branchName, status } = appointment;
  const date = toLocalDate(startAt);
  const dateBadge = (
    <View className="min-h-14 min-w-14 items-center justify-center rounded-xl bg-link-deep/30 px-1">
      <Text variant="small" tone="link">
        {formatWeekday(getWeekday(date))}
      </Text>
      <Text variant="title" className="leading-7">
        {date.slice(8)}
      </Text>
    </View>
  );
  return (
    <Card className="gap-0 pb-1">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="caption">{formatDate(date)}</Text>
        <AppointmentStatusPill status={status} />
      </View>
      <ListRow
        leading={dateBadge}
        title={serviceName}
        subtitle={joinLines(formatTimeRange(startAt, endAt), branchName)}
        onPress={onPress}
      />
      {children ? <View className="flex-row flex-wrap gap-3 pb-3">{children}</View> : null}
    </Card>
  );
}
