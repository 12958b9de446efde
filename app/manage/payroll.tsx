import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PayrollMonthSection } from '@/components/payroll/PayrollMonthSection';
import { Screen } from '@/components/ui/screen';
import { useBranchName } from '@/hooks/useBranchName';
import type { ScreenProps } from '@/lib/navigation';

export function PayrollScreen({ route }: ScreenProps<'Payroll'>): ReactElement {
  const { t } = useTranslation();
  const { branchId, month } = route.params;
  return (
    <Screen title={t('payroll.title')} overline={useBranchName(branchId)} isScrollable={false} isFullWidth>
      <PayrollMonthSection branchId={branchId} initialMonth={month} />
    </Screen>
  );
}
