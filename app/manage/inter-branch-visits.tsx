import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { InterBranchVisit } from '@/contract/routes/statements';
import { formatDate } from '@/contract/rules/time';
import { useInterBranchVisits } from '@/hooks/queries/statements';
import { useBranchName } from '@/hooks/useBranchName';
import { formatShortDate, formatSignedVnd, joinDetails } from '@/lib/format';
import type { ScreenProps } from '@/lib/navigation';

function InterBranchVisitRow({ visit }: { visit: InterBranchVisit }): ReactElement {
  const { t } = useTranslation();
  const { isReceivable, amountVnd } = visit;
  const direction = isReceivable ? 'receivable' : 'payable';
  return (
    <ListRow
      title={joinDetails(formatShortDate(visit.date), visit.serviceName)}
      subtitle={t(`statements.interBranch.${direction}`, { branchName: visit.otherBranchName })}
      trailing={
        <Text variant="strong" tone={isReceivable ? 'positive' : 'negative'}>
          {formatSignedVnd(isReceivable ? amountVnd : -amountVnd)}
        </Text>
      }
    />
  );
}

export function InterBranchVisitsScreen({ route }: ScreenProps<'InterBranchVisits'>): ReactElement {
  const { t } = useTranslation();
  const { branchId, month } = route.params;
  const branchName = useBranchName(branchId);
  return (
    <Screen
      title={t('statements.interBranch.title')}
      overline={joinDetails(branchName, formatDate(month))}
      isScrollable={false}
    >
      <PagedList
        query={useInterBranchVisits({ branchId, month })}
        renderItem={(visit) => <InterBranchVisitRow visit={visit} />}
        empty={{ icon: ArrowLeftRight, title: t('statements.interBranch.empty') }}
      />
    </Screen>
  );
}
