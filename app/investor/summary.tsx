import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchSwitcher } from '@/components/branches/BranchSwitcher';
import { CourseTotalsCard } from '@/components/courses/CourseTotalsCard';
import { BranchComparisonSection } from '@/components/finance/BranchComparisonSection';
import { CategorySection } from '@/components/finance/CategorySection';
import { ProfitCard } from '@/components/finance/ProfitCard';
import { InvestorKpiSection } from '@/components/investor/InvestorKpiSection';
import { StockSummarySection } from '@/components/investor/StockSummarySection';
import { TabScreen } from '@/components/shell/TabScreen';
import { InvestorStatementsSection } from '@/components/statements/InvestorStatementsSection';
import { Columns } from '@/components/ui/columns';
import { MonthStepper } from '@/components/ui/month-stepper';
import { Section } from '@/components/ui/section';
import { HOLDER_ACTORS } from '@/contract/routes/finance';
import { toLocalMonth } from '@/contract/rules/time';
import { useNow } from '@/hooks/useNow';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';

export function InvestorScreen(): ReactElement {
  const { t } = useTranslation();
  const currentMonth = toLocalMonth(useNow());
  const [month, setMonth] = useState(currentMonth);
  const { branches, branchFilter: branchId } = useSelectedBranch(HOLDER_ACTORS.investor);
  const scope = { branchId, heldAs: 'investor' } as const;

  return (
    <TabScreen
      title={t('common.roles.investor')}
      subtitle={<BranchSwitcher actors={HOLDER_ACTORS.investor} allowsAll />}
      hasAvatar
      isFullWidth
    >
      <InvestorKpiSection scope={scope} />
      <Columns>
        <>
          <Section title={t('common.tabs.Finance')}>
            <MonthStepper month={month} maxMonth={currentMonth} onChange={setMonth} />
            <ProfitCard scope={scope} month={month} onMonthChange={setMonth} />
          </Section>
          <CategorySection scope={scope} month={month} />
        </>
        <>
          {!branchId && branches.length > 1 && <BranchComparisonSection scope={scope} month={month} />}
          <InvestorStatementsSection />
          <StockSummarySection scope={scope} />
          <CourseTotalsCard {...scope} month={month} />
        </>
      </Columns>
    </TabScreen>
  );
}
