import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationDialog } from '@/components/ui/mutation-dialog';
import type { Absence } from '@/contract/routes/rota';
import { useDeleteAbsence } from '@/hooks/queries/rota';
import { formatDateRange } from '@/lib/format-date-range';

interface RemoveAbsenceDialogProps {
  absence: Absence;
  name: string;
  onClose(): void;
}

export function RemoveAbsenceDialog({ absence, name, onClose }: RemoveAbsenceDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MutationDialog
      variant="primary"
      title={t('rota.absences.removeTitle', { name })}
      description={t('rota.absences.removeDescription', { period: formatDateRange(absence) })}
      confirmLabel={t('rota.absences.backAtWork')}
      successMessage={t('rota.absences.removed')}
      mutation={useDeleteAbsence()}
      input={{ id: absence.id }}
      onClose={onClose}
    />
  );
}
