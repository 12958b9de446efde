import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthCloseSection } from '@/components/statements/MonthCloseSection';
import { Screen } from '@/components/ui/screen';
import { useBranchName } from '@/hooks/useBranchName';
import type { ScreenProps } from '@/lib/navigation';

export function MonthCloseScreen({ route }: ScreenProps<'MonthClose'>): ReactElement {
  const { t } = useTranslation();
  const { branchId, month } = route.params;
  return (
    <Screen
      title={t('statements.statementOfMonth', { month })}
      overline={useBranchName(branchId)}
      isFullWidth
    >
      <MonthCloseSection period={{ branchId, month }} />
    </Screen>
  );
}
