import { useNavigation } from '@react-navigation/native';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { maskAmount, PayMaskButton } from '@/components/payroll/PayMaskButton';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ACCESS } from '@/contract/access';
import type { CommissionEntry } from '@/contract/routes/payroll';
import { formatDateTime } from '@/contract/rules/time';
import { usePayslipCommissions } from '@/hooks/queries/payslips';
import { useAccess } from '@/hooks/useAccess';
import { formatSignedVnd, joinDetails } from '@/lib/format';
import type { ScreenProps } from '@/lib/navigation';
import { usePayMaskStore } from '@/stores/usePayMaskStore';

const SOURCE_SCREENS = { appointment: 'Appointment', order: 'Order' } as const;

function CommissionEntryRow({ entry }: { entry: CommissionEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMasked = usePayMaskStore((state) => state.isMasked);
  const { hasAccess } = useAccess();
  const { sourceType, sourceId, baseVnd, percent, amountVnd } = entry;
  // A therapist can be credited with a sale, but only the desk reads orders.
  const canOpen = sourceType === 'appointment' || hasAccess(ACCESS.desk);
  const isRefund = baseVnd < 0;
  const timeText = formatDateTime(entry.at);
  return (
    <ListRow
      title={joinDetails(entry.serviceName ?? t('payroll.productSales'), isRefund && t('payroll.refund'))}
      subtitle={isMasked ? timeText : `${timeText}\n${t('payroll.commissionRate', { percent, baseVnd })}`}
      trailing={
        <Text variant="strong" tone={isRefund ? 'negative' : 'positive'}>
          {maskAmount(formatSignedVnd(amountVnd), isMasked)}
        </Text>
      }
      onPress={canOpen ? () => navigation.navigate(SOURCE_SCREENS[sourceType], { id: sourceId }) : undefined}
    />
  );
}

export function PayslipCommissionsScreen({ route }: ScreenProps<'PayslipCommissions'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('payroll.kinds.commission')} actions={<PayMaskButton />} isScrollable={false}>
      <PagedList
        query={usePayslipCommissions({ id: route.params.id })}
        renderItem={(entry) => <CommissionEntryRow entry={entry} />}
        empty={{ icon: Percent, title: t('payroll.noCommission') }}
      />
    </Screen>
  );
}
