import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from '@/components/spreadsheets/ExportButton';
import { Button } from '@/components/ui/button';
import { FigureCard } from '@/components/ui/figure-card';
import { Pill } from '@/components/ui/pill';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import { ACCESS } from '@/contract/access';
import type { Statement } from '@/contract/routes/statements';
import { formatVnd } from '@/contract/rules/money';
import { toLocalDate } from '@/contract/rules/time';
import { useReopenMonth } from '@/hooks/queries/statements';
import { useAccess } from '@/hooks/useAccess';
import { useDisclosure } from '@/hooks/useDisclosure';
import { RoyaltyCard } from './RoyaltyCard';
import { StatementLayout } from './StatementLayout';

function ReopenMonthSheet({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const reopenMonth = useReopenMonth();
  return (
    <ReasonSheet
      title={t('statements.reopen')}
      description={t('statements.reopenDescription')}
      submitLabel={t('statements.confirmReopen')}
      mutation={reopenMonth}
      onSubmit={(reason) => reopenMonth.mutate({ id, reason })}
      onClose={onClose}
    />
  );
}

export function StatementDetailSection({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const { hasAccess } = useAccess();
  const reopenSheet = useDisclosure();
  const { id, branchId, month, profitVnd, myShare } = statement;
  const isAdmin = hasAccess(ACCESS.admin);

  return (
    <StatementLayout period={{ branchId, month }} figures={statement}>
      <FigureCard
        label={t('finance.profit')}
        value={formatVnd(profitVnd)}
        tone={profitVnd < 0 ? 'negative' : 'main'}
        caption={t('statements.closedOn', { date: toLocalDate(statement.closedAt) })}
        badge={<Pill label={t('statements.closed')} tone="positive" />}
      >
        {isAdmin && (
          <Button
            variant="outline"
            icon={LockOpen}
            label={t('statements.reopen')}
            onPress={reopenSheet.open}
          />
        )}
      </FigureCard>
      {myShare && (
        <FigureCard
          label={t('statements.myShareAt', { percent: myShare.percent })}
          value={formatVnd(myShare.amountVnd)}
          tone={myShare.amountVnd < 0 ? 'negative' : 'positive'}
        />
      )}
      {hasAccess(ACCESS.manager, branchId) && <RoyaltyCard statement={statement} isAdmin={isAdmin} />}
      <ExportButton kind="statements" branchId={branchId} month={month} />
      {reopenSheet.isOpen && <ReopenMonthSheet id={id} onClose={reopenSheet.close} />}
    </StatementLayout>
  );
}
