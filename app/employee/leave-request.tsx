import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveDecisionRow } from '@/components/leave/LeaveDecisionRow';
import { LeaveRequestSection } from '@/components/leave/LeaveRequestSection';
import { QueryScreen } from '@/components/ui/query-screen';
import { Screen } from '@/components/ui/screen';
import { canDecideLeave } from '@/contract/rules/leave';
import { useLeaveRequest } from '@/hooks/queries/leave';
import { useAccess } from '@/hooks/useAccess';
import type { ScreenProps } from '@/lib/navigation';

export function LeaveRequestScreen({ route }: ScreenProps<'LeaveRequest'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccess();
  const { id } = route.params;
  return (
    <QueryScreen title={t('leave.request')} query={useLeaveRequest({ id })}>
      {(request) => (
        <Screen
          title={t('leave.request')}
          footer={canDecideLeave(request, userId) && <LeaveDecisionRow id={id} />}
        >
          <LeaveRequestSection request={request} />
        </Screen>
      )}
    </QueryScreen>
  );
}
