import DoorClosed from 'lucide-react-native/icons/door-closed';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { MutationDialog } from '@/components/ui/mutation-dialog';
import { ACCESS } from '@/contract/access';
import type { Closure } from '@/contract/routes/rota';
import { useDeleteClosure } from '@/hooks/queries/rota';
import { useAccess } from '@/hooks/useAccess';
import { useDisclosure } from '@/hooks/useDisclosure';
import { joinLines } from '@/lib/format';
import { formatDateRange } from '@/lib/format-date-range';

export function ClosureRow({ closure }: { closure: Closure }): ReactElement {
  const { t } = useTranslation();
  const { hasAccess } = useAccess();
  const dialog = useDisclosure();
  const deleteClosure = useDeleteClosure();
  const { id, name } = closure;
  const period = formatDateRange(closure);
  const isRemovable = closure.branchId !== null || hasAccess(ACCESS.admin);
  return (
    <>
      <ListRow
        icon={DoorClosed}
        title={name}
        subtitle={joinLines(period, closure.branchName ?? t('rota.closures.wholeChain'))}
        trailing={
          isRemovable && (
            <IconButton
              icon={Trash}
              label={t('rota.closures.removeLabel', { name })}
              onPress={dialog.open}
              className="-mr-2"
            />
          )
        }
      />
      {dialog.isOpen && (
        <MutationDialog
          title={t('rota.closures.removeTitle')}
          description={t('rota.absences.removeDescription', { period })}
          confirmLabel={t('common.delete')}
          successMessage={t('rota.closures.removed')}
          mutation={deleteClosure}
          input={{ id }}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
