import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CourseTotalsCard } from '@/components/courses/CourseTotalsCard';
import { Columns } from '@/components/ui/columns';
import { MonthStepper } from '@/components/ui/month-stepper';
import { ScrollBody } from '@/components/ui/screen';
import { toLocalMonth } from '@/contract/rules/time';
import { useNow } from '@/hooks/useNow';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import { BranchComparisonSection } from './BranchComparisonSection';
import { CategorySection } from './CategorySection';
import { ProfitCard } from './ProfitCard';
import { TopSellersSection } from './TopSellersSection';

interface MonthsSectionProps {
  month: string;
  onMonthChange(month: string): void;
}

export function MonthsSection({ month, onMonthChange }: MonthsSectionProps): ReactElement {
  const navigation = useNavigation();
  const currentMonth = toLocalMonth(useNow());
  const { branches, branchFilter: branchId } = useSelectedBranch();
  const scope = { branchId, heldAs: 'manager' } as const;
  return (
    <ScrollBody>
      <Columns>
        <>
          <MonthStepper month={month} maxMonth={currentMonth} onChange={onMonthChange} />
          <ProfitCard scope={scope} month={month} onMonthChange={onMonthChange} />
          <CategorySection
            scope={scope}
            month={month}
            onCategoryPress={({ kind, category }) =>
              navigation.navigate('FinanceEntries', { branchId, month, kind, category })
            }
          />
        </>
        <>
          {!branchId && branches.length > 1 && <BranchComparisonSection scope={scope} month={month} />}
          <TopSellersSection branchId={branchId} month={month} />
          <CourseTotalsCard {...scope} month={month} />
        </>
      </Columns>
    </ScrollBody>
  );
}
