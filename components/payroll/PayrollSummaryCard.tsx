import Calculator from 'lucide-react-native/icons/calculator';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FigureCard } from '@/components/ui/figure-card';
import { MutationDialog } from '@/components/ui/mutation-dialog';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { WriteButton } from '@/components/ui/write-button';
import type { BranchMonth, Payroll } from '@/contract/routes/payroll';
import { formatVnd, sumBy } from '@/contract/rules/money';
import { usePublishPayroll, useRunPayroll } from '@/hooks/queries/payslips';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ManualPayslipSheet } from './ManualPayslipSheet';

/** The month's total net pay, with the actions that draft and publish it. */
export function PayrollSummaryCard({
  period,
  payroll,
}: {
  period: BranchMonth;
  payroll: Payroll;
}): ReactElement {
  const { t } = useTranslation();
  const runPayroll = useRunPayroll();
  const publishPayroll = usePublishPayroll();
  const publishDialog = useDisclosure();
  const manualSheet = useDisclosure();

  const { payslips, employeesWithoutPayslip, outdatedPayslipIds } = payroll;
  const drafts = payslips.filter((payslip) => payslip.status === 'draft');
  const publishedCount = payslips.length - drafts.length;
  const totalCount = payslips.length + employeesWithoutPayslip.length;
  const hasMissingPayslips = employeesWithoutPayslip.length > 0;
  const hasOutdatedDrafts = outdatedPayslipIds.length > 0;
  const needsRun = hasMissingPayslips || hasOutdatedDrafts;
  const progressText = t('payroll.publishedCount', { publishedCount, totalCount });

  return (
    <FigureCard
      label={t('payroll.totalNetPay')}
      value={formatVnd(sumBy(payslips, (payslip) => payslip.netVnd))}
      caption={progressText}
    >
      <ProgressBar
        label={progressText}
        total={totalCount}
        segments={[{ value: publishedCount, color: 'positive' }]}
      />
      {hasOutdatedDrafts && (
        <Notice message={t('payroll.outdatedHint', { count: outdatedPayslipIds.length })} />
      )}
      {needsRun && (
        <WriteButton
          icon={Calculator}
          label={
            hasMissingPayslips
              ? t('payroll.draftPayslips', { count: employeesWithoutPayslip.length })
              : t('payroll.recalculate')
          }
          mutation={runPayroll}
          onPress={() => runPayroll.mutate(period)}
        />
      )}
      {drafts.length > 0 && (
        <Button
          variant={needsRun ? 'outline' : 'primary'}
          icon={Send}
          label={t('payroll.publishAll', { count: drafts.length })}
          onPress={publishDialog.open}
        />
      )}
      {hasMissingPayslips && (
        <Button
          variant="link"
          className="-my-1"
          label={t('payroll.enterManually')}
          onPress={manualSheet.open}
        />
      )}
      {manualSheet.isOpen && (
        <ManualPayslipSheet
          month={period.month}
          employees={employeesWithoutPayslip}
          onClose={manualSheet.close}
        />
      )}
      {publishDialog.isOpen && (
        <MutationDialog
          variant="primary"
          title={t('payroll.publishAllTitle', { month: period.month })}
          description={t('payroll.publishDescription', {
            count: drafts.length,
            netVnd: sumBy(drafts, (draft) => draft.netVnd),
          })}
          confirmLabel={t('payroll.publish')}
          mutation={publishPayroll}
          input={period}
          successMessage={t('payroll.published', { count: drafts.length })}
          onClose={publishDialog.close}
        />
      )}
    </FigureCard>
  );
}
