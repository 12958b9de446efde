import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type TableColumn, TableHeader, TableRow } from '@/components/ui/data-table';
import { ListRow } from '@/components/ui/list-row';
import type { FinanceEntry } from '@/contract/routes/finance';
import { formatDate } from '@/contract/rules/time';
import { useIsWide } from '@/hooks/useIsWide';
import { formatShortDate, joinDetails, joinLines } from '@/lib/format';
import { SignedAmount } from './SignedAmount';

interface EntryRowProps {
  entry: FinanceEntry;
  /** On a tablet the first row carries the table's header. */
  isFirst: boolean;
  showsBranch: boolean;
  onPress(): void;
}

export function EntryRow({ entry, isFirst, showsBranch, onPress }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const category = t(`finance.categories.${entry.category}`);
  const origin = t(entry.sourceType ? 'finance.automatic' : 'finance.manual');
  const description = joinDetails(
    entry.isReversed && t('finance.entries.reversed'),
    entry.amountVnd < 0 && t('finance.entries.reversal'),
    entry.sourceName ?? entry.note,
  );

  if (!isWide) {
    return (
      <ListRow
        title={category}
        subtitle={joinLines(
          joinDetails(formatShortDate(entry.date), description || origin),
          showsBranch && entry.branchName,
        )}
        trailing={<SignedAmount entry={entry} />}
        onPress={onPress}
      />
    );
  }

  const columns: TableColumn<FinanceEntry>[] = [
    { title: t('finance.entries.date'), renderCell: ({ date }) => formatDate(date) },
    { title: t('finance.entries.category'), flex: 1.4, renderCell: () => category },
    { title: t('common.note'), flex: 2.5, renderCell: () => description },
    { title: t('common.branch.label'), flex: 1.6, renderCell: ({ branchName }) => branchName },
    { title: t('finance.entries.origin'), renderCell: () => origin },
    {
      title: t('finance.entries.amount'),
      flex: 1.8,
      isNumeric: true,
      renderCell: () => <SignedAmount entry={entry} />,
    },
  ];
  return (
    <>
      {isFirst && <TableHeader columns={columns} />}
      <TableRow columns={columns} row={entry} onPress={onPress} />
    </>
  );
}
