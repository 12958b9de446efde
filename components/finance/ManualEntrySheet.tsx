import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { ValueRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import type { FinanceEntry } from '@/contract/routes/finance';
import { isEntryReversible, toProfitVnd } from '@/contract/rules/finance';
import { formatDate, formatDateTime } from '@/contract/rules/time';
import { useReverseFinanceEntry } from '@/hooks/queries/finance';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatPersonName, formatSignedVnd } from '@/lib/format';

interface EntrySheetProps {
  entry: FinanceEntry;
  onClose(): void;
}

function ReversalSheet({ entry, onClose }: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const reverseEntry = useReverseFinanceEntry();
  return (
    <ReasonSheet
      title={t('finance.entries.reverse')}
      description={t('finance.entries.reverseHint', { amountVnd: entry.amountVnd })}
      submitLabel={t('common.confirm')}
      mutation={reverseEntry}
      onSubmit={(note) => reverseEntry.mutate({ id: entry.id, note })}
      onClose={onClose}
    />
  );
}

/** A manual entry's details, and its correction by reversal. */
export function ManualEntrySheet({ entry, onClose }: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const reversalSheet = useDisclosure();
  if (reversalSheet.isOpen) return <ReversalSheet entry={entry} onClose={onClose} />;

  return (
    <Sheet title={t(`finance.categories.${entry.category}`)} onClose={onClose}>
      <Text variant="title">{formatSignedVnd(toProfitVnd(entry))}</Text>
      {entry.note ? <Text tone="secondary">{entry.note}</Text> : null}
      {entry.isReversed && <Notice tone="link" message={t('finance.entries.reversed')} />}
      {entry.reversesId !== null && <Notice tone="link" message={t('finance.entries.reversal')} />}
      <RowGroup className="bg-page">
        <ValueRow label={t('finance.entries.date')} value={formatDate(entry.date)} />
        <ValueRow label={t('common.branch.label')} value={entry.branchName} />
        <ValueRow label={t('finance.entries.recordedBy')} value={formatPersonName(entry.byUserName ?? '')} />
        <ValueRow label={t('finance.entries.recordedAt')} value={formatDateTime(entry.createdAt)} />
      </RowGroup>
      {isEntryReversible(entry) && (
        <WriteButton variant="danger" label={t('finance.entries.reverse')} onPress={reversalSheet.open} />
      )}
    </Sheet>
  );
}
