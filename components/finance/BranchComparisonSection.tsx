import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TableColumn } from '@/components/ui/data-table';
import { Text } from '@/components/ui/text';
import type { BranchTotals, ReportScope } from '@/contract/routes/finance';
import { formatDate } from '@/contract/rules/time';
import { useBranchTotals } from '@/hooks/queries/finance';
import { joinDetails } from '@/lib/format';
import { formatCompactVnd } from '@/lib/format-compact-vnd';
import { selectBranch } from '@/stores/useBranchStore';
import { BranchTableSection } from './BranchTableSection';

interface BranchComparisonSectionProps {
  month: string;
  scope: ReportScope;
}

/** A month's totals per branch. A row selects its branch. */
export function BranchComparisonSection({ scope, month }: BranchComparisonSectionProps): ReactElement {
  const { t } = useTranslation();
  const query = useBranchTotals({ ...scope, month });

  const columns: TableColumn<BranchTotals>[] = [
    {
      title: t('finance.kinds.income'),
      isNumeric: true,
      renderCell: ({ incomeVnd }) => formatCompactVnd(incomeVnd),
    },
    {
      title: t('finance.kinds.expense'),
      isNumeric: true,
      renderCell: ({ expenseVnd }) => formatCompactVnd(expenseVnd),
    },
    {
      title: t('finance.profit'),
      flex: 1.2,
      isNumeric: true,
      renderCell: ({ profitVnd }) => (
        <Text variant="label" tone={profitVnd < 0 ? 'negative' : 'positive'}>
          {formatCompactVnd(profitVnd)}
        </Text>
      ),
    },
  ];
  return (
    <BranchTableSection
      title={joinDetails(t('finance.byBranch'), formatDate(month))}
      query={query}
      columns={columns}
      onRowPress={({ id }) => selectBranch(id)}
    />
  );
}
