import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HandoverBanner } from '@/components/rota/HandoverBanner';
import { RowGroup } from '@/components/ui/card';
import { ListRow, ValueRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { LeaveRequest } from '@/contract/routes/leave';
import { getLeaveActor, getYear } from '@/contract/rules/leave';
import { formatDateTime } from '@/contract/rules/time';
import { useEmployeeLeaveBalance } from '@/hooks/queries/leave';
import { useAccess } from '@/hooks/useAccess';
import { formatPersonName, joinDetails } from '@/lib/format';
import { LeaveImpactSection } from './LeaveImpactSection';
import { LeaveRequestRow } from './LeaveRequestRow';
import { WithdrawLeaveButton } from './WithdrawLeaveButton';

/** The body of a request, on its own screen or beside the list. */
export function LeaveRequestSection({ request }: { request: LeaveRequest }): ReactElement {
  const { t } = useTranslation();
  const { id, employeeId, type, status, reason, decidedAt, decisionNote } = request;
  const isApprover = getLeaveActor(request, useAccess().userId) === 'approver';
  const year = getYear(request.startDate);
  const balance = useEmployeeLeaveBalance(
    isApprover && type === 'annual' ? { id: employeeId, year } : null,
  ).data;

  return (
    <>
      <RowGroup>
        <LeaveRequestRow request={request} showsEmployee={isApprover} />
        {reason ? <ListRow title={t('common.reason')} subtitle={reason} /> : null}
        {balance && (
          <ValueRow
            label={t('leave.balance.inYear', { year })}
            value={t('leave.days', { count: balance.balance })}
          />
        )}
        {decidedAt ? (
          <ListRow
            title={t('leave.decision.by', { name: formatPersonName(request.decidedByName ?? '') })}
            subtitle={joinDetails(formatDateTime(decidedAt), decisionNote)}
          />
        ) : null}
      </RowGroup>
      <Text variant="small">
        {joinDetails(t('leave.sentAt', { time: formatDateTime(request.createdAt) }), request.branchName)}
      </Text>
      {isApprover && status === 'pending' && <LeaveImpactSection id={id} />}
      {isApprover && status === 'approved' && <HandoverBanner branchId={request.branchId} />}
      <WithdrawLeaveButton request={request} />
    </>
  );
}
