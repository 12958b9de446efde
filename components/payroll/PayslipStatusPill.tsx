import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/pill';
import type { Payslip } from '@/contract/routes/payroll';

export function PayslipStatusPill({ status }: Pick<Payslip, 'status'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill label={t(`payroll.statuses.${status}`)} tone={status === 'published' ? 'positive' : 'muted'} />
  );
}
