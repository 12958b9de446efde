import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { Text } from '@/components/ui/text';
import { SHARE_PERIODS, type SharePeriod, type ShareTotal } from '@/contract/routes/statements';
import { formatVnd } from '@/contract/rules/money';
import { useMyShares } from '@/hooks/queries/statements';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import { joinLines } from '@/lib/format';
import { formatMonthOfYear, formatQuarterOfYear } from '@/lib/format-period';

const PERIODS_PER_PAGE = 4;

interface ShareTotalRowProps {
  total: ShareTotal;
  period: SharePeriod;
  branchId: string | undefined;
}

function ShareTotalRow({ total, period, branchId }: ShareTotalRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fromMonth, toMonth, statementId, statementCount, profitVnd, shareVnd } = total;

  function openStatements(): void {
    if (statementId) navigation.navigate('Statement', { id: statementId });
    else navigation.navigate('Statements', { branchId, from: fromMonth, to: toMonth });
  }
  return (
    <ListRow
      title={period === 'month' ? formatMonthOfYear(fromMonth) : formatQuarterOfYear(fromMonth)}
      subtitle={joinLines(
        t('statements.profitOf', { profitVnd }),
        t('statements.statementCount', { count: statementCount }),
      )}
      trailing={
        <Text variant="strong" tone={shareVnd < 0 ? 'negative' : 'positive'}>
          {formatVnd(shareVnd)}
        </Text>
      }
      onPress={openStatements}
    />
  );
}

/** The investor's share of closed months, by month or by quarter. */
export function InvestorStatementsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branchFilter: branchId } = useSelectedBranch(['investor']);
  const [period, setPeriod] = useState<SharePeriod>('month');
  const [visibleCount, setVisibleCount] = useState(PERIODS_PER_PAGE);

  return (
    <Section
      title={t('statements.myShare')}
      action={{ label: t('statements.all'), onPress: () => navigation.navigate('Statements', { branchId }) }}
    >
      <SegmentedTabs
        options={SHARE_PERIODS.map((value) => ({ value, label: t(`statements.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <QueryView
        query={useMyShares({ branchId, period })}
        empty={{ icon: FileText, title: t('statements.empty'), description: t('statements.emptyHint') }}
      >
        {(totals) => (
          <RowGroup>
            {totals.slice(0, visibleCount).map((total) => (
              <ShareTotalRow key={total.fromMonth} total={total} period={period} branchId={branchId} />
            ))}
            {totals.length > visibleCount && (
              <Button
                variant="link"
                label={t('statements.showEarlier')}
                onPress={() => setVisibleCount(visibleCount + PERIODS_PER_PAGE)}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
