import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationDialog } from '@/components/ui/mutation-dialog';
import { WriteButton } from '@/components/ui/write-button';
import type { Employee } from '@/contract/routes/employees';
import { useEndEmployment } from '@/hooks/queries/employees';
import { useDisclosure } from '@/hooks/useDisclosure';

export function EndEmploymentButton({ employee: { id, name } }: { employee: Employee }): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const endEmployment = useEndEmployment();
  return (
    <>
      <WriteButton variant="danger" label={t('staff.end.action')} onPress={dialog.open} />
      {dialog.isOpen && (
        <MutationDialog
          title={t('staff.end.title', { name })}
          description={t('staff.end.description')}
          confirmLabel={t('staff.end.action')}
          successMessage={t('staff.end.done')}
          mutation={endEmployment}
          input={{ id }}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
