import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FigureCard } from '@/components/ui/figure-card';
import { MutationDialog } from '@/components/ui/mutation-dialog';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { QueryView } from '@/components/ui/query-view';
import type { BranchMonth } from '@/contract/routes/payroll';
import type { MonthClose } from '@/contract/routes/statements';
import { formatVnd } from '@/contract/rules/money';
import { useCloseMonth, useMonthClose } from '@/hooks/queries/statements';
import { useDisclosure } from '@/hooks/useDisclosure';
import { listChecklistItems, MonthChecklistCard } from './MonthChecklistCard';
import { StatementDetailSection } from './StatementDetailSection';
import { StatementLayout } from './StatementLayout';

interface OpenMonthSectionProps {
  period: BranchMonth;
  monthClose: Extract<MonthClose, { status: 'open' }>;
}

function OpenMonthSection({ period, monthClose }: OpenMonthSectionProps): ReactElement {
  const { t } = useTranslation();
  const closeMonth = useCloseMonth();
  const dialog = useDisclosure();
  const { checklist, preview, reopenReason } = monthClose;
  const openItemCount = listChecklistItems(checklist).filter((item) => item.openCount > 0).length;
  const readinessText =
    openItemCount > 0 ? t('statements.openItems', { count: openItemCount }) : t('statements.ready');

  return (
    <StatementLayout period={period} figures={preview}>
      <FigureCard
        label={t('statements.provisionalProfit')}
        value={formatVnd(preview.profitVnd)}
        tone={preview.profitVnd < 0 ? 'negative' : 'main'}
        caption={readinessText}
        badge={<Pill label={t('statements.open')} tone="muted" />}
      >
        <Button
          variant={openItemCount > 0 ? 'outline' : 'primary'}
          icon={Lock}
          label={t('statements.closeMonth', { month: period.month })}
          onPress={dialog.open}
        />
      </FigureCard>
      {reopenReason !== null && (
        <Notice tone="link" message={t('statements.reopenReason', { reason: reopenReason })} />
      )}
      <MonthChecklistCard period={period} checklist={checklist} />
      {dialog.isOpen && (
        <MutationDialog
          variant="primary"
          title={t('statements.closeTitle', { month: period.month })}
          description={`${readinessText} ${t('statements.closeDescription', { royaltyVnd: preview.royaltyVnd })}`}
          confirmLabel={t(openItemCount > 0 ? 'statements.closeAnyway' : 'statements.confirmClose')}
          mutation={closeMonth}
          input={period}
          successMessage={t('statements.monthClosed')}
          onClose={dialog.close}
        />
      )}
    </StatementLayout>
  );
}

/** A branch's month: its checklist while it is open, and its statement once it is closed. */
export function MonthCloseSection({ period }: { period: BranchMonth }): ReactElement {
  return (
    <QueryView query={useMonthClose(period)}>
      {(monthClose) =>
        monthClose.status === 'closed' ? (
          <StatementDetailSection statement={monthClose.statement} />
        ) : (
          <OpenMonthSection period={period} monthClose={monthClose} />
        )
      }
    </QueryView>
  );
}
