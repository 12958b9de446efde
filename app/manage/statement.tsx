import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthCloseSection } from '@/components/statements/MonthCloseSection';
import { StatementDetailSection } from '@/components/statements/StatementDetailSection';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryScreen } from '@/components/ui/query-screen';
import { Screen } from '@/components/ui/screen';
import { ACCESS } from '@/contract/access';
import type { Statement } from '@/contract/routes/statements';
import { useStatement } from '@/hooks/queries/statements';
import { useAccess } from '@/hooks/useAccess';
import type { ScreenProps } from '@/lib/navigation';

function StatementContent({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const { hasAccess } = useAccess();
  const { status, branchId, month } = statement;
  if (status === 'closed') return <StatementDetailSection statement={statement} />;
  if (hasAccess(ACCESS.manager, branchId)) return <MonthCloseSection period={{ branchId, month }} />;
  return (
    <EmptyState
      icon={LockOpen}
      tone="warning"
      title={t('statements.reopened')}
      description={t('statements.reopenedHint')}
    />
  );
}

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('statements.title')} query={useStatement({ id: route.params.id })}>
      {(statement) => (
        <Screen
          title={t('statements.statementOfMonth', { month: statement.month })}
          overline={statement.branchName}
          isFullWidth
        >
          <StatementContent statement={statement} />
        </Screen>
      )}
    </QueryScreen>
  );
}
