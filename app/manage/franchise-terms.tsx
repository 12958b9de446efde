import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchSwitcher } from '@/components/branches/BranchSwitcher';
import { SelectedBranchView } from '@/components/branches/SelectedBranchView';
import { InvestorSharesSection } from '@/components/statements/InvestorSharesSection';
import { RoyaltyRatesSection } from '@/components/statements/RoyaltyRatesSection';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useFranchiseTerms } from '@/hooks/queries/statements';

function BranchTermsSection({ branchId }: { branchId: string }): ReactElement {
  return (
    <QueryView query={useFranchiseTerms({ branchId })}>
      {({ royaltyRates, investorShares }) => (
        <>
          <RoyaltyRatesSection branchId={branchId} rates={royaltyRates} />
          <InvestorSharesSection shares={investorShares} />
        </>
      )}
    </QueryView>
  );
}

export function FranchiseTermsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('statements.terms.title')} subtitle={<BranchSwitcher />}>
      <SelectedBranchView>{(branch) => <BranchTermsSection branchId={branch.id} />}</SelectedBranchView>
    </Screen>
  );
}
