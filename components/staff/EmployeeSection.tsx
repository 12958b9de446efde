import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveBalanceCard } from '@/components/leave/LeaveBalanceCard';
import { LeaveRequestRow } from '@/components/leave/LeaveRequestRow';
import { RowGroup } from '@/components/ui/card';
import { ValueRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { formatVnd } from '@/contract/rules/money';
import { formatDate } from '@/contract/rules/time';
import { useEmployee } from '@/hooks/queries/employees';
import { useEmployeeLeaveBalance, useLeaveRequests } from '@/hooks/queries/leave';
import { formatDecimal } from '@/lib/format';
import { EmployeeCard } from './EmployeeCard';
import { EndEmploymentButton } from './EndEmploymentButton';

const LATEST_REQUEST_COUNT = 5;

function EmployeeLeaveSection({ employeeId }: { employeeId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balance = useEmployeeLeaveBalance({ id: employeeId });
  const latestRequests = useLeaveRequests({ employeeId, limit: LATEST_REQUEST_COUNT }).data ?? [];
  return (
    <Section title={t('staff.sections.leave')}>
      <LeaveBalanceCard query={balance} />
      {latestRequests.length > 0 && (
        <RowGroup>
          {latestRequests.map((request) => (
            <LeaveRequestRow
              key={request.id}
              request={request}
              onPress={() => navigation.navigate('LeaveRequest', { id: request.id })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

/** An employee's record, on its own screen or beside the list. */
export function EmployeeSection({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useEmployee({ id })}>
      {(employee) => (
        <>
          <EmployeeCard employee={employee} />
          <RowGroup>
            <ValueRow label={t('common.branch.label')} value={employee.branchName} />
            <ValueRow label={t('staff.fields.job')} value={t(`common.jobs.${employee.job}`)} />
            <ValueRow label={t('staff.fields.hireDate')} value={formatDate(employee.hireDate)} />
            <ValueRow label={t('staff.fields.baseSalary')} value={formatVnd(employee.baseSalaryVnd)} />
            <ValueRow
              label={t('staff.fields.serviceCommission')}
              value={`${formatDecimal(employee.serviceCommissionPct)}%`}
            />
            <ValueRow
              label={t('staff.fields.productCommission')}
              value={`${formatDecimal(employee.productCommissionPct)}%`}
            />
          </RowGroup>
          <EmployeeLeaveSection employeeId={id} />
          {employee.endDate === null && <EndEmploymentButton employee={employee} />}
        </>
      )}
    </QueryView>
  );
}
