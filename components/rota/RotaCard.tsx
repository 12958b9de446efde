import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/button';
import { WEEKDAYS_FROM_MONDAY } from '@/components/ui/calendar';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import type { Absence, Rota } from '@/contract/routes/rota';
import { createFullWeek, type WorkingDay } from '@/contract/rules/rota';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useNow';
import { cn } from '@/lib/cn';
import { formatWeekday } from '@/lib/format';
import { formatDateRange } from '@/lib/format-date-range';
import { AbsenceSheet } from './AbsenceSheet';
import { OffSickButton } from './OffSickButton';
import { RemoveAbsenceDialog } from './RemoveAbsenceDialog';

function WeekdayCell({ weekday, day }: { weekday: number; day: WorkingDay | undefined }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      className={cn('flex-1 items-center gap-0.5 rounded-lg py-2', day ? 'bg-link-deep/30' : 'bg-page')}
    >
      <Text
        variant="small"
        tone={day ? 'link' : 'muted'}
        className="font-semibold"
        maxFontSizeMultiplier={1.1}
      >
        {formatWeekday(weekday)}
      </Text>
      <Text
        variant="small"
        tone={day ? 'secondary' : 'muted'}
        className="text-center"
        maxFontSizeMultiplier={1.1}
      >
        {day ? `${day.startTime}\n${day.endTime}` : t('rota.off')}
      </Text>
    </View>
  );
}

function AbsenceRow({ absence, name }: { absence: Absence; name: string }): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const period = formatDateRange(absence);
  return (
    <View className="-my-1.5 flex-row items-center gap-2">
      <Pill
        label={t(`rota.absences.reasons.${absence.reason}`)}
        tone={absence.reason === 'sick' ? 'negative' : 'warning'}
      />
      <Text variant="caption" tone="secondary" className="flex-1">
        {period}
      </Text>
      <IconButton
        icon={X}
        label={t('rota.absences.removeLabel', { period })}
        onPress={dialog.open}
        className="-mr-3"
      />
      {dialog.isOpen && <RemoveAbsenceDialog absence={absence} name={name} onClose={dialog.close} />}
    </View>
  );
}

/** A therapist's week and coming days off. */
export function RotaCard({ rota }: { rota: Rota }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const absenceSheet = useDisclosure();
  const { id, name, serviceIds } = rota;
  const workingDays = rota.workingDays ?? createFullWeek(rota);

  return (
    <Card role="group" aria-label={name}>
      <View className="-my-3">
        <ListRow
          leading={<Avatar name={name} url={rota.avatarUrl} />}
          title={name}
          subtitle={
            serviceIds ? t('rota.serviceCount', { count: serviceIds.length }) : t('rota.everyService')
          }
          onPress={() => navigation.navigate('EditRota', { id })}
        />
      </View>
      <View className="flex-row gap-0.5">
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <WeekdayCell
            key={weekday}
            weekday={weekday}
            day={workingDays.find((day) => day.weekday === weekday)}
          />
        ))}
      </View>
      {rota.absences.map((absence) => (
        <AbsenceRow key={absence.id} absence={absence} name={name} />
      ))}
      <View className="flex-row flex-wrap gap-2">
        <WriteButton
          variant="outline"
          icon={Plus}
          label={t('rota.absences.add')}
          onPress={absenceSheet.open}
          className="grow"
        />
        <OffSickButton employeeId={id} name={name} date={today} absences={rota.absences} className="grow" />
      </View>
      {absenceSheet.isOpen && <AbsenceSheet rota={rota} onClose={absenceSheet.close} />}
    </Card>
  );
}
