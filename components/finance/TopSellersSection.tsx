import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { Text } from '@/components/ui/text';
import type { TopSeller } from '@/contract/routes/finance';
import { formatVnd } from '@/contract/rules/money';
import { useTopSellers } from '@/hooks/queries/finance';
import { formatPersonName } from '@/lib/format';

const RANKINGS = ['services', 'products', 'therapists'] as const;
type Ranking = (typeof RANKINGS)[number];

function RankingCard({ ranking, sellers }: { ranking: Ranking; sellers: TopSeller[] }): ReactElement {
  const { t } = useTranslation();
  const highestVnd = sellers[0]?.amountVnd ?? 0;
  return (
    <RowGroup>
      {sellers.map(({ id, name, quantity, amountVnd }) => (
        <View key={id} className="pb-3">
          <ListRow
            title={formatPersonName(name)}
            subtitle={t(ranking === 'products' ? 'finance.top.units' : 'finance.top.sessions', {
              count: quantity,
            })}
            trailing={<Text variant="label">{formatVnd(amountVnd)}</Text>}
          />
          <ProgressBar
            label={formatPersonName(name)}
            total={highestVnd}
            segments={[{ value: amountVnd, color: 'feature' }]}
          />
        </View>
      ))}
      {sellers.length === 0 && <EmptyState icon={Trophy} title={t('finance.top.empty')} />}
    </RowGroup>
  );
}

export function TopSellersSection({
  branchId,
  month,
}: {
  branchId: string | undefined;
  month: string;
}): ReactElement {
  const { t } = useTranslation();
  const [ranking, setRanking] = useState<Ranking>('services');
  const query = useTopSellers({ branchId, month });
  return (
    <Section title={t('finance.top.title')}>
      <SegmentedTabs
        options={RANKINGS.map((value) => ({ value, label: t(`finance.top.${value}`) }))}
        value={ranking}
        onChange={setRanking}
      />
      <QueryView query={query}>
        {(rankings) => <RankingCard ranking={ranking} sellers={rankings[ranking]} />}
      </QueryView>
    </Section>
  );
}
