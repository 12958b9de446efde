import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from '@/components/spreadsheets/ExportButton';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { MonthStepper } from '@/components/ui/month-stepper';
import { PagedList } from '@/components/ui/paged-list';
import { Pill } from '@/components/ui/pill';
import { getVisibleData } from '@/components/ui/query-view';
import { RowHighlight } from '@/components/ui/row-highlight';
import { ScrollBody } from '@/components/ui/screen';
import { SplitView } from '@/components/ui/split-view';
import type { Payslip } from '@/contract/routes/payroll';
import { formatVnd } from '@/contract/rules/money';
import { toLocalMonth } from '@/contract/rules/time';
import { usePayroll } from '@/hooks/queries/payslips';
import { useNow } from '@/hooks/useNow';
import { usePayslipSelection } from '@/hooks/usePayslipSelection';
import { formatPersonName, joinDetails } from '@/lib/format';
import { PayrollSummaryCard } from './PayrollSummaryCard';
import { PayslipDetailSection } from './PayslipDetailSection';
import { PayslipStatusPill } from './PayslipStatusPill';

interface EmployeePayslipRowProps {
  payslip: Payslip;
  isOutdated?: boolean;
  onPress(): void;
}

function EmployeePayslipRow({ payslip, isOutdated, onPress }: EmployeePayslipRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={payslip.employeeName} url={payslip.employeeAvatarUrl} />}
      title={formatPersonName(payslip.employeeName)}
      subtitle={joinDetails(
        formatVnd(payslip.netVnd),
        !payslip.isCalculated && t('payroll.lineSources.manual'),
      )}
      trailing={
        isOutdated ? (
          <Pill label={t('payroll.outdated')} tone="warning" />
        ) : (
          <PayslipStatusPill status={payslip.status} />
        )
      }
      onPress={onPress}
    />
  );
}

/** A branch's payslips, one month at a time. */
export function PayrollMonthSection({
  branchId,
  initialMonth,
}: {
  branchId: string;
  initialMonth: string;
}): ReactElement {
  const { t } = useTranslation();
  const currentMonth = toLocalMonth(useNow());
  const [month, setMonth] = useState(initialMonth);
  const query = usePayroll({ branchId, month });
  const payroll = getVisibleData(query);
  const { selectedPayslip, openPayslip } = usePayslipSelection(payroll?.payslips);
  const hasStaff =
    payroll !== undefined && payroll.payslips.length + payroll.employeesWithoutPayslip.length > 0;

  const header = (
    <>
      <MonthStepper month={month} maxMonth={currentMonth} onChange={setMonth} />
      {hasStaff && <PayrollSummaryCard key={month} period={{ branchId, month }} payroll={payroll} />}
      {hasStaff && payroll.payslips.length > 0 && (
        <ExportButton kind="payroll" branchId={branchId} month={month} />
      )}
    </>
  );
  const detail = selectedPayslip && (
    <ScrollBody key={selectedPayslip.id}>
      <PayslipDetailSection id={selectedPayslip.id} />
    </ScrollBody>
  );

  return (
    <SplitView detail={detail}>
      <PagedList
        query={{ ...query, data: payroll?.payslips }}
        header={header}
        renderItem={(payslip) => (
          <RowHighlight isSelected={payslip === selectedPayslip}>
            <EmployeePayslipRow
              payslip={payslip}
              isOutdated={payroll?.outdatedPayslipIds.includes(payslip.id)}
              onPress={() => openPayslip(payslip.id)}
            />
          </RowHighlight>
        )}
        empty={{
          icon: Wallet,
          title: t('payroll.emptyMonth'),
          description: t(hasStaff ? 'payroll.emptyMonthHint' : 'payroll.noStaffHint'),
        }}
      />
    </SplitView>
  );
}
