import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { MutationDialog } from '@/components/ui/mutation-dialog';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import type { Payslip } from '@/contract/routes/payroll';
import { useDeletePayslip, usePublishPayslip, useReopenPayslip } from '@/hooks/queries/payslips';
import { formatPersonName } from '@/lib/format';
import { AddPayslipLineSheet } from './AddPayslipLineSheet';

function CorrectPayslipSheet({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const reopenPayslip = useReopenPayslip();
  return (
    <ReasonSheet
      title={t('payroll.correct')}
      description={t('payroll.correctDescription')}
      submitLabel={t('payroll.returnToDraft')}
      mutation={reopenPayslip}
      onSubmit={(reason) => reopenPayslip.mutate({ id, reason })}
      onClose={onClose}
    />
  );
}

export function PayslipActionsSection({
  payslip,
  onDeleted,
}: {
  payslip: Payslip;
  onDeleted?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const [openAction, setOpenAction] = useState<'addLine' | 'publish' | 'delete' | 'correct' | null>(null);
  const publishPayslip = usePublishPayslip();
  const deletePayslip = useDeletePayslip();
  const { id, status, netVnd } = payslip;
  const closeAction = (): void => setOpenAction(null);

  return (
    <>
      {status === 'draft' ? (
        <>
          <Button
            variant="outline"
            icon={Plus}
            label={t('payroll.addLine')}
            onPress={() => setOpenAction('addLine')}
          />
          <Button
            icon={Send}
            label={t('payroll.publishOne')}
            isDisabled={netVnd < 0}
            onPress={() => setOpenAction('publish')}
          />
          {payslip.correctionReason === null && (
            <Button
              variant="danger"
              label={t('payroll.deleteDraft')}
              onPress={() => setOpenAction('delete')}
            />
          )}
        </>
      ) : (
        <Button
          variant="outline"
          icon={PencilLine}
          label={t('payroll.correct')}
          onPress={() => setOpenAction('correct')}
        />
      )}
      {openAction === 'addLine' && <AddPayslipLineSheet payslipId={id} onClose={closeAction} />}
      {openAction === 'correct' && <CorrectPayslipSheet id={id} onClose={closeAction} />}
      {openAction === 'publish' && (
        <MutationDialog
          variant="primary"
          title={t('payroll.publishOneTitle', { name: formatPersonName(payslip.employeeName) })}
          description={t('payroll.publishDescription', { count: 1, netVnd })}
          confirmLabel={t('payroll.publish')}
          mutation={publishPayslip}
          input={{ id }}
          successMessage={t('payroll.published', { count: 1 })}
          onClose={closeAction}
        />
      )}
      {openAction === 'delete' && (
        <MutationDialog
          title={t('payroll.deleteDraftTitle')}
          description={t('payroll.deleteDraftDescription')}
          confirmLabel={t('common.delete')}
          mutation={deletePayslip}
          input={{ id }}
          successMessage={t('payroll.draftDeleted')}
          onSuccess={onDeleted}
          onClose={closeAction}
        />
      )}
    </>
  );
}
