import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PayMaskButton } from '@/components/payroll/PayMaskButton';
import { PayslipDetailSection } from '@/components/payroll/PayslipDetailSection';
import { getVisibleData } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useGoBack } from '@/hooks/useGoBack';
import { usePayslipDetail } from '@/hooks/usePayslipDetail';
import type { ScreenProps } from '@/lib/navigation';
import { usePayMaskStore } from '@/stores/usePayMaskStore';

export function PayslipScreen({ route }: ScreenProps<'Payslip'>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isMasked = usePayMaskStore((state) => state.isMasked);
  const { id } = route.params;
  const month = getVisibleData(usePayslipDetail(id))?.month;
  return (
    <Screen
      title={month ? t('payroll.payslipOfMonth', { month }) : t('common.tabs.Pay')}
      actions={<PayMaskButton />}
    >
      <PayslipDetailSection id={id} isMasked={isMasked} onDeleted={goBack} />
    </Screen>
  );
}
