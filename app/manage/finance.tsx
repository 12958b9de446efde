import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BranchSwitcher } from '@/components/branches/BranchSwitcher';
import { EntriesSection } from '@/components/finance/EntriesSection';
import { MonthsSection } from '@/components/finance/MonthsSection';
import { TabScreen } from '@/components/shell/TabScreen';
import { ExportButton } from '@/components/spreadsheets/ExportButton';
import { StatementsSection } from '@/components/statements/StatementsSection';
import { MonthStepper } from '@/components/ui/month-stepper';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { WriteButton } from '@/components/ui/write-button';
import { toLocalMonth } from '@/contract/rules/time';
import { useIsWide } from '@/hooks/useIsWide';
import { useNow } from '@/hooks/useNow';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import { useTabParams } from '@/hooks/useTabParams';

const SECTIONS = ['months', 'entries', 'statements'] as const;

export function FinanceScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { branchFilter } = useSelectedBranch();
  const [{ section = 'months' }, setParams] = useTabParams<'Finance'>();
  const currentMonth = toLocalMonth(useNow());
  const [month, setMonth] = useState(currentMonth);

  const actionClassName = isWide ? undefined : 'flex-1';
  const entryActions = section !== 'statements' && (
    <View className="flex-row items-start gap-3">
      <ExportButton kind="finance" branchId={branchFilter} month={month} className={actionClassName} />
      <WriteButton
        icon={Plus}
        label={t('finance.entries.add')}
        onPress={() => navigation.navigate('NewFinanceEntry')}
        className={actionClassName}
      />
    </View>
  );
  return (
    <TabScreen
      title={t('common.tabs.Finance')}
      subtitle={<BranchSwitcher allowsAll />}
      actions={isWide && entryActions}
      footer={!isWide && entryActions}
      isScrollable={false}
      hasAvatar
      isFullWidth
    >
      <View className="px-4 pb-3">
        <SegmentedTabs
          options={SECTIONS.map((value) => ({ value, label: t(`finance.sections.${value}`) }))}
          value={section}
          onChange={(value) => setParams({ section: value })}
        />
      </View>
      {section === 'months' && <MonthsSection month={month} onMonthChange={setMonth} />}
      {section === 'entries' && (
        <EntriesSection
          period={{ month }}
          periodPicker={<MonthStepper month={month} maxMonth={currentMonth} onChange={setMonth} />}
        />
      )}
      {section === 'statements' && <StatementsSection />}
    </TabScreen>
  );
}
