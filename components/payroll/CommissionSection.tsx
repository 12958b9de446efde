import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SERVICE_ICONS } from '@/components/booking/ServiceRow';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { CommissionTotal } from '@/contract/routes/payroll';
import { formatVnd, sumBy } from '@/contract/rules/money';
import { maskAmount } from './PayMaskButton';

function CommissionTotalRow({
  total,
  isMasked,
}: {
  total: CommissionTotal;
  isMasked: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { serviceName, serviceCategory, sourceCount, unitVnd, amountVnd } = total;
  const countText = t(serviceCategory ? 'payroll.sessionCount' : 'payroll.saleCount', { count: sourceCount });
  return (
    <ListRow
      icon={serviceCategory ? SERVICE_ICONS[serviceCategory] : ShoppingBag}
      title={serviceName ?? t('payroll.productSales')}
      subtitle={unitVnd === null || isMasked ? countText : `${countText} × ${formatVnd(unitVnd)}`}
      trailing={<Text variant="strong">{maskAmount(formatVnd(amountVnd), isMasked)}</Text>}
    />
  );
}

interface CommissionSectionProps {
  payslipId: string;
  totals: CommissionTotal[];
  isMasked: boolean;
}

export function CommissionSection({ payslipId, totals, isMasked }: CommissionSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessionCount = sumBy(totals, (total) => (total.serviceId ? total.sourceCount : 0));
  return (
    <Section
      title={
        sessionCount > 0
          ? t('payroll.commissionFrom', { count: sessionCount })
          : t('payroll.kinds.commission')
      }
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('PayslipCommissions', { id: payslipId }),
      }}
    >
      <RowGroup>
        {totals.map((total) => (
          <CommissionTotalRow key={total.serviceId ?? 'products'} total={total} isMasked={isMasked} />
        ))}
      </RowGroup>
    </Section>
  );
}
