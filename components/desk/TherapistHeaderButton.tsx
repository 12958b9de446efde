import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { OffSickButton } from '@/components/rota/OffSickButton';
import { getShortName } from '@/components/ui/avatar';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ValueRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { BoardColumn } from '@/contract/routes/desk';
import { useRota } from '@/hooks/queries/rota';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatPersonName, formatTimeRange } from '@/lib/format';

interface TherapistHeaderButtonProps {
  column: BoardColumn;
  date: string;
  width: number;
}

/** The head of a board column. It opens the therapist's day, where the desk marks them off sick. */
export function TherapistHeaderButton({ column, date, width }: TherapistHeaderButtonProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const absences = useRota(sheet.isOpen ? { id: column.therapistId } : null).data?.absences ?? [];
  const name = formatPersonName(column.therapistName);
  return (
    <>
      <Pressable
        role="button"
        aria-label={name}
        onPress={sheet.open}
        className="min-h-11 flex-row items-center justify-center gap-1 border-l border-outline px-2 active:opacity-70"
        style={{ width }}
      >
        <Text variant="label" numberOfLines={1} className="shrink">
          {getShortName(name)}
        </Text>
        <Icon icon={ChevronDown} color="muted" size={14} />
      </Pressable>
      {sheet.isOpen && (
        <Sheet title={name} onClose={sheet.close}>
          <RowGroup className="bg-page">
            <ValueRow label={t('desk.appointmentCount')} value={String(column.appointments.length)} />
            {column.offPeriods.map(({ reason, startAt, endAt }) => (
              <ValueRow
                key={startAt}
                label={t(`desk.offReasons.${reason}`)}
                value={formatTimeRange(startAt, endAt)}
              />
            ))}
          </RowGroup>
          <OffSickButton employeeId={column.therapistId} name={name} date={date} absences={absences} />
        </Sheet>
      )}
    </>
  );
}
