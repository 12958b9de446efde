import Thermometer from 'lucide-react-native/icons/thermometer';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { WriteButton } from '@/components/ui/write-button';
import type { HandoverCounts } from '@/contract/routes/absences';
import type { Absence } from '@/contract/routes/rota';
import { useCreateAbsence } from '@/hooks/queries/rota';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useNow';
import { showSuccess } from '@/lib/toast';
import { RemoveAbsenceDialog } from './RemoveAbsenceDialog';

interface SickDay {
  employeeId: string;
  name: string;
  date: string;
}

function OffSickDialog({ employeeId, name, date, onClose }: SickDay & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const createAbsence = useCreateAbsence();

  function handleSuccess({ reassignedCount, flaggedCount }: HandoverCounts): void {
    const hasHandovers = reassignedCount + flaggedCount > 0;
    showSuccess(
      hasHandovers ? t('rota.sick.handedOver', { reassignedCount, flaggedCount }) : t('rota.sick.done'),
    );
    onClose();
  }
  return (
    <ConfirmDialog
      title={t('rota.sick.title', { name, date })}
      description={t('rota.handoverWarning')}
      confirmLabel={t('rota.sick.confirm')}
      mutation={createAbsence}
      onConfirm={() =>
        createAbsence.mutate(
          { employeeId, reason: 'sick', startDate: date, endDate: date },
          { onSuccess: handleSuccess },
        )
      }
      onClose={onClose}
    />
  );
}

/** Marks a therapist off sick on `date`, or undoes that. Renders nothing for a past date. */
export function OffSickButton({
  absences,
  className,
  ...sickDay
}: SickDay & { absences: readonly Absence[]; className?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { name, date } = sickDay;
  const today = useToday();
  const sickDialog = useDisclosure();
  const [absenceToRemove, setAbsenceToRemove] = useState<Absence | null>(null);
  if (date < today) return null;

  const sickness = absences.find(
    ({ reason, startDate, endDate }) => reason === 'sick' && startDate <= date && date <= endDate,
  );
  const buttonProps = sickness
    ? { icon: Undo2, label: t('rota.absences.backAtWork'), onPress: () => setAbsenceToRemove(sickness) }
    : {
        icon: Thermometer,
        label: t(date === today ? 'rota.sick.today' : 'rota.absences.reasons.sick'),
        onPress: sickDialog.open,
      };
  return (
    <>
      <WriteButton variant="outline" className={className} {...buttonProps} />
      {sickDialog.isOpen && <OffSickDialog {...sickDay} onClose={sickDialog.close} />}
      {absenceToRemove && (
        <RemoveAbsenceDialog absence={absenceToRemove} name={name} onClose={() => setAbsenceToRemove(null)} />
      )}
    </>
  );
}
