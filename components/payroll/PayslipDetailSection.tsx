import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCard } from '@/components/ui/figure-card';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { ACCESS } from '@/contract/access';
import type { Payslip } from '@/contract/routes/payroll';
import { formatVnd } from '@/contract/rules/money';
import { toLocalDate } from '@/contract/rules/time';
import { useAccess } from '@/hooks/useAccess';
import { usePayslipDetail } from '@/hooks/usePayslipDetail';
import { formatPersonName, joinDetails } from '@/lib/format';
import { CommissionSection } from './CommissionSection';
import { maskAmount } from './PayMaskButton';
import { PayslipActionsSection } from './PayslipActionsSection';
import { PayslipStatusPill } from './PayslipStatusPill';
import { PayslipTotalsCard } from './PayslipTotalsCard';

interface NetPayCardProps {
  payslip: Payslip;
  isMasked: boolean;
  isManager: boolean;
}

function NetPayCard({ payslip, isMasked, isManager }: NetPayCardProps): ReactElement {
  const { t } = useTranslation();
  const { netVnd, publishedAt } = payslip;
  return (
    <FigureCard
      label={joinDetails(isManager && formatPersonName(payslip.employeeName), t('payroll.netPay'))}
      value={maskAmount(formatVnd(netVnd), isMasked)}
      tone={netVnd < 0 ? 'negative' : 'main'}
      caption={joinDetails(
        publishedAt && t('payroll.publishedOn', { date: toLocalDate(publishedAt) }),
        payslip.branchName,
      )}
      badge={isManager && <PayslipStatusPill status={payslip.status} />}
    />
  );
}

interface PayslipDetailSectionProps {
  id: string;
  isMasked?: boolean;
  onDeleted?(): void;
}

/** A payslip for its employee, and with its actions for the branch's managers. */
export function PayslipDetailSection({
  id,
  isMasked = false,
  onDeleted,
}: PayslipDetailSectionProps): ReactElement {
  const { t } = useTranslation();
  const { hasAccess } = useAccess();
  return (
    <QueryView query={usePayslipDetail(id)}>
      {({ commissionTotals, ...payslip }) => {
        const isManager = hasAccess(ACCESS.manager, payslip.branchId);
        return (
          <>
            <NetPayCard payslip={payslip} isMasked={isMasked} isManager={isManager} />
            {payslip.netVnd < 0 && <Notice tone="negative" message={t('payroll.negativeNetHint')} />}
            {payslip.correctionReason !== null && (
              <Notice
                tone="link"
                message={t('payroll.correctionReason', { reason: payslip.correctionReason })}
              />
            )}
            <PayslipTotalsCard payslip={payslip} isMasked={isMasked} />
            {isManager && <PayslipActionsSection payslip={payslip} onDeleted={onDeleted} />}
            {commissionTotals.length > 0 && (
              <CommissionSection payslipId={id} totals={commissionTotals} isMasked={isMasked} />
            )}
          </>
        );
      }}
    </QueryView>
  );
}
