import PartyPopper from 'lucide-react-native/icons/party-popper';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { MutationDialog } from '@/components/ui/mutation-dialog';
import type { Holiday } from '@/contract/routes/leave';
import { useDeleteHoliday } from '@/hooks/queries/leave';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDateRange } from '@/lib/format-date-range';

export function HolidayRow({ holiday, isEditable }: { holiday: Holiday; isEditable: boolean }): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const deleteHoliday = useDeleteHoliday();
  const { id, name, date } = holiday;
  return (
    <>
      <ListRow
        icon={PartyPopper}
        title={name}
        subtitle={formatDateRange({ startDate: date, endDate: date })}
        trailing={
          isEditable && (
            <IconButton
              icon={Trash}
              label={t('leave.holidays.removeLabel', { date })}
              onPress={dialog.open}
            />
          )
        }
      />
      {dialog.isOpen && (
        <MutationDialog
          title={t('leave.holidays.removeTitle')}
          description={t('leave.holidays.removeDescription', { date })}
          confirmLabel={t('common.delete')}
          successMessage={t('leave.holidays.removed')}
          mutation={deleteHoliday}
          input={{ id }}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
