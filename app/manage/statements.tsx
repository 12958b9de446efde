import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportButton } from '@/components/spreadsheets/ExportButton';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ACCESS } from '@/contract/access';
import type { Statement } from '@/contract/routes/statements';
import { formatVnd } from '@/contract/rules/money';
import { getRoyaltyDue } from '@/contract/rules/statements';
import { useStatements } from '@/hooks/queries/statements';
import { useAccess } from '@/hooks/useAccess';
import { formatMonthOfYear } from '@/lib/format-period';
import type { ScreenProps } from '@/lib/navigation';

function StatementRow({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useAccess().hasAccess(ACCESS.manager, statement.branchId);
  const { id, month, profitVnd, myShare } = statement;
  return (
    <ListRow
      title={formatMonthOfYear(month)}
      subtitle={statement.branchName}
      trailing={
        <View className="items-end">
          <Text variant="small">{t(myShare ? 'statements.myShare' : 'finance.profit')}</Text>
          <Text variant="strong" tone={profitVnd < 0 ? 'negative' : 'main'}>
            {formatVnd(myShare?.amountVnd ?? profitVnd)}
          </Text>
          {isManager && getRoyaltyDue(statement) > 0 && (
            <Text variant="small" tone="warning">
              {t('statements.royaltyStatuses.due')}
            </Text>
          )}
        </View>
      }
      onPress={() => navigation.navigate('Statement', { id })}
    />
  );
}

export function StatementsScreen({ route }: ScreenProps<'Statements'>): ReactElement {
  const { t } = useTranslation();
  const { branchId, from, to } = route.params ?? {};
  const query = useStatements({ branchId, from, to });
  return (
    <Screen title={t('statements.title')} isScrollable={false}>
      <PagedList
        query={query}
        header={query.data?.length ? <ExportButton kind="statements" branchId={branchId} /> : null}
        renderItem={(statement) => <StatementRow statement={statement} />}
        empty={{ icon: FileText, title: t('statements.empty'), description: t('statements.emptyHint') }}
      />
    </Screen>
  );
}
