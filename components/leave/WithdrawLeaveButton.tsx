import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationDialog } from '@/components/ui/mutation-dialog';
import { WriteButton } from '@/components/ui/write-button';
import type { LeaveRequest } from '@/contract/routes/leave';
import { checkLeaveTransition, getLeaveActor } from '@/contract/rules/leave';
import { useSetLeaveRequestStatus } from '@/hooks/queries/leave';
import { useAccess } from '@/hooks/useAccess';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNow } from '@/hooks/useNow';
import { formatDateRange } from '@/lib/format-date-range';

/** Renders nothing when the user cannot withdraw `request`. */
export function WithdrawLeaveButton({
  request,
  className,
}: {
  request: LeaveRequest;
  className?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const setStatus = useSetLeaveRequestStatus();
  const actor = getLeaveActor(request, useAccess().userId);
  const refusal = checkLeaveTransition(request, 'withdrawn', actor, useNow());
  if (refusal) return null;

  const status = request.status === 'approved' ? 'approved' : 'pending';
  const label = t(`leave.withdraw.${status}.action`);
  return (
    <>
      <WriteButton variant="outline" label={label} onPress={dialog.open} className={className} />
      {dialog.isOpen && (
        <MutationDialog
          title={t(`leave.withdraw.${status}.title`)}
          description={t(`leave.withdraw.${status}.description`, {
            period: formatDateRange(request),
            name: request.employeeName,
          })}
          confirmLabel={label}
          successMessage={t('leave.withdraw.done')}
          mutation={setStatus}
          input={{ id: request.id, status: 'withdrawn' }}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
