import Clock from 'lucide-react-native/icons/clock';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberCard } from '@/components/points/MemberCard';
import { PointEntryRow } from '@/components/points/PointEntryRow';
import { TabScreen } from '@/components/shell/TabScreen';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { useMyPointEntries, useMyPoints } from '@/hooks/queries/points';

export function PointsScreen(): ReactElement {
  const { t } = useTranslation();
  const header = (
    <QueryView query={useMyPoints({})}>
      {(summary) => (
        <>
          <MemberCard summary={summary} />
          {summary.nextExpiry && (
            <Notice
              icon={Clock}
              message={t('points.nextExpiry', {
                count: summary.nextExpiry.points,
                date: summary.nextExpiry.date,
              })}
            />
          )}
          <Section title={t('points.history')} />
        </>
      )}
    </QueryView>
  );
  return (
    <TabScreen title={t('points.title')} isScrollable={false}>
      <PagedList
        query={useMyPointEntries({})}
        header={header}
        renderItem={(entry) => <PointEntryRow entry={entry} />}
        empty={{ icon: Gem, title: t('points.empty'), description: t('points.emptyHint') }}
      />
    </TabScreen>
  );
}
