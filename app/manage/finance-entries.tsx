import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchSubtitle } from '@/components/branches/BranchSubtitle';
import { EntriesSection } from '@/components/finance/EntriesSection';
import { DateStepper } from '@/components/ui/date-stepper';
import { MonthStepper } from '@/components/ui/month-stepper';
import { Screen } from '@/components/ui/screen';
import { toLocalMonth } from '@/contract/rules/time';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/lib/navigation';

/** The entries behind a figure: those of one day when `date` is given, otherwise of a month. */
export function FinanceEntriesScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'FinanceEntries'>): ReactElement {
  const { t } = useTranslation();
  const currentMonth = toLocalMonth(useNow());
  const { branchId, date, month = currentMonth, kind, category } = params;

  const periodPicker = date ? (
    <DateStepper date={date} onChange={(value) => navigation.setParams({ date: value })} />
  ) : (
    <MonthStepper month={month} onChange={(value) => navigation.setParams({ month: value })} />
  );
  return (
    <Screen
      title={t('finance.entries.title')}
      subtitle={<BranchSubtitle fixedBranchId={branchId} />}
      isScrollable={false}
      isFullWidth
    >
      <EntriesSection
        period={date ? { date } : { month }}
        periodPicker={periodPicker}
        fixedBranchId={branchId}
        initialKind={kind}
        initialCategory={category}
      />
    </Screen>
  );
}
