import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, type TableColumn } from '@/components/ui/data-table';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { BranchTotals, ReportScope } from '@/contract/routes/finance';
import { formatDate } from '@/contract/rules/time';
import { useBranchTotals } from '@/hooks/queries/finance';
import { useAmountFormatter } from '@/hooks/useAmountFormatter';
import { joinDetails } from '@/lib/format';
import { selectBranch } from '@/stores/useBranchStore';

interface BranchComparisonSectionProps {
  month: string;
  scope: ReportScope;
}

/** A month's totals per branch. A row selects its branch. */
export function BranchComparisonSection({ scope, month }: BranchComparisonSectionProps): ReactElement {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const query = useBranchTotals({ ...scope, month });

  const columns: TableColumn<BranchTotals>[] = [
    {
      title: t('common.branch.label'),
      flex: 1.35,
      renderCell: ({ name }) => <Text variant="label">{name}</Text>,
    },
    {
      title: t('finance.kinds.income'),
      isNumeric: true,
      renderCell: ({ incomeVnd }) => formatAmount(incomeVnd),
    },
    {
      title: t('finance.kinds.expense'),
      isNumeric: true,
      renderCell: ({ expenseVnd }) => formatAmount(expenseVnd),
    },
    {
      title: t('finance.profit'),
      flex: 1.2,
      isNumeric: true,
      renderCell: ({ profitVnd }) => (
        <Text variant="label" tone={profitVnd < 0 ? 'negative' : 'positive'}>
          {formatAmount(profitVnd)}
        </Text>
      ),
    },
  ];
  return (
    <Section title={joinDetails(t('finance.byBranch'), formatDate(month))}>
      <QueryView query={query}>
        {({ items }) => (
          <DataTable columns={columns} rows={items} onRowPress={({ id }) => selectBranch(id)} />
        )}
      </QueryView>
    </Section>
  );
}
