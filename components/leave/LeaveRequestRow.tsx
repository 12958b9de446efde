import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';
import type { LeaveRequest } from '@/contract/routes/leave';
import type { LeaveStatus } from '@/contract/rules/leave';
import { formatPersonName, joinDetails } from '@/lib/format';
import { formatDateRange } from '@/lib/format-date-range';

const STATUS_TONES: Record<LeaveStatus, Tone> = {
  pending: 'warning',
  approved: 'positive',
  rejected: 'negative',
  withdrawn: 'muted',
};

interface LeaveRequestRowProps {
  request: LeaveRequest;
  /** Puts the employee's name first, for a manager. */
  showsEmployee?: boolean;
  onPress?(): void;
}

export function LeaveRequestRow({ request, showsEmployee, onPress }: LeaveRequestRowProps): ReactElement {
  const { t } = useTranslation();
  const summary = joinDetails(t(`leave.types.${request.type}`), t('leave.days', { count: request.days }));
  const dates = joinDetails(
    formatDateRange(request),
    request.halfDay && t(`leave.halfDayParts.${request.halfDayPart}`),
  );
  return (
    <ListRow
      title={showsEmployee ? formatPersonName(request.employeeName) : summary}
      subtitle={showsEmployee ? `${summary}\n${dates}` : dates}
      trailing={<Pill label={t(`leave.statuses.${request.status}`)} tone={STATUS_TONES[request.status]} />}
      onPress={onPress}
    />
  );
}
