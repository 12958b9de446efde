import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { WEEKDAYS_FROM_MONDAY } from '@/components/ui/calendar';
import { RowGroup } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import {
  createFullDay,
  createFullWeek,
  type OpeningHours,
  type TimeSpan,
  type WorkingDay,
} from '@/contract/rules/rota';
import { WorkingDaySheet } from './WorkingDaySheet';

function formatTimeSpan({ startTime, endTime }: TimeSpan): string {
  return `${startTime}–${endTime}`;
}

interface WeeklyHoursSectionProps {
  /** Null means all of `openingHours`. */
  value: WorkingDay[] | null;
  openingHours: OpeningHours;
  onChange(value: WorkingDay[] | null): void;
}

export function WeeklyHoursSection({ value, openingHours, onChange }: WeeklyHoursSectionProps): ReactElement {
  const { t } = useTranslation();
  const [editedDay, setEditedDay] = useState<WorkingDay | null>(null);
  const workingDays = value ?? createFullWeek(openingHours);
  const getWeekdayName = (weekday: number): string =>
    t('rota.weekdays', { returnObjects: true })[weekday] ?? '';

  function describeDay(day: WorkingDay | undefined): string {
    if (!day) return t('rota.off');
    if (!day.break) return formatTimeSpan(day);
    return `${formatTimeSpan(day)}\n${t('rota.breakAt', { time: formatTimeSpan(day.break) })}`;
  }

  function setIsWorking(weekday: number, isWorking: boolean): void {
    const otherDays = workingDays.filter((day) => day.weekday !== weekday);
    onChange(isWorking ? [...otherDays, createFullDay(weekday, openingHours)] : otherDays);
  }

  function applyHours(hours: WorkingDay, weekdays: number[]): void {
    onChange(
      workingDays.map((day) => (weekdays.includes(day.weekday) ? { ...hours, weekday: day.weekday } : day)),
    );
    setEditedDay(null);
  }

  const resetAction = value ? { label: t('rota.reset'), onPress: () => onChange(null) } : undefined;
  return (
    <Section title={t('rota.weeklyHours')} action={resetAction}>
      <RowGroup>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => {
          const day = workingDays.find((workingDay) => workingDay.weekday === weekday);
          const weekdayName = getWeekdayName(weekday);
          return (
            <View key={weekday} className="flex-row items-center gap-4">
              <View className="flex-1">
                <SwitchRow
                  label={weekdayName}
                  description={describeDay(day)}
                  value={day !== undefined}
                  onChange={(isWorking) => setIsWorking(weekday, isWorking)}
                />
              </View>
              <IconButton
                icon={Pencil}
                label={t('rota.editDay', { weekdayName })}
                isDisabled={!day}
                onPress={() => setEditedDay(day ?? null)}
                className="bg-page"
              />
            </View>
          );
        })}
      </RowGroup>
      {editedDay && (
        <WorkingDaySheet
          title={getWeekdayName(editedDay.weekday)}
          day={editedDay}
          openingHours={openingHours}
          onApply={(hours) => applyHours(hours, [hours.weekday])}
          onApplyToWeek={(hours) => applyHours(hours, WEEKDAYS_FROM_MONDAY)}
          onClose={() => setEditedDay(null)}
        />
      )}
    </Section>
  );
}
