import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { maskAmount, PayMaskButton } from '@/components/payroll/PayMaskButton';
import { PayslipDetailSection } from '@/components/payroll/PayslipDetailSection';
import { TabScreen } from '@/components/shell/TabScreen';
import { Button } from '@/components/ui/button';
import { FigureCard } from '@/components/ui/figure-card';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { getVisibleData } from '@/components/ui/query-view';
import { RowHighlight } from '@/components/ui/row-highlight';
import { ScrollBody } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SplitView } from '@/components/ui/split-view';
import { Text } from '@/components/ui/text';
import { formatVnd } from '@/contract/rules/money';
import { toLocalDate } from '@/contract/rules/time';
import { useMyPayslips } from '@/hooks/queries/payslips';
import { usePayslipSelection } from '@/hooks/usePayslipSelection';
import { formatMonthOfYear } from '@/lib/format-period';
import { usePayMaskStore } from '@/stores/usePayMaskStore';

export function PayScreen(): ReactElement {
  const { t } = useTranslation();
  const isMasked = usePayMaskStore((state) => state.isMasked);
  const query = useMyPayslips({});
  const payslips = getVisibleData(query) ?? [];
  const { selectedPayslip, openPayslip } = usePayslipSelection(payslips);
  const [latestPayslip] = payslips;

  const header = latestPayslip && !selectedPayslip && (
    <>
      <FigureCard
        label={t('payroll.netPayOfMonth', { month: latestPayslip.month })}
        value={maskAmount(formatVnd(latestPayslip.netVnd), isMasked)}
        caption={latestPayslip.branchName}
      >
        <Button label={t('payroll.viewPayslip')} onPress={() => openPayslip(latestPayslip.id)} />
      </FigureCard>
      <Section title={t('payroll.payslips')} />
    </>
  );
  const detail = selectedPayslip && (
    <ScrollBody key={selectedPayslip.id}>
      <Section title={t('payroll.payslipOfMonth', { month: selectedPayslip.month })} />
      <PayslipDetailSection id={selectedPayslip.id} isMasked={isMasked} />
    </ScrollBody>
  );

  return (
    <TabScreen
      title={t('common.tabs.Pay')}
      actions={latestPayslip && <PayMaskButton />}
      isScrollable={false}
      isFullWidth
    >
      <SplitView detail={detail}>
        <PagedList
          query={query}
          header={header}
          renderItem={({ id, month, netVnd, publishedAt }) => (
            <RowHighlight isSelected={id === selectedPayslip?.id}>
              <ListRow
                title={formatMonthOfYear(month)}
                subtitle={publishedAt && t('payroll.publishedOn', { date: toLocalDate(publishedAt) })}
                trailing={<Text variant="strong">{maskAmount(formatVnd(netVnd), isMasked)}</Text>}
                onPress={() => openPayslip(id)}
              />
            </RowHighlight>
          )}
          empty={{ icon: Wallet, title: t('payroll.empty'), description: t('payroll.emptyHint') }}
        />
      </SplitView>
    </TabScreen>
  );
}
