import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import { WriteButton } from '@/components/ui/write-button';
import { useSetLeaveRequestStatus } from '@/hooks/queries/leave';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showSuccess } from '@/lib/toast';

function RejectLeaveSheet({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const setStatus = useSetLeaveRequestStatus();
  return (
    <ReasonSheet
      title={t('leave.decision.rejectTitle')}
      description={t('leave.decision.noteHint')}
      submitLabel={t('leave.decision.rejectTitle')}
      mutation={setStatus}
      onSubmit={(note) => setStatus.mutate({ id, status: 'rejected', note })}
      onClose={onClose}
    />
  );
}

/** An approver's two answers to the pending request `id`. Approving takes one tap. */
export function LeaveDecisionRow({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const rejectSheet = useDisclosure();
  const setStatus = useSetLeaveRequestStatus();

  function approveRequest(): void {
    setStatus.mutate(
      { id, status: 'approved' },
      { onSuccess: () => showSuccess(t('leave.decision.approved')) },
    );
  }
  return (
    <View className="flex-row items-end gap-3">
      <WriteButton
        variant="danger"
        label={t('leave.decision.reject')}
        isDisabled={setStatus.isPending}
        onPress={rejectSheet.open}
        className="flex-1"
      />
      <WriteButton
        variant="success"
        label={t('leave.decision.approve')}
        mutation={setStatus}
        onPress={approveRequest}
        className="flex-1"
      />
      {rejectSheet.isOpen && <RejectLeaveSheet id={id} onClose={rejectSheet.close} />}
    </View>
  );
}
