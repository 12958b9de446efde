import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCard } from '@/components/ui/figure-card';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Pill } from '@/components/ui/pill';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { BranchRoyalty } from '@/contract/routes/statements';
import { formatVnd, sumBy } from '@/contract/rules/money';
import { useRoyalties } from '@/hooks/queries/statements';
import { joinDetails } from '@/lib/format';
import { RoyaltyStatusPill } from './RoyaltyStatusPill';

function RoyaltyTotalCard({ royalties }: { royalties: BranchRoyalty[] }): ReactElement {
  const { t } = useTranslation();
  const totalVnd = sumBy(royalties, (royalty) => royalty.royaltyVnd);
  const receivedVnd = sumBy(royalties, (royalty) => royalty.royaltyReceivedVnd);
  const closedCount = royalties.filter((royalty) => royalty.statementId).length;
  const receivedText = t('statements.receivedTotal', { receivedVnd });
  return (
    <FigureCard
      label={t('statements.totalRoyalty')}
      value={formatVnd(totalVnd)}
      caption={joinDetails(
        receivedText,
        t('statements.closedCount', { closedCount, totalCount: royalties.length }),
      )}
    >
      <ProgressBar
        label={receivedText}
        total={totalVnd}
        segments={[{ value: Math.min(receivedVnd, totalVnd), color: 'positive' }]}
      />
    </FigureCard>
  );
}

function BranchRoyaltyRow({ royalty, month }: { royalty: BranchRoyalty; month: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { statementId, royaltyVnd, earlierDueVnd } = royalty;
  return (
    <ListRow
      title={royalty.branchName}
      subtitle={joinDetails(
        statementId && formatVnd(royaltyVnd),
        earlierDueVnd > 0 && t('statements.earlierDue', { earlierDueVnd }),
      )}
      trailing={
        statementId ? (
          <RoyaltyStatusPill royalty={royalty} />
        ) : (
          <Pill label={t('statements.open')} tone="muted" />
        )
      }
      onPress={() => navigation.navigate('MonthClose', { branchId: royalty.id, month })}
    />
  );
}

/** Each of the user's branches with its royalty for `month`. It scrolls itself, with `header` above the list. */
export function RoyaltiesSection({ month, header }: { month: string; header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const query = useRoyalties({ month });
  return (
    <PagedList
      query={query}
      header={
        <>
          {header}
          {query.data && <RoyaltyTotalCard royalties={query.data} />}
        </>
      }
      renderItem={(royalty) => <BranchRoyaltyRow royalty={royalty} month={month} />}
      empty={{ icon: Store, title: t('common.branch.none') }}
    />
  );
}
